import { omit } from 'es-toolkit';
import { formatLabel } from '@/lib/cables/labels';
import { sumCables } from '@/lib/totals/lengthTotals';
import { getTotalsOptions } from '@/lib/totals/partsLine';
import { buildPartsList } from '@/lib/totals/partsList';
import { catalog, convertFeet, loadSampleJob } from '../totals/fixtures';
import { createEnd, createEndAnswer, MIC_ANSWER, planText, readFixture } from './fixtures';

const ANSWERS = {
  mic: MIC_ANSWER,
  Mic: MIC_ANSWER,
  cable: MIC_ANSWER,
  Instrument: { cableSpecId: 'canare-gs-6' },
  '1/4" TS': createEndAnswer('jack-6.35-ts', 'm'),
  length: { lengthText: '25' },
  '1/4" TRS': createEndAnswer('jack-6.35-trs', 'm'),
  '6.3 balanced': createEndAnswer('jack-6.35-trs', 'm'),
  BNC: createEndAnswer('bnc-75', 'm'),
  RCA: createEndAnswer('rca', 'm'),
  Phoenix: createEndAnswer('euroblock-3.81-3', 'f'),
  '?': createEndAnswer('rca', 'm'),
};

const planFile = async (fileName) => planText(await readFixture(fileName), { answers: ANSWERS });

describe('church.csv', () => {
  it('gives 25 rows, 114 cables and 5,942 ft with no question', async () => {
    const { designs, questions, skippedRows } = await planFile('church.csv');
    expect([questions, skippedRows, designs.length]).toEqual([[], [], 25]);
    expect(sumCables(designs)).toEqual({ pieceCount: 114, length: convertFeet(5942) });
  });

  it('gives the parts list of the sample job', async () => {
    const { designs } = await planFile('church.csv');
    const { data, cables } = loadSampleJob('church');
    const listParts = (rows) =>
      buildPartsList(rows, catalog, getTotalsOptions(data)).flatMap(({ lines }) =>
        lines.map(({ name, amount }) => [name, amount]),
      );
    expect(listParts(designs)).toEqual(listParts(cables));
  });

  it('reads a label range, its places and its colours', async () => {
    const [cable] = (await planFile('church.csv')).cables;
    expect(formatLabel(cable.design)).toBe('MIC-01…08');
    expect(cable).toMatchObject({
      fromName: 'Stage left',
      toName: 'Rack',
      design: { label: 'MIC-01', jacketColour: 'Grey', collar: null },
    });
  });
});

describe('european.csv', () => {
  it('gives 3 rows, 9 cables and 56 m', async () => {
    const { designs } = await planFile('european.csv');
    expect(designs.map(({ label }) => label)).toEqual(['Bühne-1', 'Bühne-2', 'Netz-1']);
    expect(sumCables(designs)).toEqual({ pieceCount: 9, length: 56_000_000 });
  });

  it('asks once about both spellings of "mic", and about the gender of the jack', async () => {
    expect((await planFile('european.csv')).questions).toEqual([
      ['cable', 'mic'],
      ['end', '1/4" TRS'],
    ]);
  });

  it('leaves out the total', async () => {
    expect((await planFile('european.csv')).skippedRows).toEqual([
      { line: 8, name: 'Total', reason: 'A total, not a cable.' },
    ]);
  });
});

describe('no-lengths.csv', () => {
  it('asks for a length, a cable and each open end', async () => {
    expect((await planFile('no-lengths.csv')).questions).toEqual([
      ['length', ''],
      ['cable', ''],
      ...['BNC', 'RCA', '6.3 balanced', 'Phoenix', '?'].map((text) => ['end', text]),
    ]);
  });

  it('gives 5 estimated rows of the given length', async () => {
    const { designs } = await planFile('no-lengths.csv');
    expect(designs).toMatchObject(
      ['101', '102A', '201', '202', '203'].map((label) => ({
        label,
        quantity: 1,
        lengthEach: convertFeet(25),
        estimated: true,
      })),
    );
  });

  it('reads the two Connector columns as End A and End B', async () => {
    expect((await planFile('no-lengths.csv')).designs[2]).toMatchObject({
      endA: createEnd('xlr-3', 'f'),
      endB: createEnd('xlr-3', 'm'),
    });
  });

  it('lists 103 as empty', async () => {
    expect((await planFile('no-lengths.csv')).skippedRows).toEqual([
      { line: 4, name: '103', reason: 'Empty: it describes no cable.' },
    ]);
  });
});

describe('mixed-units.tsv', () => {
  it('gives 4 rows, 5 cables and 35.5 ft', async () => {
    const { designs } = await planFile('mixed-units.tsv');
    expect(designs.map(({ label }) => label)).toEqual(['A2', 'A10', 'A1', '=A3']);
    expect(sumCables(designs)).toEqual({ pieceCount: 5, length: convertFeet(35.5) });
  });

  it('lists A4 and A5 with line and reason', async () => {
    expect((await planFile('mixed-units.tsv')).skippedRows).toEqual([
      { line: 6, name: 'A4', reason: 'Quantity is “0”. Use a whole number from 1 to 999.' },
      { line: 7, name: 'A5', reason: expect.stringContaining('Length is “about ten”.') },
    ]);
  });

  it('asks nothing on behalf of a row that is left out', async () => {
    const { questions } = await planFile('mixed-units.tsv');
    expect(questions.map(([kind]) => kind)).toEqual(['cable', 'cable', 'end']);
  });
});

describe.each(['church.csv', 'european.csv', 'no-lengths.csv', 'mixed-units.tsv'])(
  '%s gives the same cables',
  (fileName) => {
    const changeLines = (text, change) => text.trimEnd().split(/\r?\n/).map(change).join('\n');

    it.each([
      ['with CR line ends', (text) => text.replace(/\r?\n/g, '\r')],
      [
        'with mixed line ends',
        (text) => changeLines(text, (line, index) => line + '\r'.repeat(index % 2)),
      ],
      ['with a byte-order mark', (text) => `\uFEFF${text}`],
      ['under titles', (text) => `Cables, hall; rev. B\nNotes,see drawing\n\n${text}`],
      ['under a separator hint', (text) => `sep=;\n${text}`],
      ['with empty rows', (text) => changeLines(text, (line) => `${line}\n \n`)],
    ])('%s', async (_name, changeText) => {
      const listCables = ({ cables }) => cables.map((cable) => omit(cable, ['line']));
      const plan = await planText(changeText(await readFixture(fileName)), { answers: ANSWERS });
      expect(listCables(plan)).toEqual(listCables(await planFile(fileName)));
    });
  },
);
