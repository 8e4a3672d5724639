import { isAnswered } from '@/lib/survey/answers';
import {
  countProgress,
  describeProgress,
  hasContent,
  isBlank,
  listAreaPhotos,
} from '@/lib/survey/area';
import type { Area, SurveyItem } from '@/lib/survey/area';
import { listPageItems } from '@/lib/survey/pages';
import { SECTIONS } from '@/lib/survey/questions';
import type { Section } from '@/lib/survey/questions';
import { describeRoomSize } from '@/lib/survey/roomSize';
import { COPIED_TEXT, NOT_CHECKED_TEXT, OWNER_LABELS, SECTION_LABELS } from '@/lib/survey/wording';
import { joinDetails } from '@/lib/text/phrases';
import type { Blocks } from '../../blocks';
import { html } from '../../html';
import { renderTable } from '../../parts/table';
import type { TableGroup, TableRow } from '../../parts/table';
import { renderDetails, renderSubsection, renderParagraphs } from '../../parts/text';
import { describePhotoNumbers, renderNumberedPhotos } from './numberedPhotos';
import { describeAnswer } from './printContext';
import type { PrintContext } from './printContext';

export const QUESTION_COLUMNS = [
  { title: '', width: 3 },
  { title: '', width: 2 },
];

function describeActionState({ concern, closingNote }: SurveyItem): string | null {
  if (!concern) return null;
  if (closingNote !== null) return 'Action closed';
  return `${concern.stopTopic ? 'Stop work' : 'Action'}: ${OWNER_LABELS[concern.owner]}`;
}

function toAnswerRow(context: PrintContext, item: SurveyItem): TableRow {
  const { question, answer, photos } = item;
  const answerText = describeAnswer(item, context.unit);
  const details = joinDetails(
    answer?.state === 'invalid' && `Typed as “${answer.value}”`,
    answer?.copied && COPIED_TEXT,
    describeActionState(item),
    describePhotoNumbers(context, photos),
  );
  return {
    cells: [
      question.text,
      [
        isAnswered(answer) ? html`<b>${answerText}</b>` : html`<i class="muted">${answerText}</i>`,
        renderDetails(details),
      ],
    ],
    note: answer?.text?.trim(),
  };
}

/** A Quick survey also prints whatever was recorded against the questions of the Full one. */
function toSectionGroup(context: PrintContext, area: Area, section: Section): TableGroup {
  const title = SECTION_LABELS[section];
  const items = listPageItems(area, section).filter((item) => item.isInView || hasContent(item));
  const notes = area.sectionNotes.filter((note) => note.section === section);
  return {
    title,
    detail: html`<span class="muted">${area.name}</span>`,
    rows: [
      ...items.map((item) => toAnswerRow(context, item)),
      ...notes.map((note) => ({ cells: [`${title} notes`], note: note.text.trim() })),
    ],
  };
}

export function renderArea(context: PrintContext, area: Area): Blocks {
  const title = area.name;
  if (isBlank(area)) return renderSubsection({ title }, renderParagraphs(`${NOT_CHECKED_TEXT}.`));
  const progressText = `${describeProgress(countProgress(area.items))} answered`;
  const detail = joinDetails(describeRoomSize(area, context.unit), progressText);
  return renderSubsection({ title, detail }, [
    renderTable({
      columns: QUESTION_COLUMNS,
      groups: SECTIONS.map((section) => toSectionGroup(context, area, section)),
    }),
    renderNumberedPhotos(context, listAreaPhotos(area)),
  ]);
}
