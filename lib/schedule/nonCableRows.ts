import { countBy, maxBy } from 'es-toolkit';
import type { GetCellText, ScheduleField } from './fields';
import { findNamedUnit } from './headings';
import { splitRecords } from './layout';
import type { ScheduleLayout } from './layout';
import type { ScheduleRecord, ScheduleTable } from './table';

const TOTAL_TEXT = /^(?:totals?|sum|summe|gesamt)\b|\b(?:sub)?totals?:?$|^sub-?total\b/i;
/** Marks a total even in a row that names a cable or a place, as "Total Cat6" does. */
const TOTAL_WORD = /(?:^|\s)(?:sub-?)?totals?(?:[\s:]|$)/i;
const DESCRIBING_FIELDS: ScheduleField[] = ['cable', 'endA', 'endB', 'from', 'to'];

function findUsualCellCount(rows: readonly ScheduleRecord[]): number {
  const rowCounts = countBy(rows, ({ cellCount }) => cellCount);
  return maxBy(rows, ({ cellCount }) => rowCounts[cellCount] ?? 0)?.cellCount ?? 0;
}

/** Returns a function that gives the reason why a record is not a cable, or null when it is one. */
export function createNonCableDetector(
  table: ScheduleTable,
  { headerIndex, fields }: ScheduleLayout,
): (record: ScheduleRecord, getText: GetCellText) => string | null {
  const { header, rows } = splitRecords(table, headerIndex);
  const describingFields = DESCRIBING_FIELDS.filter((field) => fields.includes(field));
  const usualCellCount = findUsualCellCount(rows);
  const columnCount = header?.cellCount ?? usualCellCount;

  return ({ cells, cellCount }, getText) => {
    const isDescribed = describingFields
      .map(getText)
      .some((text) => text && !TOTAL_TEXT.test(text));
    const lacksDescription = !isDescribed && describingFields.length > 0;
    const hasLength = getText('length') !== '';
    const isNamedTotal = !isDescribed && cells.some((cell) => TOTAL_TEXT.test(cell));
    const isUnnamedTotal = lacksDescription && hasLength && getText('label') === '';
    const hasEnd = getText('endA') !== '' || getText('endB') !== '';
    const isGroupTotal = !hasEnd && TOTAL_WORD.test(cells.find(Boolean) ?? '');
    if (isNamedTotal || isUnnamedTotal || isGroupTotal) return 'A total, not a cable.';

    const isSingleCell = fields.length > 1 && cells.filter(Boolean).length === 1;
    if (isSingleCell || (lacksDescription && !hasLength)) return 'Empty: it describes no cable.';

    // A bill of materials gives 250 ft of cable as the quantity 250 with the unit "ft".
    if (!fields.includes('length') && getText('quantity') && findNamedUnit(getText('unit'))) {
      return 'Its quantity is a length. Under Columns, set that column to Length.';
    }

    // An unquoted separator, as in 7,5, moves every later cell into the wrong column.
    const isShifted =
      cells.length > columnCount || cellCount > Math.max(columnCount, usualCellCount);
    return isShifted ? 'It has more cells than there are columns. Check its separators.' : null;
  };
}
