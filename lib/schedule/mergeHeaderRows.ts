import { compact, isEqual, maxBy, range, sumBy } from 'es-toolkit';
import { findHeader, findNamedUnit, isHeading, listNamedFields, matchHeading } from './headings';
import type { ScheduleRecord } from './table';

/** A merged cell is saved as its text followed by empty cells, so it can apply to later columns. */
function joinHeadings(upperCells: readonly string[], lowerCells: readonly string[]): string[] {
  let groupHeading = '';
  return range(Math.max(upperCells.length, lowerCells.length)).map((index) => {
    const upperText = upperCells[index];
    const lowerText = lowerCells[index];
    groupHeading = upperText || groupHeading;
    const isInGroup = lowerText && isHeading(`${groupHeading} ${lowerText}`);
    return compact([isInGroup ? groupHeading : upperText, lowerText]).join(' ');
  });
}

/** Counts the fields that `headings` name, and the sides and units that they state. */
function scoreHeadings(headings: readonly string[]): number {
  const detailCount = sumBy(headings.filter(isHeading), (heading) =>
    Number(matchHeading(heading).sideIndex !== undefined || findNamedUnit(heading) !== undefined),
  );
  return listNamedFields(headings).length + detailCount;
}

/** Makes one record of a two-row header, such as "Source" over "Connector" or "Length" over "m". */
export function mergeHeaderRows(records: readonly ScheduleRecord[]): readonly ScheduleRecord[] {
  const header = findHeader(records);
  if (!header) return records;
  const candidates = [header.index - 1, header.index].flatMap((index) => {
    const upper = records[index];
    const lower = records[index + 1];
    if (!upper || lower?.line !== upper.line + 1) return [];
    // Under the header, a row with a digit is a cable.
    if (index === header.index && lower.cells.some((cell) => /\d/.test(cell))) return [];
    return [{ upper, lower, cells: joinHeadings(upper.cells, lower.cells) }];
  });
  const best = maxBy(candidates, ({ cells }) => scoreHeadings(cells));
  const singleRowScore = scoreHeadings(records[header.index]?.cells ?? []);
  if (!best || scoreHeadings(best.cells) <= singleRowScore) return records;

  // The same two rows can be repeated above each section.
  const { upper, lower, cells } = best;
  const cellCount = Math.max(upper.cellCount, lower.cellCount);
  const isPairStart = (index: number): boolean =>
    isEqual(records[index]?.cells, upper.cells) && isEqual(records[index + 1]?.cells, lower.cells);
  return records
    .map((record, index) => (isPairStart(index) ? { ...record, cells, cellCount } : record))
    .filter((_record, index) => !isPairStart(index - 1));
}
