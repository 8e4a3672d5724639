import { NO_HEATSHRINK } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeEnd, describeHeatshrink } from '@/lib/cables/wording';
import { listIds } from '@/lib/db/rows';
import { suggestCables, suggestEnds } from '@/lib/schedule/suggestions';
import { createContext } from '../cableEditor/fixtures';
import { buildCable, catalog } from '../totals/fixtures';
import { createEnd, createEndAnswer, HEADER, planRow, planText } from './fixtures';

const planDesign = async (cells, options) => (await planRow(cells, options)).designs[0];

describe('labels', () => {
  test.each(['MIC-01…08', 'MIC-01...08', 'MIC-01 … MIC-08'])('"%s" is 8 cables', async (Label) => {
    const expected = { label: 'MIC-01', quantity: 8, numberEachPiece: true };
    expect(await planDesign({ Label })).toMatchObject(expected);
  });

  test.each(['R1-2', 'Rack 1 to Rack 2', 'A1…B2', 'A8…1'])('"%s" is no range', async (Label) => {
    const expected = { label: Label, numberEachPiece: false };
    expect(await planDesign({ Label, Qty: '2' })).toMatchObject(expected);
  });

  test('a range that contradicts the quantity is left out', async () => {
    const [{ reason }] = (await planRow({ Label: 'MIC-01…08', Qty: '6' })).skippedRows;
    expect(reason).toBe('Label is “MIC-01…08”. That is 8 cables, but the quantity is 6.');
  });

  test('a missing label avoids those of the project and of the schedule', async () => {
    const cables = [buildCable({ label: 'NET-01' })];
    const { designs } = await planText(
      `${HEADER}\n,Cat6,2,5,RJ45,RJ45\nNET-02,Cat6,1,5,RJ45,RJ45`,
      {
        cables,
        context: createContext({ cables }),
      },
    );
    expect(designs.map(formatLabel)).toEqual(['NET-03…04', 'NET-02']);
  });
});

describe('ends', () => {
  test.each([
    ['2 x phono M', '2 × RCA male'],
    ['Female XLR chassis', 'XLR 3 female panel'],
    ['MXLR', 'XLR 3 male'],
    ['XLR ♀', 'XLR 3 female'],
    ['RJ45 ♀', 'RJ45 keystone'],
    ['NL4FX', 'speakON NL4'],
    ['1 FERRULE 16AWG', '1 ferrule, 16 AWG'],
    [
      'Phoenix 3,81 3-pole with 3 ferrules, 22 AWG',
      'Euroblock 3.81, 3-pole with 3 ferrules, 22 AWG',
    ],
  ])('"%s" is %s', async (text, expectedEnd) => {
    expect(describeEnd((await planDesign({ 'End A': text })).endA, catalog)).toBe(expectedEnd);
  });

  test.each(['BNC', 'BNC male', 'XLR', 'XLR M/F', 'ferrules'])(
    '"%s" is asked about',
    async (text) => {
      const plan = await planRow({ 'End A': text });
      expect(plan).toMatchObject({ questions: [['end', text]], designs: [] });
    },
  );

  test('a gender column completes the name', async () => {
    const { endA } = await planDesign({ 'End A': 'XLR panel', 'Gender A': 'F' });
    expect(endA).toEqual(createEnd('xlr-3-panel', 'f'));
  });

  test('a gender column that repeats the gender of the name needs no question', async () => {
    const { endA } = await planDesign({ 'End A': 'XLR-F', 'Gender A': 'Female' });
    expect(endA).toEqual(createEnd('xlr-3', 'f'));
  });

  test('a gender column that contradicts the name is asked about', async () => {
    const { questions } = await planRow({ 'End A': 'XLR-F', 'Gender A': 'M' });
    expect(questions).toEqual([['end', 'XLR-F M']]);
  });

  test('one name can be answered differently for each end', async () => {
    const answer = { endA: createEnd('xlr-3', 'f'), endB: createEnd('xlr-3', 'm') };
    const design = await planDesign(
      { 'End A': 'XLR', 'End B': 'xlr' },
      { answers: { XLR: answer } },
    );
    expect(design).toMatchObject(answer);
  });

  test('an answered name keeps the count and ferrules written around it', async () => {
    const { endA } = await planDesign(
      { 'End A': '2 × Phoenix with 6 ferrules, 22 AWG' },
      { answers: { Phoenix: createEndAnswer('euroblock-3.5-3', 'f') } },
    );
    expect(describeEnd(endA, catalog)).toBe('2 × Euroblock 3.5, 3-pole with 6 ferrules, 22 AWG');
  });

  test('a gauge out of range leaves the row out', async () => {
    const [{ reason }] = (await planRow({ 'End B': '2 ferrules, 4 AWG' })).skippedRows;
    expect(reason).toBe('End B is “2 ferrules, 4 AWG”. Use a whole number from 10 to 30.');
  });

  test('the rows of a question can be left out', async () => {
    const plan = await planRow({ 'End A': 'TBC' }, { answers: { TBC: { isLeftOut: true } } });
    expect(plan.skippedRows[0].reason).toBe('You left out the rows with “TBC”.');
  });
});

