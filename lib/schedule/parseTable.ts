import { dropRightWhile, maxBy, sumBy } from 'es-toolkit';
import type { parse as parseCsv } from 'papaparse';
import { UserFacingError } from '@/lib/errors';
import { formatNumber } from '@/lib/units/number';
import { findHeader, HEADER_SEARCH_DEPTH } from './headings';
import { mergeHeaderRows } from './mergeHeaderRows';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './table';
import type { ScheduleRecord, ScheduleTable } from './table';

/** The first wins a tie, because a comma is the most likely to be part of a cell. */
const DELIMITERS = ['\t', ';', ',', '|'];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const SAMPLE_LENGTH = 64 * 1024;

interface ParsedTable extends ScheduleTable {
  /** The line at which a malformed quote stopped the parse. */
  malformedLine: number | null;
}

/** Stops after `maxRecordCount` records that have text. */
function parseRecords(
  parse: typeof parseCsv,
  text: string,
  delimiter: string,
  maxRecordCount: number,
): ParsedTable {
  const records: ScheduleRecord[] = [];
  let line = 0;
  let malformedLine: number | null = null;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      line += 1;
      const trimmedCells = data.map((cell) => cell.trim());
      const cells = dropRightWhile(trimmedCells, (cell) => cell === '');
      const hasText = cells.some((cell) => LETTER_OR_DIGIT.test(cell));
      if (errors.length > 0) malformedLine = line;
      else if (hasText) records.push({ line, cells, cellCount: data.length });
      if (malformedLine !== null || records.length === maxRecordCount) parser.abort();
    },
  });
  return { records, delimiter, malformedLine };
}

/** Prefers the delimiter that reveals the most headings, and then the one that splits most rows. */
function detectDelimiter(parse: typeof parseCsv, text: string): string {
  const samples = DELIMITERS.map((delimiter) =>
    parseRecords(parse, text.slice(0, SAMPLE_LENGTH), delimiter, HEADER_SEARCH_DEPTH),
  );
  const bestSample = maxBy(samples, ({ records }) => {
    const splitCount = sumBy(records, ({ cellCount }) => Number(cellCount > 1));
    return (findHeader(records)?.fieldCount ?? 0) * HEADER_SEARCH_DEPTH + splitCount;
  });
  return bestSample?.delimiter ?? ',';
}

function findRefusal({ records, malformedLine }: ParsedTable): string | null {
  if (malformedLine !== null) {
    return `A cell on line ${malformedLine} starts with a quotation mark (") but does not end with one. Correct it, then try again.`;
  }
  if (records.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    return `A schedule can have at most ${MAX_COLUMN_COUNT} columns.`;
  }
  const firstRowIndex = (findHeader(records)?.index ?? -1) + 1;
  const rowCount = records.length - firstRowIndex;
  if (rowCount === 0) return 'There are no rows to import.';
  return rowCount > MAX_ROW_COUNT
    ? `A schedule can have at most ${formatNumber(MAX_ROW_COUNT)} rows. Split it, and import each part.`
    : null;
}

export async function parseTable(text: string): Promise<ScheduleTable> {
  const { parse } = (await import('papaparse')).default;
  // The parser accepts only one kind of line end, and no space after the file's last quote.
  const normalizedText = text.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = detectDelimiter(parse, normalizedText);
  const maxRecordCount = HEADER_SEARCH_DEPTH + MAX_ROW_COUNT + 1;
  const table = parseRecords(parse, normalizedText, delimiter, maxRecordCount);
  const records = mergeHeaderRows(table.records);
  const refusal = findRefusal({ ...table, records });
  if (refusal) throw new UserFacingError(refusal);
  return { records, delimiter };
}
