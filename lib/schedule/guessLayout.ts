import { maxBy, meanBy } from 'es-toolkit';
import type { Catalog } from '@/lib/catalog/catalog';
import { toNameKey } from '@/lib/text/search';
import { hasOwnUnit } from './cells/lengthCell';
import { findCableType, matchCables, matchConnectors } from './entryNames';
import type { ScheduleField } from './fields';
import { findHeader, findNamedUnit, matchHeadings, rankHeading } from './headings';
import { listColumns, splitRecords } from './layout';
import type { ScheduleColumn, ScheduleLayout } from './layout';
import type { ScheduleTable } from './table';

type Fields = ScheduleLayout['fields'];

function getMatchRatio({ samples }: ScheduleColumn, isMatch: (text: string) => boolean): number {
  return samples.length === 0 ? 0 : meanBy(samples, (text) => Number(isMatch(text)));
}

/** A specific cable counts for more than a cable type, which still needs a question. */
function scoreCableColumn(column: ScheduleColumn, catalog: Catalog): number {
  return (
    getMatchRatio(column, (text) => matchCables(text, catalog).length > 0) +
    getMatchRatio(column, (text) => findCableType(text, catalog) !== undefined) / 2
  );
}

/** Bare numbers are left to the user: they could be labels, quantities or lengths. */
function guessFromContent(columns: readonly ScheduleColumn[], catalog: Catalog): Fields {
  const freeEndFields: ScheduleField[] = ['endA', 'endB'];
  return columns.map((column) => {
    if (getMatchRatio(column, (text) => matchConnectors(text, catalog).length > 0) >= 0.5) {
      return freeEndFields.shift() ?? null;
    }
    if (scoreCableColumn(column, catalog) >= 0.5) return 'cable';
    if (getMatchRatio(column, hasOwnUnit) >= 0.5) return 'length';
    const hasLetters = column.samples.some((text) => /\p{L}/u.test(text));
    return column.index === 0 && hasLetters ? 'label' : null;
  });
}

/** "Cable", "Type" and "Part" can stand in one header, so their cells decide which is the cable. */
function guessFromHeadings(
  headings: readonly string[],
  columns: readonly ScheduleColumn[],
  catalog: Catalog,
): Fields {
  const fields = matchHeadings(headings);
  const cableColumn = maxBy(
    columns.filter(({ index }) => fields[index] === 'cable'),
    (column) => scoreCableColumn(column, catalog),
  );
  return columns.map((column) => {
    const field = fields[column.index] ?? null;
    if (field !== 'cable' || column === cableColumn) return field;
    return toNameKey(column.name) === 'cable' && !fields.includes('label') ? 'label' : null;
  });
}

/** In "Feet, Inches", the second column is a part of the length and not a second length. */
function addInchesField(fields: Fields, columns: readonly ScheduleColumn[]): Fields {
  const lengthIndex = fields.indexOf('length');
  if (findNamedUnit(columns[lengthIndex]?.name ?? '') !== 'ft') return fields;
  return columns.map(({ index, name }) =>
    index === lengthIndex + 1 && /^in(ch(es)?|s)?\.?$/i.test(name)
      ? 'inches'
      : (fields[index] ?? null),
  );
}

export function guessLayout(
  table: ScheduleTable,
  catalog: Catalog,
  headerIndex: number | null = findHeader(table.records)?.index ?? null,
): ScheduleLayout {
  const { header } = splitRecords(table, headerIndex);
  const columns = listColumns(table, headerIndex);
  const guesses = header
    ? guessFromHeadings(header.cells, columns, catalog)
    : guessFromContent(columns, catalog);
  const fields = guesses.map((field, index) => {
    if (field === null || field === 'note') return field;
    const candidates = columns.filter((column) => guesses[column.index] === field);
    return maxBy(candidates, ({ name }) => rankHeading(name))?.index === index ? field : null;
  });
  return { headerIndex, fields: addInchesField(fields, columns) };
}
