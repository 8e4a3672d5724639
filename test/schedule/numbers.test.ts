import { convertFeet } from '../totals/fixtures';
import { planRow, planText } from './fixtures';

function planLengths(heading, lengths, { delimiter = '\t', ...options } = {}) {
  const rows = [
    ['Label', 'Cable', heading, 'End A', 'End B'],
    ...lengths.map((length) => ['A1', 'Cat6', length, 'RJ45', 'RJ45']),
  ];
  return planText(rows.map((cells) => cells.join(delimiter)).join('\n'), options);
}

const listLengths = ({ designs }) => designs.map(({ lengthEach }) => lengthEach);

describe('units', () => {
  test('bare numbers under a heading with no unit raise one question', async () => {
    const plan = await planLengths('Length', ['10', '20']);
    expect(plan).toMatchObject({ questions: [['unit', '10']], designs: [] });
  });

  test('the answered unit applies to bare numbers only', async () => {
    const plan = await planLengths('Length', ['10', '6 ft'], { answers: { 10: { unit: 'm' } } });
    expect(listLengths(plan)).toEqual([10_000_000, convertFeet(6)]);
  });

  test('a unit column needs no question', async () => {
    expect(listLengths(await planRow({ Length: '50', Unit: 'cm' }))).toEqual([500_000]);
  });

  test('an unknown unit in a row does not fall back to that of the heading', async () => {
    const text = 'Cable,Length (m),Unit,End A,End B\nCat6,50,Fuß,RJ45,RJ45';
    expect((await planText(text)).questions).toEqual([['unit', '50 Fuß']]);
  });

  test('the answer for bare numbers does not apply to a row with an unknown unit', async () => {
    const text = 'Cable,Length,Unit,End A,End B\nCat6,10,,RJ45,RJ45\nCat6,20,yd,RJ45,RJ45';
    const plan = await planText(text, { answers: { 10: { unit: 'ft' } } });
    expect(listLengths(plan)).toEqual([convertFeet(10)]);
  });

  test('the unit "ea" leaves the length in the unit of its heading', async () => {
    const text = 'Cable,Qty,Unit,Length (m),End A,End B\nCat6,4,ea,25,RJ45,RJ45';
    expect(listLengths(await planText(text))).toEqual([25_000_000]);
  });

  test('a quantity of 250 ft is not 250 cables', async () => {
    const [{ reason }] = (await planText('Cable,Qty,UOM\n9451,250,ft')).skippedRows;
    expect(reason).toContain('Its quantity is a length');
  });

  test('a 400 m cable imports into a project in feet', async () => {
    expect(listLengths(await planRow({ Length: '400 m' }))).toEqual([400_000_000]);
  });

  test.each(['0', '-5', '10-12', '1E+02', '1001 m', '5 yd'])(
    '"%s" leaves its row out',
    async (text) => {
      expect(await planRow({ Length: text })).toMatchObject({
        questions: [],
        skippedRows: [{ reason: expect.stringContaining(`Length is “${text}”.`) }],
      });
    },
  );

  test('only the rows that take the given length are estimated', async () => {
    const answers = { length: { lengthText: '30' } };
    expect((await planLengths('Feet', ['10', '', 'n/a'], { answers })).designs).toMatchObject([
      { lengthEach: convertFeet(10), estimated: false },
      { lengthEach: convertFeet(30), estimated: true },
      { lengthEach: convertFeet(30), estimated: true },
    ]);
  });
});

describe('a number that reads two ways', () => {
  test.each([
    ['beside decimal commas', 'Length (m)', ['1.000', '7,5'], '\t'],
    ['in a semicolon file', 'Length (m)', ['2.500', '7'], ';'],
    ['where both are possible lengths', 'Length (mm)', ['1.500', '700'], '\t'],
    ['with a comma and no other decimals', 'Length (m)', ['2,500', '7'], '\t'],
    ['beside both kinds of decimal', 'Length (m)', ['1.000', '7,5', '2.5'], '\t'],
  ])('is asked about %s', async (_name, heading, lengths, delimiter) => {
    const { questions } = await planLengths(heading, lengths, { delimiter });
    expect(questions).toEqual([['number', lengths[0]]]);
  });

  test.each([
    [true, 1_000_000],
    [false, 1_000_000_000],
  ])('follows the answer isDecimal: %s', async (isDecimal, expectedLength) => {
    const answers = { '1.000': { isDecimal } };
    const plan = await planLengths('Length (m)', ['1.000', '7,5'], { answers });
    expect(listLengths(plan)).toEqual([expectedLength, 7_500_000]);
  });

  test('is a decimal where the other decimals use its mark', async () => {
    const plan = await planLengths('Length (m)', ['1,125', '7,5']);
    expect(listLengths(plan)).toEqual([1_125_000, 7_500_000]);
  });

  test.each(['\t', ';', ','])(
    'is a decimal in "3.048m", with the delimiter %j',
    async (delimiter) => {
      expect(listLengths(await planLengths('Length', ['3.048m'], { delimiter }))).toEqual([
        3_048_000,
      ]);
    },
  );

  test('is asked about as a quantity too', async () => {
    expect((await planRow({ Qty: '1.000' })).questions).toEqual([['number', '1.000']]);
  });
});

test.each(['1 500', '1\u202F500', "1'500"])('the digit groups of "%s" are joined', async (text) => {
  expect(listLengths(await planLengths('Length (mm)', [text]))).toEqual([1_500_000]);
});

test.each(['4', '4.0', '4,00', '4x', 'x4', '4 pcs', '4 No.', '4 Stk'])(
  'the quantity "%s" is 4',
  async (text) => {
    expect((await planRow({ Qty: text })).designs).toMatchObject([{ quantity: 4 }]);
  },
);
