import { matchCableName, matchConnectorName } from '@/lib/catalog/matchNames';
import { isFerruleQuery, searchCableSpecs, searchConnectors } from '@/lib/catalog/search';
import { describeCableSpec, describeConnector } from '@/lib/catalog/wording';
import { listIds } from '@/lib/db/rows';
import { catalog } from '../totals/fixtures';

const listMatches = (text) =>
  matchConnectorName(text, catalog).map(({ connector, gender }) => [connector.id, gender]);

describe('searchConnectors', () => {
  test.each([
    ['DB9', 'de-9'],
    ['xlr3', 'xlr-3'],
    ['xlr 5 female panel', 'xlr-5-panel'],
    ['1/4', 'jack-6.35-ts'],
    ['¼” trs', 'jack-6.35-trs'],
    ['trs 1/4 in', 'jack-6.35-trs'],
    ['3,5 mm stereo', 'jack-3.5-trs'],
    ['Phoenix', 'euroblock-3.5-2'],
    ['phoenix 3.81 3', 'euroblock-3.81-3'],
    ['captive screw', 'euroblock-3.5-2'],
    ['phono', 'rca'],
    ['Cinch', 'rca'],
    ['Cannon', 'xlr-3'],
    ['bantam', 'jack-bantam'],
    ['kettle', 'iec-c13'],
    ['NL4', 'speakon-nl4'],
    ['speak on', 'speakon-nl2'],
    ['RJ-45', 'rj45'],
    ['bnc 50 ohm', 'bnc-50'],
  ])('ranks the best match for "%s" first', (query, expectedId) => {
    expect(searchConnectors(query, catalog)[0]?.id).toBe(expectedId);
  });

  test.each(['zzz', '?', 'C13 male'])('finds nothing for "%s"', (query) => {
    expect(searchConnectors(query, catalog)).toEqual([]);
  });

  test('"bootlace" is a query for ferrules', () => {
    expect(isFerruleQuery('Bootlace')).toBe(true);
  });
});

test.each([
  ['9451', 'belden-9451'],
  ['l4e6s', 'canare-l-4e6s'],
  ['CAT 6', 'cat6'],
  ['rg8x', 'rg-8x'],
  ['plenum 12/2', 'speaker-12-2-plenum'],
  ['2x2,5', 'speaker-2x2.5'],
  ['mic', 'microphone-24'],
])('searchCableSpecs ranks the best match for "%s" first', (query, expectedId) => {
  expect(searchCableSpecs(query, catalog)[0]?.id).toBe(expectedId);
});

describe('matchConnectorName', () => {
  test.each([
    ['XLR-F', 'xlr-3', 'f'],
    ['XLRM', 'xlr-3', 'm'],
    ['xlr3 f', 'xlr-3', 'f'],
    ['RJ-45', 'rj45', 'm'],
    ['5-15P', 'nema-5-15', 'm'],
  ])('reads "%s" as %s (%s)', (text, id, gender) => {
    expect(listMatches(text)).toEqual([[id, gender]]);
  });

  test.each(['1/4" TRS', '6.3 balanced'])('does not guess the gender of "%s"', (text) => {
    expect(listMatches(text)).toEqual([['jack-6.35-trs', null]]);
  });

  test('returns every candidate for an ambiguous name', () => {
    expect(listMatches('BNC').map(([id]) => id)).toEqual(['bnc-75', 'bnc-50']);
  });

  test('reads back the description of every connector and gender', () => {
    for (const connector of catalog.connectors.all) {
      for (const gender of connector.genders) {
        expect(listMatches(describeConnector(connector, gender))).toEqual([[connector.id, gender]]);
      }
    }
  });
});

describe('matchCableName', () => {
  test.each([
    ['CAT 6', 'cat6'],
    ['Cat6 patch', 'cat6-patch'],
    ['Speaker 16/2 plenum', 'speaker-16-2-plenum'],
    ['Belden 1694A', 'belden-1694a'],
  ])('reads "%s" as %s', (text, expectedId) => {
    expect(listIds(matchCableName(text, catalog))).toEqual([expectedId]);
  });

  test('reads back the description of every cable', () => {
    for (const spec of catalog.cableSpecs.all) {
      expect(listIds(matchCableName(describeCableSpec(spec, catalog), catalog))).toEqual([spec.id]);
    }
  });
});
