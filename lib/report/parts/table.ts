import { sumBy } from 'es-toolkit';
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

interface SummaryRow {
  title?: Content;
  /** Printed at the right, such as a subtotal. */
  detail?: Content;
}

export interface TableGroup extends SummaryRow {
  rows: readonly TableRow[];
  /** Keeps a short group on one page. */
  isKeptTogether?: boolean;
}

type Table = ({ rows: readonly TableRow[] } | { groups: readonly TableGroup[] }) & {
  /** The head is left out when every title is empty. */
  columns: readonly TableColumn[];
  total?: SummaryRow;
  /** For rows that read on their own. Otherwise the head repeats, since WebKit does not repeat it. */
  hasSingleHead?: boolean;
};

/** About one page of single-line rows. */
const ROWS_PER_HEAD = 30;

/** Longer text could make an unbreakable row taller than the page. */
const MAX_TEXT_LENGTH = 500;
const MAX_LINE_COUNT = 12;

/** About what fits on one line across the whole page. */
const CHARACTERS_PER_LINE = 125;

function isLongText({ markup }: Html, maxLength = MAX_TEXT_LENGTH): boolean {
  if (markup.split('\n').length > MAX_LINE_COUNT) return true;
  return markup.length > maxLength && markup.replace(/<[^>]*>/g, '').length > maxLength;
}

/** Returns the width of the column at `index` as a fraction of the table's. */
function getWidthFraction(columns: readonly TableColumn[], index: number): number {
  return (columns[index]?.width ?? 0) / sumBy(columns, ({ width }) => width);
}

function getMaxCellLength(columns: readonly TableColumn[], index: number): number {
  const lineLength = CHARACTERS_PER_LINE * getWidthFraction(columns, index);
  return Math.min(MAX_TEXT_LENGTH, lineLength * MAX_LINE_COUNT);
}

/** Returns a class name with its rules attached, which is lighter than a style on every row. */
function defineColumnClass(columns: readonly TableColumn[]): Html {
  const signature = columns.map(({ width, align }) => `${width}${align ? 'r' : ''}`).join('-');
  const className = `c${signature.replace(/\./g, '_')}`;
  const rules = columns.map(
    ({ align = 'left' }, index) =>
      `.${className}>:nth-child(${index + 1}){width:${100 * getWidthFraction(columns, index)}%;text-align:${align}}`,
  );
  return trustMarkup(className, [`<style>${rules.join('')}</style>`]);
}

/** Long text leaves its cell and flows under the row, where it may continue on the next page. */
function renderRow(row: TableRow, columns: readonly TableColumn[], columnClass: Html): Blocks {
  const notes: Html[] = [];
  const cells = row.cells.map((content, index) => {
    const cell = html`<div>${content}</div>`;
    if (!isLongText(cell, getMaxCellLength(columns, index))) return cell;
    notes.push(html`<b>${columns[index]?.title}</b>${cell}`);
    return html`<small>See below</small>`;
  });
  if (row.note) notes.push(html`<div>${row.note}</div>`);
  if (notes.length === 0) return html`<div class="row ${columnClass}">${cells}</div>`;

  const cellRow = html`<div class="row continued ${columnClass}">${cells}</div>`;
  const noteRow = html`<div class="row-note">${notes}</div>`;
  return isLongText(noteRow)
    ? [cellRow, noteRow]
    : html`<div class="keep-together">${cellRow}${noteRow}</div>`;
}

function renderSummaryRow({ title, detail }: SummaryRow, className = ''): Html {
  return html`<div class="summary-row ${className}">
    <span>${title}</span><span>${detail}</span>
  </div>`;
}

/**
 * A row is one line of inline blocks: WebKit splits a `<tr>` across pages, and a grid is slower to
 * paginate. Empty groups are left out.
 */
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
      group.title ? keepWithNext(renderSummaryRow(group)) : null,
      group.rows.map((row, index) => [
        !hasSingleHead && index % ROWS_PER_HEAD === 0 && head,
        renderRow(row, columns, columnClass),
      ]),
    ];
    return group.isKeptTogether
      ? html`<div class="keep-together">${flattenBlocks(groupBlocks)}</div>`
      : groupBlocks;
  }

  const blocks = [hasSingleHead && head, groups.map(renderGroup)];
  return total ? keepWithPrevious(blocks, renderSummaryRow(total, 'total')) : blocks;
}
