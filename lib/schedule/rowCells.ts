import { compact, memoize } from 'es-toolkit';
import type { CableEnd, Heatshrink } from '@/lib/cables/cable';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import type { ProjectUnit } from '@/lib/units/length';
import { detectNumberStyle } from './cells/ambiguousNumber';
import { readCableCell } from './cells/cableCell';
import { readEndCell } from './cells/endCell';
import { readHeatshrinkCell } from './cells/heatshrinkCell';
import { hasOwnUnit, readLengthCell } from './cells/lengthCell';
import { isCountWord, readQuantityCell } from './cells/quantityCell';
import type { CellReading } from './cells/reading';
import { readCellText } from './cellText';
import type { GetCellText, ScheduleField } from './fields';
import { findNamedUnit } from './headings';
import { splitRecords } from './layout';
import type { ScheduleLayout } from './layout';
import type { ScheduleRecord, ScheduleTable } from './table';
import { truncateText } from './wording';

/** The cells of a row that can raise a question. Rows with the same text share one reading. */
export interface RowReadings {
  quantity: CellReading<number | null>;
  length: CellReading<number>;
  cable: CellReading<CableSpec>;
  endA: CellReading<CableEnd>;
  endB: CellReading<CableEnd>;
  heatshrinkA: CellReading<Heatshrink | null>;
  heatshrinkB: CellReading<Heatshrink | null>;
}

export interface ReadContext {
  catalog: Catalog;
  unit: ProjectUnit;
}

/** Returns a function that gives access to a record's text by field. */
export function createTextAccessor(
  table: ScheduleTable,
  { headerIndex, fields }: ScheduleLayout,
): (record: ScheduleRecord) => GetCellText {
  const { header } = splitRecords(table, headerIndex);
  const indexesByField = new Map(fields.map((field, index) => [field, index]));
  const noteIndexes = fields.flatMap((field, index) => (field === 'note' ? [index] : []));

  function joinNotes({ cells }: ScheduleRecord): string {
    const lines = noteIndexes.map((index) => {
      const text = readCellText(cells[index]);
      return text && compact([header?.cells[index], text]).join(': ');
    });
    return compact(lines).join('\n');
  }

  function getCell({ cells }: ScheduleRecord, field: ScheduleField): string {
    return cells[indexesByField.get(field) ?? -1] ?? '';
  }

  function readLengthText(record: ScheduleRecord): string {
    const length = readCellText(getCell(record, 'length'));
    const inches = readCellText(getCell(record, 'inches'));
    if (!inches) return length;
    return hasOwnUnit(length) ? `${length} ${inches}` : `${length || 0}' ${inches}`;
  }

  /** "#N/A" is a failed formula. Read as an empty cell, it would become a quantity of 1. */
  function readQuantityText(record: ScheduleRecord): string {
    const cell = getCell(record, 'quantity');
    return cell.startsWith('#') ? cell : readCellText(cell);
  }

  return (record) => (field) => {
    if (field === 'note' && noteIndexes.length > 1) return joinNotes(record);
    // A truncated number is unreadable, and the number patterns are quadratic in its length.
    if (field === 'length') return truncateText(readLengthText(record));
    if (field === 'quantity') return truncateText(readQuantityText(record));
    return readCellText(getCell(record, field));
  };
}

export function createCellReader(
  table: ScheduleTable,
  layout: ScheduleLayout,
  { catalog, unit: projectUnit }: ReadContext,
): (getText: GetCellText) => RowReadings {
  const { header, rows } = splitRecords(table, layout.headerIndex);
  const headingUnit = findNamedUnit(header?.cells[layout.fields.indexOf('length')] ?? '');
  const numberTexts = rows
    .map(createTextAccessor(table, layout))
    .flatMap((getText) => [getText('length'), getText('quantity')]);
  const numberStyle = detectNumberStyle(numberTexts, table.delimiter);

  const readQuantity = memoize((text: string) => readQuantityCell(text, numberStyle));
  const readCable = memoize((text: string) => readCableCell(text, catalog));
  const readHeatshrink = memoize(readHeatshrinkCell);
  const getLengthReader = memoize((unitCell: string) => {
    // "ea" is the unit of the quantity, and says nothing about the length.
    const unitText = isCountWord(unitCell) ? '' : unitCell;
    const statedUnit = unitText === '' ? headingUnit : findNamedUnit(unitText);
    return memoize((text: string) =>
      readLengthCell(text, { statedUnit, unitText, projectUnit, numberStyle }),
    );
  });
  const getEndReaders = memoize((genderText: string) => ({
    readEndA: memoize((text: string) => readEndCell(text, genderText, 'endA', catalog)),
    readEndB: memoize((text: string) => readEndCell(text, genderText, 'endB', catalog)),
  }));

  return (getText) => ({
    quantity: readQuantity(getText('quantity')),
    length: getLengthReader(getText('unit'))(getText('length')),
    cable: readCable(getText('cable')),
    endA: getEndReaders(getText('genderA')).readEndA(getText('endA')),
    endB: getEndReaders(getText('genderB')).readEndB(getText('endB')),
    heatshrinkA: readHeatshrink(getText('heatshrinkA')),
    heatshrinkB: readHeatshrink(getText('heatshrinkB')),
  });
}
