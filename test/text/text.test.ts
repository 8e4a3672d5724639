import { buildExportFileName } from '@/lib/files/exportFileName';
import { buildCopyName } from '@/lib/text/copyName';
import { formatRelativeDate } from '@/lib/text/dates';
import { compareNaturally } from '@/lib/text/naturalOrder';
import { createSearchMatcher } from '@/lib/text/search';

test.each([
  ['eglise', 'Église'],
  ['ÉGLISE', 'eglise'],
  ['lodz', 'Łódź'],
  ['сцена', 'Сцена'],
  ['hall river', 'Riverside Hall'],
])('searching "%s" finds "%s"', (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test('a search treats wildcard characters as text', () => {
  expect(createSearchMatcher('%')('Riverside')).toBe(false);
});

test('natural order puts A2 before A10', () => {
  expect(['A10', 'a3', 'A2'].sort(compareNaturally)).toEqual(['A2', 'a3', 'A10']);
});

test('a copy name skips the names that are taken', () => {
  expect(buildCopyName('Hall (copy)', ['Hall', 'Hall (copy)'])).toBe('Hall (copy 2)');
});

test.each([
  ['2027-01-08T00:10', 'Today'],
  ['2027-01-07T23:50', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08T12:00')).toBe(expected);
});

test.each([
  ['../A/B: "C"?', 'A B C - Report - 2027-01-08.pdf'],
  ['///', 'Report - 2027-01-08.pdf'],
  ['Łódź', 'Łódź - Report - 2027-01-08.pdf'],
])('builds a safe file name from %s', (subject, expected) => {
  expect(buildExportFileName(subject, 'Report', new Date(2027, 0, 8), 'pdf')).toBe(expected);
});
