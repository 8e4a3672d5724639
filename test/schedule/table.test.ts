import { assert, asyncProperty, constantFrom, string } from 'fast-check';
import { zipSync } from 'fflate';
import { UserFacingError } from '@/lib/errors';
import { decodeDocument } from '@/lib/schedule/decodeDocument';
import { findNamedUnit } from '@/lib/schedule/headings';
import { assignField } from '@/lib/schedule/layout';
import { parseTable } from '@/lib/schedule/parseTable';
import { createDocument, HEADER, planText } from './fixtures';

const ROW = 'A1,Cat6,1,10,RJ45,RJ45';

describe('decoding', () => {
  test.each([
    ['Windows-1252', Buffer.from('Label\nBühne', 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
    ['UTF-16 with no byte-order mark', Buffer.from(HEADER, 'utf16le')],
    ['a workbook', zipSync({ 'xl/workbook.xml': new Uint8Array(8) })],
  ])('%s gets the advice to save as CSV UTF-8', async (_name, bytes) => {
    await expect(decodeDocument(createDocument(bytes))).rejects.toThrow('“CSV UTF-8”');
  });

  test('a file over 10 MB is refused unread', async () => {
    const file = { byteLength: 10 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(decodeDocument(file)).rejects.toThrow('at most 10 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('parsing', () => {
  test('20,000 rows under a title are accepted', async () => {
    const { cables } = await planText(`Title\n${HEADER}${`\n${ROW}`.repeat(20_000)}\n,,,\n`);
    expect(cables.length).toBe(20_000);
  });

  test.each([
    ['20,001 rows', HEADER + `\n${ROW}`.repeat(20_001), 'at most 20,000 rows'],
    ['201 columns', 'a,'.repeat(201), 'at most 200 columns'],
    ['no text', ' \n,,\n', 'no rows'],
    ['headings alone', HEADER, 'no rows'],
    ['an unclosed quote', `${HEADER}\n${ROW}\n"A2,Cat6\n${ROW}`, 'line 3'],
  ])('a schedule with %s is refused', async (_name, text, expectedMessage) => {
    await expect(parseTable(text)).rejects.toThrow(expectedMessage);
  });

  test('a space after the last quoted cell is accepted', async () => {
    const { designs } = await planText(`${HEADER},Note\n${ROW},"Via riser" `);
    expect(designs).toMatchObject([{ note: 'Via riser' }]);
  });

  test('any text is either refused with a message, or has every row accounted for', async () => {
    const unit = constantFrom(...',;\t"\n\r 1.…=', 'Cat6', 'XLR', 'Total', 'ft', `\n${ROW}`);
    await assert(
      asyncProperty(string({ unit, maxLength: 40, size: 'max' }), async (body) => {
        const text = `${HEADER}\n${body}`;
        const table = await parseTable(text).catch((error) => error);
        if (table instanceof UserFacingError) return;
        const { cables, skippedRows } = await planText(text);
        expect(cables.length + skippedRows.length).toBe(table.records.length - 1);
      }),
    );
  });
});

describe('columns', () => {
  test.each([
    ['Cable #|CableType|cable_length_m|Connector 2|Connector 1', 'label cable length endB endA'],
    ['Destination|Connector|Source|Connector', 'to endB from endA'],
    ['Connector|Destination|Connector|Source', 'endB to endA from'],
    ['From|To|Connector|Gender|Connector|Gender', 'from to endA genderA endB genderB'],
    ['ID|Total length|Length each|Price', 'label - length -'],
    ['ID|Length (ft)|Length each (ft)', 'label - length'],
    ['ID|Metres|Unit length (m)', 'label - length'],
    ['ID|Distance|Slack|Cut length', 'label - - length'],
    ['ID|Cable|Out|In', 'label cable - -'],
    ['No.|Cable ID|Count|Qty', '- label - quantity'],
    ['End A|Connector A|End B|Connector B', '- endA - endB'],
    ['CableNo|SRCLoc|SRCConn|DestLoc|DestConn', 'label from endA to endB'],
    ['No. of runs|Connector|M/F|Connector|M/F', 'quantity endA genderA endB genderB'],
    ['Ref|Metres|Colour|Notes|Comments', 'label length jacket note note'],
  ])('the headings %s are %s', async (header, expectedFields) => {
    const { layout } = await planText(`${header}\nA1`);
    expect(layout.fields.map((field) => field ?? '-').join(' ')).toBe(expectedFields);
  });

  test('"Cable" is the label where another column holds the cable', async () => {
    const { layout } = await planText('Cable,Type,Part no.\nC001,Line,Belden 9451');
    expect(layout.fields).toEqual(['label', null, 'cable']);
  });

  test('rows with no headings are matched by their cells, except for bare numbers', async () => {
    expect((await planText('A1\tCat6\t2\t10 m\tRJ45\tkeystone')).layout).toEqual({
      headerIndex: null,
      fields: ['label', 'cable', null, 'length', 'endA', 'endB'],
    });
  });

  test('assigning a field takes it from the column that had it', () => {
    const layout = { headerIndex: 0, fields: ['label', 'length', null] };
    expect(assignField(layout, 2, 'length').fields).toEqual(['label', null, 'length']);
  });

  test.each([
    ['Length (ft)', 'ft'],
    ['LENGTH [M]', 'm'],
    ['Length in metres', 'm'],
    ['length_mm', 'mm'],
    ['Length (in)', 'in'],
    ['Length (m/ft)', undefined],
    ['Length', undefined],
  ])('the unit of "%s" is %s', (heading, expectedUnit) => {
    expect(findNamedUnit(heading)).toBe(expectedUnit);
  });
});

test.each([
  [HEADER, 'repeats the headings'],
  [HEADER.toUpperCase(), 'repeats the headings'],
  ['Stage boxes,,,,,', 'Empty'],
  [',Subtotal,4,40,,', 'A total'],
  ['Grand total (ft),,4,40,,', 'A total'],
  ['Total Cat6,Cat6,4,40,,', 'A total'],
  [',,4,40,,', 'A total'],
  ['A2,Cat6,1,7,5,RJ45,RJ45', 'more cells'],
])('the row "%s" is left out: %s', async (row, expectedReason) => {
  expect((await planText(`${HEADER}\n${ROW}\n${row}`)).skippedRows).toMatchObject([
    { line: 3, reason: expect.stringContaining(expectedReason) },
  ]);
});
