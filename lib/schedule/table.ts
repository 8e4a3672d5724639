import { UserFacingError } from '@/lib/errors';

export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_MEGABYTES = 10;

export interface ScheduleRecord {
  /** Counted from 1 as a spreadsheet does, so a line break inside a cell adds none. */
  line: number;
  /** Trimmed, without the empty cells at the end. */
  cells: readonly string[];
  /** Includes the empty cells at the end. */
  cellCount: number;
}

export interface ScheduleTable {
  /** Every record that has text, titles and headings included. */
  records: readonly ScheduleRecord[];
  delimiter: string;
}

export function requireSizeWithinLimit(byteLength: number): void {
  if (byteLength <= MAX_MEGABYTES * 1024 * 1024) return;
  throw new UserFacingError(
    `A schedule can be at most ${MAX_MEGABYTES} MB. Split it, and import each part.`,
  );
}
