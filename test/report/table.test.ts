import { range } from 'es-toolkit';
import { flattenBlocks } from '@/lib/report/blocks';
import { renderTable } from '@/lib/report/parts/table';
import { renderSubsection } from '@/lib/report/parts/text';
import { extractText } from '../support/reportText';

const columns = [{ title: 'Name', width: 1 }];
const createRows = (...names) => names.map((name) => ({ cells: [name] }));
const listBlockTexts = (blocks) => flattenBlocks(blocks).map(({ markup }) => extractText(markup));

test('headings share a block with the first row', () => {
  const table = renderTable({ columns, groups: [{ title: 'Stage', rows: createRows('a', 'b') }] });
  expect(listBlockTexts(renderSubsection({ title: 'Plates' }, table))).toEqual([
    'Plates Stage Name a',
    'b',
  ]);
});

test('the total shares a block with the last row', () => {
  const table = renderTable({
    columns,
    rows: createRows('a', 'b'),
    total: { title: 'Total', detail: 2 },
  });
  expect(listBlockTexts(table)).toEqual(['Name a', 'b Total 2']);
});

test('a group that is kept together is one block', () => {
  const groups = [{ title: 'Stage', rows: createRows('a', 'b'), isKeptTogether: true }];
  expect(listBlockTexts(renderTable({ columns, groups }))).toEqual(['Stage Name a b']);
});

test('an empty group is left out', () => {
  const groups = [
    { title: 'Empty', rows: [] },
    { title: 'Stage', rows: createRows('a') },
  ];
  expect(listBlockTexts(renderTable({ columns, groups }))).toEqual(['Stage Name a']);
});

test('a subsection with an empty body is left out', () => {
  expect(
    listBlockTexts(renderSubsection({ title: 'Plates' }, renderTable({ columns, rows: [] }))),
  ).toEqual([]);
});

test('a long table repeats its head', () => {
  const texts = listBlockTexts(renderTable({ columns, rows: createRows(...range(61)) }));
  expect(texts.filter((text) => text.startsWith('Name'))).toEqual(['Name 0', 'Name 30', 'Name 60']);
});

test.each([
  ['many characters', 'word '.repeat(600)],
  ['many lines', 'a\n'.repeat(80)],
])('a cell of %s moves to a block that may break across pages', (_name, text) => {
  const [row, note] = flattenBlocks(renderTable({ columns, rows: createRows(text) }));
  expect(extractText(row.markup)).toBe('Name See below');
  expect(note.markup).toContain(text);
  expect(note.markup).not.toContain('keep');
});

test('text that fits a wide column moves out of a narrow one', () => {
  const text = 'a'.repeat(300);
  const table = renderTable({
    columns: [
      { title: 'Wide', width: 9 },
      { title: 'Narrow', width: 1 },
    ],
    rows: [{ cells: [text, text] }],
  });
  expect(listBlockTexts(table)).toEqual([`Wide Narrow ${text} See below Narrow ${text}`]);
});
