import { range } from 'es-toolkit';
import { listIds } from '@/lib/db/rows';
import { listPinouts } from '@/lib/pinouts/findPinout';
import { PINOUTS } from '@/lib/pinouts/pinouts';
import { buildEnd, buildLead } from '../checks/fixtures';
import { catalog, loadSampleJob } from '../totals/fixtures';

const listPinoutIds = (...leadArguments) =>
  listIds(listPinouts([buildLead(...leadArguments)], catalog));

test.each([
  ['belden-9451', 'xlr-3-panel', 'xlr-3', ['xlr-audio']],
  ['canare-l-4e6s', 'xlr-3', 'xlr-3', ['xlr-audio', 'star-quad']],
  ['dmx-one-pair', 'xlr-5', 'xlr-3', ['xlr-5-dmx', 'xlr-3-dmx']],
  ['aes3-pair', 'xlr-3', 'db-25', ['xlr-aes3']],
  ['multipair-8', 'db-25', 'db-25', ['aes59-analogue']],
  ['line-22', 'jack-6.35-trs', 'xlr-3', ['trs-balanced', 'xlr-audio']],
  ['line-22', 'jack-3.5-trs', 'jack-6.35-trs', ['trs-stereo']],
  ['line-22', 'jack-3.5-trs', 'xlr-3', ['xlr-audio']],
  ['line-22', 'rca', 'xlr-3', ['rca', 'xlr-audio', 'balanced-to-unbalanced']],
  ['speaker-12-2', 'euroblock-7.62-2', 'speakon-nl4', ['euroblock-speaker', 'nl4']],
  ['cat6', 'rj45-keystone', 'ethercon-panel', ['t568']],
  ['control-22-4', 'de-9', 'euroblock-3.5-3', ['rs-232']],
  ['midi', 'din-5', 'din-5', ['midi']],
])('%s from %s to %s uses %j', (specId, endA, endB, expected) => {
  expect(listPinoutIds(specId, endA, endB)).toEqual(expected);
});

test.each([
  ['microphone-24', 'mini-xlr-3', 'xlr-4'],
  ['microphone-24', 'xlr-5', 'xlr-5'],
  ['microphone-24', 'xlr-5', 'xlr-3'],
  ['speaker-16-2', 'xlr-3', 'xlr-3'],
  ['cat6', 'rj45', 'de-9'],
])('%s from %s to %s has no standard pinout', (specId, endA, endB) => {
  expect(listPinoutIds(specId, endA, endB)).toEqual([]);
});

test('a stereo jack into a Euroblock does not print the balanced terminal order', () => {
  expect(listPinoutIds('line-stereo', 'jack-3.5-trs', 'euroblock-3.5-3')).toEqual(['trs-stereo']);
});

test.each([
  ['jack-3.5-trs', 'rca', ['trs-stereo', 'rca']],
  ['jack-6.35-trs', 'jack-6.35-ts', ['trs-split', 'ts-unbalanced']],
])('a Y lead from %s to two %s uses %j', (endA, connectorId, expected) => {
  expect(listPinoutIds('line-22', endA, buildEnd(connectorId, { connectorCount: 2 }))).toEqual(
    expected,
  );
});

test('DMX has data − on pin 2, the reverse of audio', () => {
  expect(PINOUTS.xlr5Dmx.rows[1]).toEqual(['2', 'Data −']);
});

test('AES59 uses every pin once, except 13', () => {
  const pins = PINOUTS.aes59Analogue.rows.flatMap((cells) => cells.slice(1).map(Number));
  expect(pins.sort((first, second) => first - second)).toEqual(
    range(1, 26).filter((pin) => pin !== 13),
  );
});

test('the church job lists each of its pinouts once', () => {
  expect(listIds(listPinouts(loadSampleJob('church').cables, catalog))).toEqual([
    'xlr-audio',
    't568',
    'euroblock-audio',
    'euroblock-speaker',
    'nl4',
    'star-quad',
  ]);
});