describe('heatshrink', () => {
  test.each([
    ['3/16" GRAY, cut 1½"', '3/16 in grey, cut 1½ in'],
    ['4,8mm green/yellow cut 2,5 cm', '4.8 mm green/yellow, cut 25 mm'],
    ['none', 'No heatshrink'],
  ])('"%s" is %s', async (text, expectedText) => {
    const { endA } = await planDesign({ 'Heatshrink A': text });
    expect(describeHeatshrink(endA)).toBe(expectedText);
  });

  test.each(['yes', '3/16 in black', '3/16 in black, cut 20'])(
    '"%s" takes an answer',
    async (text) => {
      const answers = { [text]: { heatshrink: NO_HEATSHRINK } };
      expect(await planRow({ 'Heatshrink A': text }, { answers })).toMatchObject({
        questions: [['heatshrink', text]],
        designs: [{ endA: NO_HEATSHRINK }],
      });
    },
  );
});

test('a missing quantity and jacket take the values given for them', async () => {
  const design = await planDesign({}, { defaults: { quantityText: '3', jacketColour: 'Blue' } });
  expect(design).toMatchObject({ quantity: 3, jacketColour: 'Blue' });
});

test.each([
  [{}, true],
  [{ Bought: '' }, false],
  [{ Bought: 'TRUE' }, true],
])('a patch cord with the cells %j has bought: %s', async (cells, bought) => {
  expect(await planDesign({ Cable: 'Cat6 patch', ...cells })).toMatchObject({ bought });
});

test('an unreadable flag leaves the row out', async () => {
  const [{ reason }] = (await planRow({ Bought: 'maybe' })).skippedRows;
  expect(reason).toBe('Bought is “maybe”. Use yes or no.');
});

test('several note columns are joined under their headings', async () => {
  const { note } = await planDesign({ Notes: 'Via riser', Remarks: '', Comment: 'Spare' });
  expect(note).toBe('Notes: Via riser\nComment: Spare');
});

describe('suggestions', () => {
  test('"BNC" offers both impedances in both genders', () => {
    expect(suggestEnds('BNC', catalog).map((end) => describeEnd(end, catalog))).toEqual([
      'BNC 75 Ω male',
      'BNC 75 Ω female',
      'BNC 50 Ω male',
      'BNC 50 Ω female',
    ]);
  });

  test.each([
    ['RCA plug', 'RCA male'],
    ['Speakon', 'speakON NL4'],
    ['1/4" jack', '1/4 in TRS male'],
  ])('"%s" offers %s', (text, expectedEnd) => {
    expect(suggestEnds(text, catalog).map((end) => describeEnd(end, catalog))).toContain(
      expectedEnd,
    );
  });

  test('a cable type offers its generic cables', () => {
    expect(listIds(suggestCables('mic', catalog))).toEqual([
      'microphone-24',
      'microphone-22',
      'microphone-star-quad',
    ]);
  });
});
