import { getEndDrawing, mirrorDrawing } from '@/lib/art';
import type { Cable, EndKey } from '@/lib/cables/cable';
import { joinCableRows } from '@/lib/cables/cableRows';
import { formatLabel } from '@/lib/cables/labels';
import {
  describeColours,
  describeCut,
  describeEnd,
  describeFromTo,
  describeHeatshrink,
  ESTIMATED_TEXT,
} from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeWarning } from '@/lib/checks/checkCable';
import type { CableWarning } from '@/lib/checks/checkCable';
import { checkProjectCables } from '@/lib/checks/checkProject';
import { formatCount } from '@/lib/text/phrases';
import { groupByCableSpec, sumCables } from '@/lib/totals/lengthTotals';
import { formatLength } from '@/lib/units/length';
import { keepWithPrevious } from '../blocks';
import { html } from '../html';
import type { Content, Html } from '../html';
import { renderDrawing } from '../parts/drawing';
import { renderRuler } from '../parts/ruler';
import { renderTable } from '../parts/table';
import type { TableColumn, TableRow } from '../parts/table';
import { renderDetails, renderNotice } from '../parts/text';
import { renderEmptyTickBoxes } from '../parts/tickBoxes';
import type { ReportContext, SectionRenderer } from '../section';

const COLUMNS: TableColumn[] = [
  { title: 'Label and place', width: 17 },
  { title: 'Cut', width: 21 },
  { title: 'End A', width: 23 },
  { title: 'End B', width: 23 },
  { title: 'Done', width: 16 },
];

// Each row labels its own boxes, because the table's head is only on the first page.
const STEP_BOXES = renderEmptyTickBoxes(['Cut', 'Lbl', 'A', 'B', 'Test']);

const renderAlert = (text: string): Html => html`<small class="cables-alert">${text}</small>`;

function renderWarning(warning: CableWarning): Html {
  const text = describeWarning(warning);
  return warning.severity === 'danger'
    ? renderNotice({ message: html`<b>${text}</b>`, isUrgent: true })
    : renderAlert(text);
}

function renderEnd(
  cable: Cable,
  endKey: EndKey,
  warnings: readonly CableWarning[],
  catalog: Catalog,
): Content {
  const end = cable[endKey];
  const drawing = getEndDrawing(end, catalog);
  return [
    renderDrawing(endKey === 'endB' ? mirrorDrawing(drawing) : drawing),
    html`<b>${describeEnd(end, catalog)}</b>`,
    renderDetails(describeHeatshrink(end)),
    warnings.filter(({ endKeys }) => endKeys.includes(endKey)).map(renderWarning),
  ];
}

function buildRow(
  cable: Cable,
  warnings: readonly CableWarning[],
  { data, catalog }: ReportContext,
): TableRow {
  const alerts = warnings.filter(({ endKeys }) => endKeys.length === 0).map(renderWarning);
  return {
    cells: [
      [
        html`<span class="mono">${formatLabel(cable)}</span>`,
        renderDetails(describeFromTo(cable, data.rooms), cable.throughVoid && 'Through the void'),
      ],
      [
        html`<b class="cables-cut">${describeCut(cable, data.project.lengthUnit)}</b>`,
        // The group's heading may be on the previous page, so each row names its cable.
        renderDetails(describeColours(cable), catalog.cableSpecs.getById(cable.cableSpecId).name),
        cable.bought && renderAlert('Bought ready-made'),
        cable.estimated && renderAlert(ESTIMATED_TEXT),
        cable.changedAfterCutting && renderAlert('Changed after cutting'),
      ],
      renderEnd(cable, 'endA', warnings, catalog),
      renderEnd(cable, 'endB', warnings, catalog),
      STEP_BOXES,
    ],
    note: alerts.length > 0 ? [alerts, cable.note] : cable.note,
  };
}

function hasInchHeatshrink({ endA, endB }: Cable): boolean {
  return [endA, endB].some((end) => end.hsEnabled && end.hsUnit === 'in');
}

export const cablesSection: SectionRenderer = {
  css: `
.cables-cut { font-size: 17px; line-height: 22px; }
.cables-alert { font-weight: 700; color: #111; }
`,

  render(context) {
    const { data, catalog, options } = context;
    const { lengthUnit } = data.project;
    const cables = joinCableRows(data);
    const warningsByCableId = checkProjectCables(cables, data.surveyAnswers, catalog);
    const groups = groupByCableSpec(cables, catalog).map((group) => ({
      title: group.name,
      detail: formatLength(group.length, lengthUnit),
      rows: group.cables.map((cable) =>
        buildRow(cable, warningsByCableId.get(cable.id) ?? [], context),
      ),
    }));
    const { pieceCount, length } = sumCables(cables);
    const total = {
      title: formatCount(pieceCount, 'cable'),
      detail: formatLength(length, lengthUnit),
    };
    const table = renderTable({ columns: COLUMNS, groups, total, hasSingleHead: true });
    return cables.some(hasInchHeatshrink)
      ? keepWithPrevious(table, renderRuler(options.paper))
      : table;
  },
};
