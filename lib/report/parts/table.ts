import { flattenBlocks, keepWithNext, keepWithPrevious } from '../blocks';
import type { Blocks } from '../blocks';
import { html, trustMarkup } from '../html';
import type { Content, Html } from '../html';

export interface TableColumn {
  title: string;
  /** Relative to the other columns. */
  width: number;
  align?: 'right';
}

export interface TableRow {
  cells: readonly Content[];
  /** Printed under the cells, across the whole table. */
  note?: Content;
}

interface Band {
  title?: Content;
  /** Printed at the right, such as a subtotal. */
  detail?: Content;
}

export interface TableGroup extends Band {
  rows: readonly TableRow[];
  /** Keeps a short group on one page. */
  isUnbroken?: boolean;
}

type Table = ({ rows: readonly TableRow[] } | { groups: readonly TableGroup[] }) & {
  /** The head is left out when every title is empty. */
  columns: readonly TableColumn[];
  total?: Band;
  /** For rows that read on their own. Otherwise the head repeats, since WebKit does not repeat it. */
  hasSingleHead?: boolean;
};

/** About one page of single-line rows. */
const ROWS_PER_HEAD = 30;

/** Longer text could make an unbreakable row taller than the page. */
const MAX_UNBROKEN_TEXT_LENGTH = 500;
const MAX_UNBROKEN_LINE_COUNT = 12;

function isLongText({ markup }: Html): boolean {
  if (markup.split('\n').length > MAX_UNBROKEN_LINE_COUNT) return true;
  if (markup.length <= MAX_UNBROKEN_TEXT_LENGTH) return false;
  return markup.replace(/<[^>]*>/g, '').length > MAX_UNBROKEN_TEXT_LENGTH;
}

/** Returns a class name with its rules attached, which is lighter than a style on every row. */
function defineColumnClass(columns: readonly TableColumn[]): Html {
  const signature = columns.map(({ width, align }) => `${width}${align ? 'r' : ''}`).join('-');
  const className = `c${signature.replace(/\./g, '_')}`;
  const tracks = columns.map(({ width }) => `minmax(0,${width}fr)`).join(' ');
  const alignments = columns.map(({ align }, index) =>
    align ? `.${className}>:nth-child(${index + 1}){text-align:${align}}` : '',
  );
  const rules = `.${className}{grid-template-columns:${tracks}}${alignments.join('')}`;
  return trustMarkup(className, [`<style>${rules}</style>`]);
}

/** Long text leaves its cell and flows under the row, where it may continue on the next page. */
function renderRow(row: TableRow, columns: readonly TableColumn[], columnClass: Html): Blocks {
  const notes: Html[] = [];
  const cells = row.cells.map((content, index) => {
    const cell = html`<div>${content}</div>`;
    if (!isLongText(cell)) return cell;
    notes.push(html`<b>${columns[index]?.title}</b>${cell}`);
    return html`<small>See below</small>`;
  });
  if (row.note) notes.push(html`<div>${row.note}</div>`);
  if (notes.length === 0) return html`<div class="row ${columnClass}">${cells}</div>`;

  const cellRow = html`<div class="row continued ${columnClass}">${cells}</div>`;
  const noteRow = html`<div class="row-note">${notes}</div>`;
  return isLongText(noteRow)
    ? [cellRow, noteRow]
    : html`<div class="keep">${cellRow}${noteRow}</div>`;
}

function renderBand({ title, detail }: Band, className = ''): Html {
  return html`<div class="band ${className}"><span>${title}</span><span>${detail}</span></div>`;
}

/** Rows are grids, because WebKit splits a `<tr>` across pages. Empty groups are left out. */
export function renderTable(table: Table): Blocks {
  const { columns, total, hasSingleHead } = table;
  const allGroups: readonly TableGroup[] =
    'groups' in table ? table.groups : [{ rows: table.rows }];
  const groups = allGroups.filter(({ rows }) => rows.length > 0);
  if (groups.length === 0) return null;

  const columnClass = defineColumnClass(columns);
  const titles = columns.map(({ title }) => html`<div>${title}</div>`);
  const head =
    columns.some(({ title }) => title) &&
    keepWithNext(html`<div class="row head ${columnClass}">${titles}</div>`);

  function renderGroup(group: TableGroup): Blocks {
    const groupBlocks = [
      group.title ? keepWithNext(renderBand(group)) : null,
      group.rows.map((row, index) => [
        !hasSingleHead && index % ROWS_PER_HEAD === 0 && head,
        renderRow(row, columns, columnClass),
      ]),
    ];
    return group.isUnbroken
      ? html`<div class="keep">${flattenBlocks(groupBlocks)}</div>`
      : groupBlocks;
  }

  const blocks = [hasSingleHead && head, groups.map(renderGroup)];
  return total ? keepWithPrevious(blocks, renderBand(total, 'total')) : blocks;
}
