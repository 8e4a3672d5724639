import { BLANK_END } from '@/lib/cables/cable';
import { findHeatshrinkSize, normalizeHeatshrinkSize } from '@/lib/cables/heatshrink';
import {
  describeColours,
  describeEnd,
  describeFromTo,
  describeHeatshrink,
} from '@/lib/cables/wording';
import { catalog } from '../totals/fixtures';

const FERRULES = { ferruleAwg: 22, ferruleConductors: 3 };
const ROOMS = [
  { id: 'stage', name: 'Stage left' },
  { id: 'rack', name: 'Rack' },
];

test.each([
  ['XLR 3 female panel', { connectorId: 'xlr-3-panel', gender: 'f' }],
  ['2 × RCA male', { connectorId: 'rca', gender: 'm', connectorCount: 2 }],
  ['3 ferrules, 22 AWG', { kind: 'ferrule', ...FERRULES }],
  [
    'Euroblock 3.81, 3-pole with 3 ferrules, 22 AWG',
    { connectorId: 'euroblock-3.81-3', gender: 'f', ...FERRULES },
  ],
])('describes an end as "%s"', (expected, fields) => {
  expect(describeEnd({ ...BLANK_END, ...fields }, catalog)).toBe(expected);
});

test('describes heatshrink by size, colour and cut length', () => {
  const heatshrink = {
    hsEnabled: true,
    hsSize: '3/8 in',
    hsColour: 'Blue',
    hsLength: 38_100,
    hsUnit: 'in',
  };

  expect(describeHeatshrink(heatshrink)).toBe('3/8 in blue, cut 1½ in');
});

test.each([
  ['Yellow', 'Black jacket, yellow collar'],
  ['FOH ring', 'Black jacket, FOH ring collar'],
])('describes the collar "%s"', (collar, expected) => {
  expect(describeColours({ jacketColour: 'Black', collar })).toBe(expected);
});

test.each([
  ['stage', 'rack', 'Stage left to Rack'],
  ['rack', 'rack', 'Rack'],
  [null, 'rack', 'To Rack'],
  [null, null, ''],
])('describes the run from %s to %s', (fromRoomId, toRoomId, expected) => {
  expect(describeFromTo({ fromRoomId, toRoomId }, ROOMS)).toBe(expected);
});

test('"6/2" is 6 mm tubing that shrinks 3:1, not a fraction', () => {
  expect(findHeatshrinkSize('6/2')).toMatchObject({ bore: 6000, ratio: 3 });
});

test.each([
  ['3/16"', '3/16 in'],
  ['1-1/2 inch', '1½ in'],
  ['1½ in', '1½ in'],
  ['4,8mm', '4.8 mm'],
  ['2', '2'],
  [' 16/4 glue-lined ', '16/4 glue-lined'],
])('stores the size "%s" as "%s"', (text, expected) => {
  expect(normalizeHeatshrinkSize(text)).toBe(expected);
});

test('heatshrink in an unlisted colour keeps its capitals', () => {
  const heatshrink = { hsEnabled: true, hsSize: '1/4 in', hsColour: 'RAL 5015', hsLength: null };

  expect(describeHeatshrink(heatshrink)).toBe('1/4 in RAL 5015');
});
