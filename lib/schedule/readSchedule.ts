// The half of an import that needs no answers, so that giving one never parses the rows again.
import { memoize } from 'es-toolkit';
import { readFlagCells } from './cells/flagCells';
import type { Flags } from './cells/flagCells';
import { acceptCell } from './cells/reading';
import type { CellReading, CellResult } from './cells/reading';
import type { GetCellText } from './fields';
import type { ScheduleLayout } from './layout';
import { createNonCableDetector } from './nonCableRows';
import { findOtherHeaderRows } from './otherHeaders';
import { collectQuestions } from './questions';
import type { CellQuestion, Question, RowIdentity } from './questions';
import { createCellReader, createTextAccessor } from './rowCells';
import type { ReadContext, RowReadings } from './rowCells';
import type { ScheduleRecord, ScheduleTable } from './table';

export interface ScheduleRow extends RowIdentity {
  getText: GetCellText;
  flags: Flags;
  readings: RowReadings;
  questions: CellQuestion[];
}

export interface SkippedRow extends RowIdentity {
  reason: string;
}

export interface Schedule {
  rows: ScheduleRow[];
  /** The rows that no answer could make into cables. They raise no question. */
  skippedRows: SkippedRow[];
  questions: Question[];
}

export function readSchedule(
  table: ScheduleTable,
  layout: ScheduleLayout,
  context: ReadContext,
): Schedule {
  const accessText = createTextAccessor(table, layout);
  const detectNonCable = createNonCableDetector(table, layout);
  const otherHeaderReasons = findOtherHeaderRows(table, layout.headerIndex);
  const readCells = createCellReader(table, layout, context);
  const hasBoughtColumn = layout.fields.includes('bought');
  const resolveUnasked = memoize((reading: CellReading<unknown>) =>
    reading.questions.length === 0 ? reading.resolve({}) : acceptCell(null),
  );

  function readRow(
    record: ScheduleRecord,
    getText: GetCellText,
  ): CellResult<Pick<ScheduleRow, 'flags' | 'readings' | 'questions'>> {
    const nonCableReason = otherHeaderReasons.get(record.line) ?? detectNonCable(record, getText);
    if (nonCableReason) return { ok: false, message: nonCableReason };
    const readings = readCells(getText);
    const cellReadings: CellReading<unknown>[] = Object.values(readings);
    const failure = cellReadings.map((cell) => resolveUnasked(cell)).find((result) => !result.ok);
    if (failure) return failure;
    const flags = readFlagCells(getText);
    if (!flags.ok) return flags;
    // Only without the column does the catalogue decide whether a cable is bought.
    if (hasBoughtColumn) flags.value.bought ??= false;
    const questions = cellReadings.flatMap((cell) => cell.questions);
    return acceptCell({ flags: flags.value, readings, questions });
  }

  const rows: ScheduleRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const firstRowIndex = (layout.headerIndex ?? -1) + 1;
  for (const [index, record] of table.records.entries()) {
    const { line, cells } = record;
    // Above the header, a title is ignored but another table is reported.
    if (index < firstRowIndex && !otherHeaderReasons.has(line)) continue;
    const getText = accessText(record);
    const name = getText('label') || (cells.find(Boolean) ?? '');
    const result = readRow(record, getText);
    if (result.ok) rows.push({ line, name, getText, ...result.value });
    else skippedRows.push({ line, name, reason: result.message });
  }
  return { rows, skippedRows, questions: collectQuestions(rows) };
}
