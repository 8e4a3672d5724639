import { BLANK_END } from '@/lib/cables/cable';
import { suggestFerrules } from '@/lib/catalog/gauge';
import { findMate } from '@/lib/catalog/mates';
import { checkCable, describeWarning } from '@/lib/checks/checkCable';
import { listIds } from '@/lib/db/rows';
import { toMicrometres } from '@/lib/units/length';
import { catalog } from '../totals/fixtures';
import { buildEnd, buildFerrules, buildLead } from './fixtures';

const listRuleIds = (...leadArguments) => listIds(checkCable(buildLead(...leadArguments), catalog));

test.each([
  ['usb-2', 'usb-a', 'usb-b', []],
  ['belden-9451', 'xlr-3', 'xlr-3', ['xlr-gender']],
  ['belden-9451', 'xlr-3-panel', 'xlr-3', []],
  ['belden-1694a', 'bnc-75', 'bnc-50', ['impedance']],
  ['rg-8x', 'bnc-75', 'bnc-50', ['impedance']],
  ['cat6', 'bnc-75', 'rj45', ['connector']],
  ['canare-l-4e6s', 'speakon-nl4', 'bare', ['connector']],
  ['om3-2', 'de-9', 'lc-upc', ['connector']],
  ['om3-2', 'lc-duplex-upc', 'unterminated', []],
  ['microphone-24', 'xlr-5', 'bare', ['dmx']],
  ['dmx-one-pair', 'xlr-5', 'bare', []],
  ['canare-4s11', 'jack-6.35-ts', 'speakon-nl4', ['cable-diameter']],
  ['speaker-14-2', 'euroblock-3.81-2', 'bare', ['wire-thickness']],
  ['speaker-2x2.5', 'euroblock-3.5-2', 'bare', ['wire-thickness']],
  ['speaker-2x1.5', 'euroblock-3.5-2', 'bare', []],
  ['speaker-12-2', 'euroblock-5.08-2', 'bare', []],
  ['sjt-14-3', 'nema-5-15', 'iec-c13', []],
  ['sjt-14-3', 'nema-5-15', 'powercon-blue', []],
  ['sjt-14-3', 'nema-5-15', 'bare', []],
  ['sjt-14-3', 'nema-5-15', 'iec-c14', ['live-plug']],
  ['sjt-14-3', 'schuko', 'powercon-grey', ['live-plug']],
  ['sjt-14-3', 'speakon-nl4', 'nema-5-15', ['mains-to-signal']],
  ['speaker-14-2', 'nema-5-15', 'iec-c13', ['mains-cable']],
])('%s from %s to %s raises %j', (specId, endA, endB, expected) => {
  expect(listRuleIds(specId, endA, endB)).toEqual(expected);
});

test.each([
  [3, 22, 'belden-9451', []],
  [2, 22, 'belden-9451', []],
  [4, 22, 'belden-9451', ['ferrule-count']],
  [3, 20, 'belden-9451', []],
  [3, 18, 'belden-9451', ['ferrule-gauge']],
  [3, 24, 'belden-9451', ['ferrule-gauge']],
  [2, 12, 'speaker-16-4', []],
  [4, 12, 'speaker-16-4', ['ferrule-gauge']],
  [9, 10, 'line-stereo', []],
])('%i ferrules of %i AWG on %s raise %j', (count, awg, specId, expected) => {
  expect(listRuleIds(specId, buildFerrules(count, awg))).toEqual(expected);
});

test.each([
  ['1/8 in', 'belden-8451', ['tight-tubing']],
  ['3/16 in', 'belden-8451', []],
  ['1/2 in', 'canare-l-4e6s', ['loose-tubing']],
  ['12/4 mm', 'canare-l-4e6s', []],
  ['2 in', 'line-22', []],
  ['Own size', 'belden-8451', []],
])('%s heatshrink on %s raises %j', (hsSize, specId, expected) => {
  expect(listRuleIds(specId, buildEnd('bare', { hsEnabled: true, hsSize }))).toEqual(expected);
});

test('heatshrink that is switched off is not checked', () => {
  expect(listRuleIds('belden-8451', buildEnd('bare', { hsSize: '1/8 in' }))).toEqual([]);
});

test.each([
  [90, 'm', 'cat6', 'rj45', []],
  [91, 'm', 'cat6', 'rj45', ['link']],
  [328, 'ft', 'cat6', 'rj45', ['link']],
  [329, 'ft', 'cat6', 'rj45', ['channel']],
  [25, 'ft', 'hdmi-passive', 'hdmi', []],
  [8, 'm', 'hdmi-passive', 'hdmi', ['reach']],
  [50, 'm', 'hdmi-optical', 'hdmi', []],
  [6, 'm', 'usb-2', 'usb-a', ['reach']],
  [255, 'ft', 'belden-1694a', 'bnc-75', []],
  [256, 'ft', 'belden-1694a', 'bnc-75', ['reach']],
  [16, 'm', 'control-22-4', 'de-9', ['rs-232']],
  [20, 'ft', 'canare-gs-6', 'jack-6.35-ts', []],
  [7, 'm', 'line-22', 'rca', ['unbalanced']],
  [30, 'm', 'rg-59', 'rca', []],
])('%d %s of %s with %s ends raises %j', (length, unit, specId, connectorId, expected) => {
  const lengthEach = toMicrometres(length, unit);
  expect(listRuleIds(specId, connectorId, connectorId, { lengthEach })).toEqual(expected);
});

test('a blank draft raises nothing', () => {
  expect(listRuleIds(null, BLANK_END, BLANK_END, { lengthEach: null })).toEqual([]);
});

test('a warning is worded for paper', () => {
  const warnings = checkCable(buildLead('belden-1694a', 'bnc-75', 'bnc-50'), catalog);
  expect(warnings.map(describeWarning)).toEqual(['Check: 50 Ω on 75 Ω cable']);
});

test.each([
  ['bnc-75', ['endB']],
  ['bnc-50', ['endA', 'endB']],
])('with %s at end A, one warning names %j', (endA, endKeys) => {
  expect(checkCable(buildLead('belden-1694a', endA, 'bnc-50'), catalog)).toMatchObject([
    { endKeys },
  ]);
});

test('an acceptance lapses when the same rule finds a different fault', () => {
  const [{ key }] = checkCable(buildLead('belden-9451', buildFerrules(4, 22)), catalog);
  const editedLead = buildLead('belden-9451', buildFerrules(8, 22), 'bare', {
    acceptedWarnings: [key],
  });
  expect(checkCable(editedLead, catalog)).toMatchObject([{ isAccepted: false }]);
});

test('suggested ferrules raise nothing on any cable', () => {
  for (const spec of catalog.cableSpecs.all.filter(suggestFerrules)) {
    const { count, awg } = suggestFerrules(spec);
    expect([spec.id, listRuleIds(spec.id, buildFerrules(count, awg))]).toEqual([spec.id, []]);
  }
});

test('no mains connector is dangerous with its mate', () => {
  for (const connector of catalog.connectors.all.filter(({ isMains }) => isMains)) {
    for (const gender of connector.genders) {
      const mate = findMate(connector, gender, catalog);
      const ends = [
        buildEnd(connector.id, { gender }),
        buildEnd(mate.connector.id, { gender: mate.gender }),
      ];
      expect([connector.id, listRuleIds('sjt-14-3', ...ends)]).toEqual([connector.id, []]);
    }
  }
});
