import { groupBy } from 'es-toolkit';
import type { Photo } from '@/lib/photos/photo';
import { getAnswerNote, groupActions, isOpenAction } from '@/lib/survey/actions';
import type { ActionGroup, AreaAction } from '@/lib/survey/actions';
import type { Owner } from '@/lib/survey/questions';
import type { Survey } from '@/lib/survey/survey';
import { OWNER_LABELS } from '@/lib/survey/wording';
import { joinDetails } from '@/lib/text/phrases';
import type { Blocks } from '../../blocks';
import { html } from '../../html';
import { renderTable } from '../../parts/table';
import type { TableRow } from '../../parts/table';
import { renderSubsection, renderParagraphs } from '../../parts/text';
import { renderTickBox } from '../../parts/tickBoxes';
import { describePhotoNumbers } from './numberedPhotos';
import { describeAnswer, describeAreas } from './printContext';
import type { PrintContext } from './printContext';

const COLUMNS = [
  { title: 'Action', width: 10 },
  { title: 'Where', width: 6 },
  { title: 'Closed', width: 1.5 },
];

function listActionPhotos({ source }: AreaAction): readonly Photo[] {
  return source.kind === 'answer' ? source.item.photos : [];
}

export function listOwnerPhotos({ actions }: Survey, owner: Owner): Photo[] {
  return actions.filter((action) => action.owner === owner).flatMap(listActionPhotos);
}

/** The answer behind an action, unless it is a plain Yes or No, which the action already implies. */
function describeFinding({ unit }: PrintContext, { source }: AreaAction): string | null {
  return source.kind === 'answer' && source.item.answer?.yes === null
    ? describeAnswer(source.item, unit)
    : null;
}

function toActionRow(
  context: PrintContext,
  { text, isStop, isOpen, actions }: ActionGroup,
): TableRow {
  const actionsByDetails = groupBy(actions, (action) =>
    joinDetails(
      describeFinding(context, action),
      getAnswerNote(action),
      describePhotoNumbers(context, listActionPhotos(action)),
      !isOpenAction(action) && `Closed: ${action.closingNote}`,
    ),
  );
  const notes = Object.entries(actionsByDetails)
    .filter(([details]) => details !== '')
    .map(
      ([details, members]) =>
        html`<div>
          ${actions.length > 1 && `${describeAreas(context.survey, members)}: `}${details}
        </div>`,
    );
  return {
    cells: [
      html`<b>${isStop && isOpen && 'Stop work. '}${text}</b>`,
      describeAreas(context.survey, isOpen ? actions.filter(isOpenAction) : actions),
      renderTickBox(!isOpen),
    ],
    note: notes.length > 0 && notes,
  };
}

export function renderActions(context: PrintContext, owners: readonly Owner[]): Blocks {
  const actionGroups = groupActions(context.survey.actions);
  const groups = owners.map((owner) => {
    const ownerGroups = actionGroups.filter((group) => group.owner === owner);
    return {
      title: OWNER_LABELS[owner],
      detail: `${ownerGroups.filter((group) => group.isOpen).length} open`,
      rows: ownerGroups.map((group) => toActionRow(context, group)),
    };
  });
  return renderSubsection(
    { title: 'Actions' },
    renderTable({ columns: COLUMNS, groups, hasSingleHead: true }) ??
      renderParagraphs('No actions were raised.'),
  );
}
