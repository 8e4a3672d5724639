import { range, uniq } from 'es-toolkit';
import { readCellText } from './cellText';
import { MAIN_FIELDS } from './fields';
import type { ScheduleField } from './fields';
import { matchHeading } from './headings';
import type { ScheduleRecord, ScheduleTable } from './table';

/** Where a table's headings are, and what each of its columns holds. */
export interface ScheduleLayout {
  /** An index into the table's records, or null for rows that have no headings. */
  headerIndex: number | null;
  /** By column index. Null for a column that is not imported. */
  fields: readonly (ScheduleField | null)[];
}

export interface ScheduleColumn {
  /** The letter that a spreadsheet gives the column. */
  id: string;
  index: number;
  /** The heading, or "Column C". */
  name: string;
  /** The distinct values among the column's first cells that have text. */
  samples: string[];
}

export interface ColumnConflict {
  field: ScheduleField;
  usedName: string;
  unusedName: string;
}

const SAMPLE_CELL_COUNT = 20;
const NUMERIC_FIELDS: ScheduleField[] = ['length', 'quantity'];

export function splitRecords(
  { records }: ScheduleTable,
  headerIndex: number | null,
): { header?: ScheduleRecord; rows: readonly ScheduleRecord[] } {
  if (headerIndex === null) return { rows: records };
  return { header: records[headerIndex], rows: records.slice(headerIndex + 1) };
}

function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}

function listSamples(rows: readonly ScheduleRecord[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = readCellText(cells[columnIndex]);
    if (text) samples.push(text);
    if (samples.length === SAMPLE_CELL_COUNT) break;
  }
  return uniq(samples);
}

export function listColumns(table: ScheduleTable, headerIndex: number | null): ScheduleColumn[] {
  const { header, rows } = splitRecords(table, headerIndex);
  const headings = header?.cells ?? [];
  const columnCount = rows.reduce((max, { cells }) => Math.max(max, cells.length), headings.length);
  return range(columnCount).map((index) => {
    const id = formatColumnLetter(index);
    return {
      id,
      index,
      name: headings[index] || `Column ${id}`,
      samples: listSamples(rows, index),
    };
  });
}

/** Takes `field` from any other column, except that several columns can make up the note. */
export function assignField(
  layout: ScheduleLayout,
  columnIndex: number,
  field: ScheduleField | null,
): ScheduleLayout {
  const fields = layout.fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== 'note' ? null : currentField;
  });
  return { ...layout, fields };
}

export function listUnusedColumns(
  columns: readonly ScheduleColumn[],
  { fields }: ScheduleLayout,
): ScheduleColumn[] {
  return columns.filter(({ index, samples }) => !fields[index] && samples.length > 0);
}

/** Lists the length and the quantity where the heading of an unused column names them too. */
export function listColumnConflicts(
  columns: readonly ScheduleColumn[],
  layout: ScheduleLayout,
): ColumnConflict[] {
  const unusedColumns = listUnusedColumns(columns, layout);
  return NUMERIC_FIELDS.flatMap((field) => {
    const used = columns[layout.fields.indexOf(field)];
    const unused = unusedColumns.find(({ name }) => matchHeading(name).fields.includes(field));
    return used && unused ? [{ field, usedName: used.name, unusedName: unused.name }] : [];
  });
}

/** True without headings, with a conflict, or when an unused column might hold a missing field. */
export function isLayoutUncertain(
  columns: readonly ScheduleColumn[],
  layout: ScheduleLayout,
): boolean {
  if (layout.headerIndex === null || listColumnConflicts(columns, layout).length > 0) return true;
  const lacksMainField = MAIN_FIELDS.some((field) => !layout.fields.includes(field));
  return lacksMainField && listUnusedColumns(columns, layout).length > 0;
}
