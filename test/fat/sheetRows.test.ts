import fc from 'fast-check';
import { createItemValues } from '@/lib/fat/fat';
import { groupByHeading, listDevicesWithItems } from '@/lib/fat/itemGroups';
import { countResults, formatProgress } from '@/lib/fat/results';
import { listSheetRows } from '@/lib/fat/sheetRows';
import { renderSectionText } from '../support/reportText';
import { buildChurch } from './fatFixture';

const SIGNAL_FLOW = [
  'grounding',
  'network',
  'firmware',
  'programFiles',
  'redundancy',
  'paging',
  'routing',
  'deviceOutputs',
  'ampOutputs',
  'speakerImpedance',
];

const createItems = (valuesPerItem) =>
  valuesPerItem.map((values, index) => ({
    id: `item-${index}`,
    ...createItemValues({ heading: 'paging', text: `Item ${index}`, ...values }),
  }));

const itemsArbitrary = fc
  .array(
    fc.record({
      heading: fc.constantFrom(...SIGNAL_FLOW),
      programBlock: fc.constantFrom(null, ' ', 'Ducker', 'ducker ', '__proto__'),
    }),
    { maxLength: 40 },
  )
  .map(createItems);

test('headings are in signal-flow order, whatever the stored order', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const expected = SIGNAL_FLOW.filter((heading) =>
        items.some((item) => item.heading === heading),
      );
      expect(groupByHeading(items).map(({ heading }) => heading)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('an expanded device lists each item once', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const rows = listSheetRows([{ device: { id: 'dsp' }, items }], ['dsp']);
      const itemIds = rows.filter(({ type }) => type === 'item').map(({ id }) => id);
      expect(itemIds.sort()).toEqual(items.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

test('displaying and printing never reorder or rewrite stored items', () => {
  const data = buildChurch();
  data.fatItems.reverse();
  const storedJson = JSON.stringify(data.fatItems);
  listSheetRows(
    listDevicesWithItems(data),
    data.fatDevices.map(({ id }) => id),
  );
  renderSectionText('fat', data);
  renderSectionText('fat', data, { isFatBlank: true });
  expect(JSON.stringify(data.fatItems)).toBe(storedJson);
});

test('program blocks nest under a heading, and match regardless of case and spacing', () => {
  const items = createItems([
    { programBlock: 'Lobby ducker' },
    {},
    { programBlock: ' lobby  DUCKER' },
  ]);
  const rows = listSheetRows([{ device: { id: 'dsp' }, items }], ['dsp']);
  expect(rows.map((row) => row.item?.text ?? row.name ?? row.type)).toEqual([
    'device',
    'heading',
    'Item 1',
    'Lobby ducker',
    'Item 0',
    'Item 2',
    'footer',
  ]);
});

test('a filter omits devices without a match, and keeps the full counts of the others', () => {
  const devices = [
    { device: { id: 'dsp' }, items: createItems([{ result: 'fail' }, {}]) },
    { device: { id: 'amp' }, items: createItems([{}]) },
  ];
  expect(listSheetRows(devices, [], (item) => item.result === 'fail')).toMatchObject([
    { id: 'dsp', counts: { total: 2 } },
  ]);
});

test('progress counts Pass, Fail and N/A as done', () => {
  const items = createItems([{ result: 'pass' }, { result: 'fail' }, { result: 'na' }, {}]);
  expect(formatProgress(countResults(items))).toBe('3/4');
});
