import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { CATALOG_TABLE_NAMES } from '@/lib/catalog/catalog';
import { listFamilyContents, listFamilySteps } from '@/lib/catalog/families';
import { suggestFerrules } from '@/lib/catalog/gauge';
import { findMate } from '@/lib/catalog/mates';
import {
  cableSpecRules,
  cableTypeRules,
  connectorFamilyRules,
  connectorRules,
} from '@/lib/catalog/recordRules';
import { describeCableFigures, describeCableSpec, describeConnector } from '@/lib/catalog/wording';
import { listIds } from '@/lib/db/rows';
import { catalog } from '../totals/fixtures';

const { cableSpecs, connectors } = BUILT_IN_CATALOG;
const RULES_BY_TABLE = {
  cableTypes: cableTypeRules,
  cableSpecs: cableSpecRules,
  connectorFamilies: connectorFamilyRules,
  connectors: connectorRules,
};

describe('built-in entries', () => {
  test('include at least 100 cables and 100 connectors', () => {
    expect(Math.min(cableSpecs.length, connectors.length)).toBeGreaterThanOrEqual(100);
  });

  test.each(CATALOG_TABLE_NAMES)('%s have unique ids', (table) => {
    expect(new Set(listIds(BUILT_IN_CATALOG[table])).size).toBe(BUILT_IN_CATALOG[table].length);
  });

  test.each(CATALOG_TABLE_NAMES)('%s satisfy their record rules', (table) => {
    const invalidRows = BUILT_IN_CATALOG[table].filter(
      (row) => !RULES_BY_TABLE[table].safeParse(row).success,
    );
    expect(invalidRows).toEqual([]);
  });

  test.each(listIds(BUILT_IN_CATALOG.cableTypes))('%s lists its generic cables first', (typeId) => {
    const specs = cableSpecs.filter((spec) => spec.cableTypeId === typeId);
    expect(specs.map((spec) => (spec.isGeneric ? 'g' : 'p')).join('')).toMatch(/^g+p*$/);
  });

  test('no generic cable has an outer diameter', () => {
    expect(cableSpecs.filter((spec) => spec.isGeneric && spec.outerDiameter !== null)).toEqual([]);
  });

  test.each([5, 7, 13, 14, 15, 19, 20])('IEC C%i has only the gender of its number', (number) => {
    expect(catalog.connectors.getById(`iec-c${number}`).genders).toEqual([number % 2 ? 'f' : 'm']);
  });
});

describe('drill-down', () => {
  test('reaches XLR 3 through one family step', () => {
    const { familyId } = catalog.connectors.getById('xlr-3');
    expect(listIds(listFamilySteps(familyId, catalog))).toEqual(['xlr']);
  });

  test('has a further step only under Euroblock', () => {
    const roots = listFamilyContents(null, catalog).steps;
    const rootsWithSteps = roots.filter(
      ({ id }) => listFamilyContents(id, catalog).steps.length > 0,
    );
    expect(listIds(rootsWithSteps)).toEqual(['euroblock']);
  });
});

describe('wording', () => {
  test.each([
    ['xlr-3', 'm', 'XLR 3 male'],
    ['xlr-3-panel', 'f', 'XLR 3 female panel'],
    ['euroblock-3.81-3', 'f', 'Euroblock 3.81, 3-pole'],
    ['euroblock-3.81-3', 'm', 'Euroblock 3.81, 3-pole in-line male'],
    ['speakon-nl4', 'none', 'speakON NL4'],
    ['rj45-keystone', 'f', 'RJ45 keystone'],
    ['ethercon-panel', 'f', 'etherCON panel'],
    ['bnc-75', 'm', 'BNC 75 Ω male'],
    ['iec-c13', 'f', 'IEC C13'],
    ['mpo-12', 'f', 'MPO 12 unpinned'],
  ])('describes %s (%s) as "%s"', (id, gender, expected) => {
    expect(describeConnector(catalog.connectors.getById(id), gender)).toBe(expected);
  });

  test.each([
    ['canare-l-4e6s', 'Microphone · Canare L-4E6S'],
    ['speaker-12-2-plenum', 'Speaker · 12/2 plenum'],
  ])('describes %s as "%s"', (id, expected) => {
    expect(describeCableSpec(catalog.cableSpecs.getById(id), catalog)).toBe(expected);
  });

  test('leaves unknown figures out', () => {
    expect(describeCableFigures(catalog.cableSpecs.getById('belden-9451p'))).toBe(
      '2 cores + shield · 22 AWG · Plenum',
    );
  });
});

describe('findMate', () => {
  test.each([
    ['xlr-3', 'm', 'XLR 3 female'],
    ['xlr-3-panel', 'f', 'XLR 3 male'],
    ['iec-c13', 'f', 'IEC C14'],
    ['iec-c20', 'm', 'IEC C19'],
    ['powercon-blue', 'none', 'powerCON grey (out)'],
    ['speakon-nl4', 'none', 'speakON NL4'],
    ['speakon-nl4-panel', 'none', 'speakON NL4'],
    ['rj45', 'm', 'RJ45 plug'],
    ['rj45-keystone', 'f', 'RJ45 plug'],
    ['usb-a', 'm', 'USB-A female'],
    ['usb-b', 'm', 'USB-A male'],
  ])('mates %s (%s) with %s', (id, gender, expected) => {
    const mate = findMate(catalog.connectors.getById(id), gender, catalog);
    expect(describeConnector(mate.connector, mate.gender)).toBe(expected);
  });

  test('returns only genders that exist', () => {
    const mates = connectors.flatMap((connector) =>
      connector.genders.map((gender) => findMate(connector, gender, catalog)),
    );
    expect(mates.filter(({ connector, gender }) => !connector.genders.includes(gender))).toEqual(
      [],
    );
  });
});

test.each([
  ['belden-9451', { awg: 22, count: 3 }],
  ['canare-l-4e6s', { awg: 20, count: 3 }],
  ['canare-l-2t2s', { awg: 22, count: 3 }],
  ['speaker-2x2.5', { awg: 14, count: 2 }],
  ['cat6', null],
])('suggestFerrules for %s returns %j', (id, expected) => {
  expect(suggestFerrules(catalog.cableSpecs.getById(id))).toEqual(expected);
});
