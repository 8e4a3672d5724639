import { chunk, partition, sortBy } from 'es-toolkit';
import { getEndDrawing } from '@/lib/art';
import { joinCableRows } from '@/lib/cables/cableRows';
import type { Catalog } from '@/lib/catalog/catalog';
import { listPinouts } from '@/lib/pinouts/findPinout';
import type { Pinout } from '@/lib/pinouts/pinouts';
import { readCableRating } from '@/lib/survey/cableRating';
import { getTotalsOptions } from '@/lib/totals/partsLine';
import type { PartsLine } from '@/lib/totals/partsLine';
import { buildPartsList } from '@/lib/totals/partsList';
import { formatLength } from '@/lib/units/length';
import { flattenBlocks } from '../blocks';
import { html } from '../html';
import type { Content, Html } from '../html';
import { renderDrawing } from '../parts/drawing';
import { renderTable } from '../parts/table';
import type { TableColumn, TableRow } from '../parts/table';
import { renderDetails, renderSubsection, renderNotice } from '../parts/text';
import type { SectionRenderer } from '../section';

const CARDS_PER_ROW = 2;
const MAX_ROWS_KEPT_TOGETHER = 10;

const COLUMNS: TableColumn[] = [
  { title: 'Part', width: 8 },
  { title: 'Detail', width: 7 },
  { title: 'Needed', width: 3, align: 'right' },
];

function listColumns(sparePercent: number | null): TableColumn[] {
  if (!sparePercent) return COLUMNS;
  return [...COLUMNS, { title: `With ${sparePercent}% spare`, width: 4, align: 'right' }];
}

function buildRow(line: PartsLine, name: Content, amount: Content): TableRow {
  const cells = [name, html`<span class="muted">${line.detail}</span>`, amount];
  return {
    cells: line.amountWithSpare ? [...cells, `${line.amountWithSpare} with spare`] : cells,
    note: line.warning && html`<b>${line.warning}</b>`,
  };
}

function buildRows(line: PartsLine, catalog: Catalog): TableRow[] {
  const drawing = line.end && renderDrawing(getEndDrawing(line.end, catalog));
  const name = html`<div class="parts-name">${drawing}${line.name}</div>`;
  return [
    buildRow(line, name, html`<b>${line.amount}</b>`),
    ...line.breakdown.map((part) =>
      buildRow(part, html`<div class="parts-breakdown">${part.name}</div>`, part.amount),
    ),
  ];
}

function renderPinout({ title, columns, rows, note }: Pinout): Html {
  const table = renderTable({
    columns: columns.map((columnTitle, index) => ({
      title: columnTitle,
      width: index === 0 ? 1 : 3 / (columns.length - 1),
    })),
    rows: rows.map(([contact, ...signals]) => ({
      cells: [html`<span class="mono">${contact}</span>`, ...signals],
    })),
  });
  return html`<div><b>${title}</b>${flattenBlocks(table)}${renderDetails(note)}</div>`;
}

/** Cards of similar height share a row. The pinouts that have only a note share the last card. */
function renderPinoutCards(pinouts: readonly Pinout[]): Html[] {
  const [tablePinouts, notePinouts] = partition(pinouts, ({ rows }) => rows.length > 0);
  const cards = [...chunk(sortBy(tablePinouts, [({ rows }) => -rows.length]), 1), notePinouts]
    .filter((cardPinouts) => cardPinouts.length > 0)
    .map((cardPinouts) => html`<div class="card">${cardPinouts.map(renderPinout)}</div>`);
  return chunk(cards, CARDS_PER_ROW).map((row) => html`<div class="parts-pinouts">${row}</div>`);
}

export const partsSection: SectionRenderer = {
  css: `
.parts-name { display: flex; gap: 10px; }
.parts-name .image { flex: none; width: 60px; height: 25px; margin: -4px 0; }
.parts-breakdown { padding-left: 16px; color: #555; }
.parts-pinouts { display: grid; grid-template-columns: 1fr 1fr; gap: 10px; padding: 5px 0; break-inside: avoid; }
.parts-pinouts .row { padding: 3px 0; }
.parts-pinouts .row > * { padding-left: 0; }
.parts-pinouts div + small, .parts-pinouts .card > div + div { padding-top: 6px; }
`,

  render({ data, catalog }) {
    const cables = joinCableRows(data);
    const options = getTotalsOptions(data);
    const { siteRequirement } = readCableRating(data.surveyAnswers);
    const reelText =
      options.reelLength && `, from ${formatLength(options.reelLength, options.unit)} reels`;
    const titleSuffixes: Record<string, Content> = { cable: reelText, heatshrink: ' cut list' };
    const groups = buildPartsList(cables, catalog, options).map(({ id, title, total, lines }) => {
      const rows = lines.flatMap((line) => buildRows(line, catalog));
      const isKeptTogether = rows.length <= MAX_ROWS_KEPT_TOGETHER;
      return { title: [title, titleSuffixes[id]], detail: total, rows, isKeptTogether };
    });
    const builtCables = cables.filter((cable) => !cable.bought);
    return [
      siteRequirement &&
        renderNotice({ lead: 'Cable rating required on this site:', message: siteRequirement }),
      renderTable({ columns: listColumns(options.sparePercent), groups, hasSingleHead: true }),
      renderSubsection(
        { title: 'Pinouts in use' },
        renderPinoutCards(listPinouts(builtCables, catalog)),
      ),
    ];
  },
};
