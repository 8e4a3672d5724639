import dayjs from 'dayjs';

type DateInput = Date | string;

export const formatDate = (date: DateInput): string => dayjs(date).format('D MMM YYYY');
export const formatDateTime = (date: DateInput): string => dayjs(date).format('D MMM YYYY HH:mm');
export const formatIsoDate = (date: DateInput): string => dayjs(date).format('YYYY-MM-DD');

/** Formats "Today", "Yesterday", "4 Jan" or, in another year, "4 Jan 2026". */
export function formatRelativeDate(date: DateInput, now: DateInput = new Date()): string {
  const day = dayjs(date);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return day.isSame(now, 'year') ? day.format('D MMM') : formatDate(date);
}
