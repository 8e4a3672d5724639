import { guessLayout } from '@/lib/schedule/guessLayout';
import { isLayoutUncertain, listColumns } from '@/lib/schedule/layout';
import { parseTable } from '@/lib/schedule/parseTable';
import { catalog } from '../totals/fixtures';
import { createEnd, HEADER, planText } from './fixtures';

const ROW = 'A1,Cat6,2,10,RJ45,RJ45';

describe('a header of two rows', () => {
  test.each([
    [',,Destination,,Source,', 'Type,Length (m),Room,Connector,Room,Connector'],
    ['Type,Length,Destination,,Source,', ',(m),Room,Connector,Room,Connector'],
    ['Type,Length,To,End B,From,End A', ',m,,,,'],
  ])('"%s" over "%s" is read as one', async (upperRow, lowerRow) => {
    const design = { lengthEach: 25_000_000, endA: createEnd('xlr-3', 'f') };
    expect(
      await planText(`${upperRow}\n${lowerRow}\n9451,25,Rack,XLR-M,Stage,XLR-F`),
    ).toMatchObject({ cables: [{ line: 3, fromName: 'Stage', design }], skippedRows: [] });
  });

  test('can be repeated above each section', async () => {
    const section = `Label,Cable,Qty,Length,End A,End B\n,,pcs,m,,\n${ROW}\n`;
    const { designs } = await planText(section.repeat(2));
    expect(designs).toMatchObject([{ lengthEach: 10_000_000 }, { lengthEach: 10_000_000 }]);
  });
});

describe('several tables in one sheet', () => {
  test.each([
    ['another unit', 'Label,Cable,Qty,Length (m),End A,End B'],
    ['another column order', 'Label,Cable,Length (ft),Qty,End A,End B'],
  ])('a later table with %s is left out', async (_name, secondHeader) => {
    const reason = expect.stringContaining('Line 3 starts a table with different headings');
    expect(await planText([HEADER, ROW, secondHeader, ROW].join('\n'))).toMatchObject({
      cables: [{ line: 2 }],
      skippedRows: [{ line: 3 }, { line: 4, reason }],
    });
  });

  test('rows are read again once the first headings return', async () => {
    const text = [HEADER, ROW, 'Cable,Length (m)', 'Cat6,5', HEADER, ROW].join('\n');
    expect((await planText(text)).cables).toMatchObject([{ line: 2 }, { line: 6 }]);
  });

  test('a table above the chosen header is reported', async () => {
    const { skippedRows } = await planText([HEADER, ROW, `${HEADER},Note`, ROW].join('\n'));
    expect(skippedRows).toMatchObject([{ line: 1 }, { line: 2 }]);
  });
});

test.each([
  ['Inches', true],
  ['Length (m)', true],
  ['Count', true],
  ['Total length', false],
])('an extra column "%s" gives isLayoutUncertain: %s', async (heading, expected) => {
  const table = await parseTable(`${HEADER},${heading}\n${ROW},6`);
  expect(isLayoutUncertain(listColumns(table, 0), guessLayout(table, catalog))).toBe(expected);
});

test.each([
  ['12,6', 150],
  ['12,', 144],
  [',6', 6],
  [`12',6`, 150],
])('Feet and Inches columns of "%s" give %d in', async (cells, expectedInches) => {
  const { designs } = await planText(`Cable,Feet,Inches,End A,End B\nCat6,${cells},RJ45,RJ45`);
  expect(designs).toMatchObject([{ lengthEach: expectedInches * 25_400 }]);
});

test('a row whose quantity is a formula error is left out', async () => {
  const plan = await planText(`${HEADER}\nA1,Cat6,#N/A,10,RJ45,RJ45`);
  expect(plan).toMatchObject({ cables: [], skippedRows: [{ line: 2 }] });
});
