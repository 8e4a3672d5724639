import { listIds } from '@/lib/db/rows';
import { inferGearKind } from '@/lib/fat/deviceKinds';
import { isSelectedByDefault, listProposals } from '@/lib/fat/proposals';
import { applyProposals } from '@/lib/fat/writeFat';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { buildChurch, findByName, listDeviceItems, openProject } from './fatFixture';

const listDefaults = (data) => listProposals(data).filter(isSelectedByDefault);
const buildChurchWithoutFat = () => ({ ...buildChurch(), fatDevices: [], fatItems: [] });

test.each([
  ['DSP-1', 'C13', 'dsp'],
  ['Power amp', 'C13', 'amp'],
  ['AMP2', 'C13', 'amp'],
  ['HDMI switch', 'C13', 'video'],
  ['Core switch', 'C13', 'switch'],
  ['Control processor', 'C13', 'control'],
  ['Touch panel', 'none', 'control'],
  ['2U blank', 'C13', 'passive'],
  ['Amp shelf', 'none', 'passive'],
  ['Lamp', 'C13', 'other'],
])('gear "%s" with plug %s is of kind %s', (name, plug, expectedKind) => {
  expect(inferGearKind({ name, plug, drawA: null })).toBe(expectedKind);
});

test('an amp that is also rack gear is one device', () => {
  const data = buildChurchWithoutFat();
  const amp = findByName(data.amps, 'Amp, lobby');
  amp.name = 'amp,  LOBBY';
  expect(listProposals(data).filter(({ name }) => /lobby/i.test(name))).toMatchObject([
    { kind: 'amp', links: { ampId: amp.id, gearId: findByName(data.gear, 'Amp, lobby').id } },
  ]);
});

test('two rack units with the same name are two devices', () => {
  const data = buildChurch();
  data.gear.push({ ...findByName(data.gear, 'DSP'), id: 'second' });
  expect(listDefaults(data)).toMatchObject([{ device: null, links: { gearId: 'second' } }]);
});

test('a panel is listed but not selected by default', () => {
  const proposal = findByName(listProposals(buildChurchWithoutFat()), 'Patch panel');
  expect(isSelectedByDefault(proposal)).toBe(false);
});

test.each([
  ['DSP', 'Amp, mains', 'DSP'],
  ['Camera 1', 'Video switcher', 'Video switcher'],
  ['Lectern', 'Patch panel', 'System'],
])('a route from %s to %s is checked once, under %s', (source, destination, expectedName) => {
  const data = buildChurchWithoutFat();
  data.routes = [{ ...data.routes[0], source, destination }];
  const owners = listDefaults(data).filter(({ items }) => items.some((item) => item.routeId));
  expect(owners).toMatchObject([{ name: expectedName }]);
});

describe('adding again', () => {
  test('appends only the items of a new channel, and keeps every stored item', async () => {
    const church = buildChurch();
    church.ampChannels.push({ ...church.ampChannels[0], id: 'added', output: '9' });
    const { repository, data, loadData } = await openProject(church);
    await repository.write((transaction) =>
      applyProposals(transaction, data.project.id, listDefaults(data)),
    );
    const savedData = await loadData();
    expect(savedData.fatDevices).toEqual(data.fatDevices);
    expect(savedData.fatItems).toMatchObject([
      ...data.fatItems,
      { ampChannelId: 'added', heading: 'ampOutputs' },
      { ampChannelId: 'added', heading: 'speakerImpedance' },
    ]);
  });

  test.each([
    ['gear', { name: 'Renamed' }],
    ['amps', { name: 'Renamed' }],
    ['switches', { name: 'Renamed' }],
    ['fatDevices', { name: 'Renamed' }],
    ['fatItems', { text: 'Edited', heading: 'paging' }],
    ['routes', { source: 'Edited' }],
    ['ampChannels', { destination: 'Edited', loadOhms: 16 }],
  ])('adds nothing after %s are edited', async (table, patch) => {
    const church = buildChurch();
    church.gear = church.gear.filter(({ name }) => name !== 'Patch panel');
    const { repository, data, loadData } = await openProject(church);
    await repository.write((transaction) =>
      transaction.updateRows(table, listIds(data[table]), patch),
    );
    expect(listDefaults(await loadData())).toEqual([]);
  });

  test('adds nothing to a duplicated project', async () => {
    const { repository, services, data, loadData } = await openProject();
    const { id } = await duplicateProject(repository, services, data.project.id, {
      keepProgress: false,
    });
    expect(listDefaults(await loadData(id))).toEqual([]);
  });

  test('does not restore a deleted starter item', () => {
    const data = buildChurch();
    const [deletedItem] = listDeviceItems(data, 'DSP');
    expect(
      listDefaults({ ...data, fatItems: data.fatItems.filter((item) => item !== deletedItem) }),
    ).toEqual([]);
  });
});
