import { range } from 'es-toolkit';
import { formatNumberedName, parseNumberedName } from '@/lib/text/numberedName';
import { toNameKey } from '@/lib/text/search';

export const MAX_SERIES_LENGTH = 100;

/** "Huddle" × 3 gives Huddle 1 to 3. "Room 202" × 3 gives Room 202 to 204. */
export function listSeriesNames(firstName: string, count: number): string[] {
  if (count === 1) return [firstName];
  const first = parseNumberedName(firstName) ?? {
    prefix: `${firstName} `,
    number: 1,
    digitCount: 1,
    suffix: '',
  };
  return range(count).map((offset) => formatNumberedName(first, first.number + offset));
}

function parseRange(text: string): { firstName: string; count: number } | null {
  const [firstName = '', lastName = ''] = text.split(/ to | ?(?:…|\.\.\.?) ?/i);
  const first = parseNumberedName(firstName);
  const last = parseNumberedName(lastName);
  if (!first || !last) return null;
  const isSameSeries = last.prefix === '' || toNameKey(last.prefix) === toNameKey(first.prefix);
  return isSameSeries ? { firstName, count: last.number - first.number + 1 } : null;
}

function parseMultiple(text: string): { firstName: string; count: number } | null {
  const [, firstName, count] = /^(.+) [x×*] ?(\d+)$/i.exec(text) ?? [];
  return firstName ? { firstName, count: Number(count) } : null;
}

/** Expands "Room 202 to Room 212", "Room 202 to 212" or "Huddle x 6". Other text gives null. */
export function parseRoomSeries(text: string): string[] | null {
  const normalized = text.trim().replace(/\s+/g, ' ');
  const series = parseRange(normalized) ?? parseMultiple(normalized);
  if (!series || series.count < 2 || series.count > MAX_SERIES_LENGTH) return null;
  return listSeriesNames(series.firstName, series.count);
}
