import { groupBy, partition } from 'es-toolkit';
import { groupActions, groupOpenActions, isOpenAction, joinAreaNames } from '@/lib/survey/actions';
import { countProgress, isBlank } from '@/lib/survey/area';
import { isOpenSafetyQuestion } from '@/lib/survey/gaps';
import type { Owner } from '@/lib/survey/questions';
import type { Survey } from '@/lib/survey/survey';
import { COPIED_TEXT, MODE_LABELS, NOT_CHECKED_TEXT, OWNER_LABELS } from '@/lib/survey/wording';
import type { Blocks } from '../../blocks';
import { html } from '../../html';
import { renderTable } from '../../parts/table';
import type { TableRow } from '../../parts/table';
import { renderStatistics, renderSubsection, renderNotice } from '../../parts/text';
import { QUESTION_COLUMNS } from './areaAnswers';
import { describeAnswer, describeAreas } from './printContext';
import type { PrintContext } from './printContext';

function renderScope({ settings: { mode } }: Survey, owner: Owner | undefined): Blocks {
  return html`<p class="paragraph">
    <b>${MODE_LABELS[mode]} survey.</b> ${mode === 'quick' && 'It covers the core questions.'} This
    is a visual survey only: it does not certify the structure, the wiring or the absence of
    asbestos.
    ${owner && html`<b>This copy is limited to the actions for: ${OWNER_LABELS[owner]}.</b>`}
  </p>`;
}

function renderStopWork({ actions }: Survey): Blocks {
  const [openStops, closedStops] = partition(
    actions.filter((action) => action.isStop),
    isOpenAction,
  );
  return [
    groupActions(openStops).map((group) =>
      renderNotice({
        lead: `Stop work: ${joinAreaNames(group.actions)}.`,
        message: `${group.text} Owner: ${OWNER_LABELS[group.owner]}.`,
        isUrgent: true,
      }),
    ),
    closedStops.map(({ area, text, closingNote }) =>
      renderNotice({
        lead: `Stop lifted: ${area.name}.`,
        message: html`${closingNote}<small>Was: ${text}</small>`,
      }),
    ),
  ];
}

/** One row for each safety question that is open somewhere, naming the areas by their answer. */
function listSafetyRows({ survey, unit }: PrintContext): TableRow[] {
  const entries = survey.areas.flatMap((area) =>
    area.items.filter(isOpenSafetyQuestion).map((item) => ({ area, item })),
  );
  return Object.entries(groupBy(entries, ({ item }) => item.question.text)).map(
    ([questionText, questionEntries]) => {
      const entriesByAnswer = groupBy(questionEntries, ({ item }) => describeAnswer(item, unit));
      const lines = Object.entries(entriesByAnswer).map(
        ([answerText, answerEntries]) =>
          html`<div><b>${answerText}:</b> ${describeAreas(survey, answerEntries)}</div>`,
      );
      return { cells: [html`<b>Safety:</b> ${questionText}`, lines] };
    },
  );
}

function listCoverageRows({ site, rooms }: Survey): TableRow[] {
  const [blankAreas, startedAreas] = partition([site, ...rooms], isBlank);
  const namesByLabel = {
    'Not visited': [
      ...blankAreas.map((area) => area.name),
      ...(rooms.length === 0 ? ['All rooms'] : []),
    ],
    [COPIED_TEXT]: rooms.filter((room) => room.hasUnconfirmedCopy).map((room) => room.name),
    'Questions left unanswered': startedAreas.flatMap(({ name, items }) => {
      const { answeredCount, questionCount } = countProgress(items);
      return answeredCount < questionCount ? `${name} (${questionCount - answeredCount})` : [];
    }),
  };
  return Object.entries(namesByLabel)
    .filter(([, names]) => names.length > 0)
    .map(([label, names]) => ({ cells: [label, names.join(', ')] }));
}

/** The first page. It is the same for every owner, so that nobody misses a stop-work item. */
export function renderSummary(context: PrintContext, owner?: Owner): Blocks {
  const { survey } = context;
  const openGroups = groupOpenActions(survey.actions);
  return [
    renderScope(survey, owner),
    renderStatistics([
      { value: survey.rooms.length, label: 'Rooms' },
      { value: `${survey.answeredCount}/${survey.questionCount}`, label: 'Answered' },
      { value: openGroups.length, label: 'Open actions' },
      { value: openGroups.filter((group) => group.isStop).length, label: 'Stop-work items' },
    ]),
    renderStopWork(survey),
    renderSubsection(
      { title: NOT_CHECKED_TEXT },
      renderTable({
        columns: QUESTION_COLUMNS,
        rows: [...listSafetyRows(context), ...listCoverageRows(survey)],
      }),
    ),
  ];
}
