import { buildRackPlan } from '@/lib/rack/rackPlan';
import { DEFAULT_RACK_SETTINGS, describeUsableCurrent } from '@/lib/rack/rackSettings';
import { describePlugCounts, listRackFigures, summarizeRack } from '@/lib/rack/rackSummary';
import { buildDepth, createRackJob } from './fixtures';

const summarizeGear = (gear, settings = {}) =>
  summarizeRack(createRackJob(gear).data.gear, { ...DEFAULT_RACK_SETTINGS, ...settings });

test('only gear with rack screws adds to the screw count', () => {
  expect(summarizeGear([{ ru: 2 }, { ru: 2 }, { rackScrews: false }]).screwCount).toBe(16);
});

test('the screw count follows the screws per RU setting', () => {
  expect(summarizeGear([{ ru: 3 }], { screwsPerRu: 2 }).screwCount).toBe(6);
});

test('a 0 RU strip and a 2 RU amp with screws are 2 RU and 8 screws', () => {
  expect(summarizeGear([{ ru: 0 }, { ru: 2 }])).toMatchObject({ totalRu: 2, screwCount: 8 });
});

test('0 RU gear is kept out of the elevation', () => {
  expect(buildRackPlan(createRackJob([{ ru: 0 }, { ru: 2 }]).data)).toMatchObject({
    zeroRuGear: [{ name: 'Item 1' }],
    mountedGear: [{ name: 'Item 2' }],
  });
});

test('plug counts are summed by plug type', () => {
  const summary = summarizeGear([{ plug: 'NEMA5-15' }, { plugCount: 2 }, { plug: 'none' }, {}]);
  expect(describePlugCounts(summary)).toEqual(['C13: 3', 'NEMA5-15: 1']);
});

test.each([
  [406, '16 in'],
  [407, '407 mm'],
])('the deeper of %i mm and 16 in is %s', (millimetres, expected) => {
  const summary = summarizeGear([buildDepth(millimetres, 'mm'), buildDepth(16, 'in')]);
  expect(listRackFigures(summary)).toContainEqual({ label: 'Deepest', value: expected });
});

test('the default settings give 12.8 A usable', () => {
  expect(describeUsableCurrent(DEFAULT_RACK_SETTINGS)).toBe('16 A × 0.8 = 12.8 A usable');
});
