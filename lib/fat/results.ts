import { formatDateTime } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import type { FatItem, Result } from './fat';

export type ResultCounts = Record<Result | 'total', number>;

/** The results that a tester can record. */
export const RECORDED_RESULTS = ['pass', 'fail', 'na'] as const;

export const RESULTS = [...RECORDED_RESULTS, 'untested'] as const;

export const RESULT_LABELS: Record<Result, { action: string; status: string }> = {
  pass: { action: 'Pass', status: 'Passed' },
  fail: { action: 'Fail', status: 'Failed' },
  na: { action: 'N/A', status: 'N/A' },
  untested: { action: 'Mark untested', status: 'Untested' },
};

export function countResults(items: readonly FatItem[]): ResultCounts {
  const counts = { pass: 0, fail: 0, na: 0, untested: 0, total: items.length };
  for (const { result } of items) counts[result] += 1;
  return counts;
}

/** Formats "18/42", the items with a result over all items, or "0" when there are no items. */
export function formatProgress({ total, untested }: ResultCounts): string {
  return total === 0 ? '0' : `${total - untested}/${total}`;
}

/** Describes "2 failed", or returns null when nothing has failed. */
export function describeFailures({ fail }: Pick<ResultCounts, 'fail'>): string | null {
  return fail > 0 ? `${formatNumber(fail)} failed` : null;
}

/** Describes "18 of 42 done · 2 failed". */
export function describeProgress({ total, untested, fail }: ResultCounts): string {
  if (total === 0) return 'No checks yet';
  return joinDetails(
    `${formatNumber(total - untested)} of ${formatNumber(total)} done`,
    describeFailures({ fail }),
  );
}

/** Describes "Passed · 8 Jan 2027 14:05" or "Untested". */
export function describeResult({ result, testedAt }: FatItem): string {
  return joinDetails(RESULT_LABELS[result].status, testedAt && formatDateTime(testedAt));
}
