// One sheet can hold several tables, whose columns or units differ.
import { compact, intersection, isEqual, memoize } from 'es-toolkit';
import { MAIN_FIELDS } from './fields';
import { findNamedUnit, isHeading, listNamedFields, matchHeadings } from './headings';
import { splitRecords } from './layout';
import type { ScheduleRecord, ScheduleTable } from './table';

const MIN_MAIN_FIELD_COUNT = 2;

function createHeaderDetector(): (record: ScheduleRecord) => boolean {
  const isHeadingText = memoize(isHeading);
  return ({ cells }) => {
    if (cells.some((cell) => /^\d/.test(cell))) return false;
    const texts = compact(cells);
    if (texts.filter((text) => isHeadingText(text)).length < texts.length / 2) return false;
    const fields = listNamedFields(texts);
    // Two cells alone, such as "pcs" and "m" or "plug" and "plug", can also be values.
    if (fields.length <= 2 && !fields.includes('cable')) return false;
    return intersection(fields, MAIN_FIELDS).length >= MIN_MAIN_FIELD_COUNT;
  };
}

function listColumnMeanings({ cells }: ScheduleRecord): unknown[] {
  return [matchHeadings(cells), cells.map(findNamedUnit)];
}

/** Returns, by line, why each other header and each row under a different one is left out. */
export function findOtherHeaderRows(
  table: ScheduleTable,
  headerIndex: number | null,
): Map<number, string> {
  const reasonsByLine = new Map<number, string>();
  const { header } = splitRecords(table, headerIndex);
  if (!header) return reasonsByLine;
  const isHeader = createHeaderDetector();
  const columnMeanings = listColumnMeanings(header);

  let tableReason: string | null = null;
  for (const record of table.records) {
    if (isEqual(record.cells, header.cells) || isHeader(record)) {
      tableReason = isEqual(listColumnMeanings(record), columnMeanings)
        ? null
        : `Line ${record.line} starts a table with different headings. Import that table on its own.`;
      if (record !== header)
        reasonsByLine.set(record.line, tableReason ?? 'It repeats the headings.');
    } else if (tableReason) {
      reasonsByLine.set(record.line, tableReason);
    }
  }
  return reasonsByLine;
}
