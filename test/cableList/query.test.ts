import { EMPTY_FILTER, filterCables, listFacetOptions } from '@/lib/cableList/filterCables';
import { createCableSearch } from '@/lib/cableList/searchCables';
import { sortCables } from '@/lib/cableList/sortCables';
import { findRoomByName } from '@/lib/rooms/rooms';
import { buildCable, catalog, loadSampleJob } from '../totals/fixtures';

const { data, cables } = loadSampleJob('church');
const toLabels = (rows) => rows.map((cable) => cable.label);

describe('sorting', () => {
  it('puts A2 before A10', () => {
    const rows = ['A10', 'B1', 'a2'].map((label) => buildCable({ label }));
    expect(toLabels(sortCables(rows, 'label', catalog))).toEqual(['a2', 'A10', 'B1']);
  });

  it('puts the longest first, and keeps the own order among equals', () => {
    const labels = toLabels(sortCables(cables, 'length', catalog));
    expect(labels.slice(0, 3)).toEqual(['CAM-03', 'POE-03', 'CAM-02']);
  });

  it('brings the rows of one cable together', () => {
    const labels = toLabels(sortCables(cables, 'cable', catalog));
    expect(labels.slice(3, 8)).toEqual(['NET-07', 'POE-01', 'POE-02', 'POE-03', 'PAT-01']);
  });
});

describe('searching', () => {
  const searchCables = createCableSearch(catalog, data.rooms);

  it.each([
    ['the label of one piece', 'mic-12', ['MIC-09']],
    ['a cable', 'rg-8x', ['ANT-01']],
    ['a connector', 'speakon', ['SPK-01', 'SPK-03', 'SPK-05']],
    ['a room', 'lobby', ['LOB-01', 'LOB-02']],
    ['words from two fields', 'cat6 mix', ['NET-07']],
  ])('finds rows by %s', (_description, query, expectedLabels) => {
    expect(toLabels(searchCables(cables, query))).toEqual(expectedLabels);
  });

  it('ignores accents', () => {
    const rows = [buildCable({ note: 'Via la régie' }), buildCable()];
    expect(searchCables(rows, 'REGIE')).toEqual([rows[0]]);
  });
});

describe('filtering', () => {
  const warningsByCableId = new Map([[cables[3].id, [{ badge: 'Impedance' }]]]);
  const context = { catalog, rooms: data.rooms, warningsByCableId };
  const stageLeftId = findRoomByName(data.rooms, 'Stage left').id;

  it.each([
    ['either of two cable types', { cableType: ['rf-coax', 'microphone'] }, ['ANT-01', 'XLR-01']],
    ['a room at either end', { room: [stageLeftId] }, ['MIC-01', 'RET-01', 'NET-01']],
    ['progress', { progress: ['inProgress'] }, ['MIC-09', 'MIC-17', 'DSP-01']],
    ['warning', { flag: ['warning'] }, ['RET-01']],
    ['two facets at once', { room: [stageLeftId], progress: ['notStarted'] }, ['NET-01']],
  ])('filters by %s', (_description, filter, expectedLabels) => {
    const matches = filterCables(cables, { ...EMPTY_FILTER, ...filter }, context);
    expect(toLabels(matches)).toEqual(expectedLabels);
  });

  it('offers only the options that match a cable', () => {
    const facets = listFacetOptions(cables.slice(0, 1), EMPTY_FILTER, context);
    expect(facets.map(({ title, options }) => [title, options.map(({ name }) => name)])).toEqual([
      ['Cable type', ['Line']],
      ['Progress', ['Tested']],
      ['Room', ['Stage left', 'Rack']],
    ]);
  });
});
