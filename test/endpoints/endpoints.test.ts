import fc from 'fast-check';
import { endpointSamples } from '@/dev/samples/sections/endpointSamples';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';
import { loadProjectData } from '@/lib/db/snapshots';
import { copyEndpointToRooms } from '@/lib/endpoints/copyEndpoint';
import {
  endpointFormSchema,
  saveEndpoint,
  toEndpointFormValues,
} from '@/lib/endpoints/endpointForm';
import { groupEndpoints, searchEndpointGroups } from '@/lib/endpoints/endpoints';
import { layOutPlate } from '@/lib/endpoints/plateLayout';
import { getFormErrors } from '../support/formErrors';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';

const catalog = createCatalog(BUILT_IN_CATALOG);
const XLR_INPUT = { connectorId: 'xlr-3-panel', gender: 'f', count: 2 };
const XLR_OUTPUT = { connectorId: 'xlr-3-panel', gender: 'm', count: 1 };
const BLANK_PLATE = { kind: 'plate', roomId: null, location: null, connectors: null };

function createEndpointJob() {
  const job = createTestJob();
  const [hallId, lobbyId] = ['Hall', 'Lobby', 'Store'].map(job.getRoomId);
  const endpoints = [
    { name: 'Spare plate' },
    { name: 'Display', kind: 'device', roomId: lobbyId },
    { name: '<Stage>', roomId: hallId, location: 'Floor box', connectors: 'Mains socket' },
  ].map((values, sortOrder) => job.addRow('endpoints', { ...BLANK_PLATE, sortOrder, ...values }));
  job.addRow('endpointConnectors', { ...XLR_INPUT, endpointId: endpoints[2].id, sortOrder: 0 });
  return job.data;
}

const listGroupNames = (groups) =>
  groups.map(({ roomName, members }) => [
    roomName,
    ...members.map(({ endpoint }) => endpoint.name),
  ]);

test('groups follow the order of the rooms, and endpoints without a room come last', () => {
  expect(listGroupNames(groupEndpoints(createEndpointJob()))).toEqual([
    ['Hall', '<Stage>'],
    ['Lobby', 'Display'],
    ['No room', 'Spare plate'],
  ]);
});

test('search matches connector names', () => {
  const groups = searchEndpointGroups(groupEndpoints(createEndpointJob()), 'xlr female', catalog);
  expect(listGroupNames(groups)).toEqual([['Hall', '<Stage>']]);
});

test('a plate has one face per connector, drawn in its gender', () => {
  const [first, second, third] = layOutPlate('plate', [XLR_INPUT, XLR_OUTPUT], catalog).faces;
  expect(second.drawing).toBe(first.drawing);
  expect(third.drawing.inkPaths).not.toEqual(first.drawing.inkPaths);
});

test('every face has its own position inside the plate', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 96 }), (count) => {
      const { faces, width, height } = layOutPlate('plate', [{ ...XLR_INPUT, count }], catalog);
      const insideFaces = faces.filter(
        ({ x, y, drawing }) => x + drawing.width < width && y + drawing.height < height,
      );
      expect(new Set(insideFaces.map(({ x, y }) => `${x} ${y}`)).size).toBe(count);
    }),
  );
});

test.each(['0', '49', '1.5'])('a connector count of %s is rejected', (count) => {
  const values = toEndpointFormValues({ name: 'Stage' }, [{ ...XLR_INPUT, count }]);
  expect(getFormErrors(endpointFormSchema, values)).toEqual({
    'pickedConnectors.0.count': 'Use a whole number from 1 to 48.',
  });
});

test('saving an endpoint replaces its connectors', async () => {
  const data = createEndpointJob();
  const { repository } = await openMemoryRepository(data);
  const values = { ...BLANK_PLATE, name: 'Stage', pickedConnectors: [XLR_OUTPUT] };
  await repository.write((transaction) => saveEndpoint(transaction, data.endpoints[2], values));
  expect(await repository.listRows('endpointConnectors')).toMatchObject([
    { ...XLR_OUTPUT, endpointId: data.endpoints[2].id },
  ]);
});

describe('copying an endpoint to other rooms', () => {
  async function copyHallEndpoint(name) {
    const data = createEndpointJob();
    const { repository } = await openMemoryRepository(data);
    await repository.write((transaction) =>
      copyEndpointToRooms(transaction, { ...data.endpoints[2], name }, data.rooms.slice(1)),
    );
    return groupEndpoints(await loadProjectData(repository, data.project.id)).slice(1, 3);
  }

  test('copies its location and connectors', async () => {
    const [, store] = await copyHallEndpoint('Plate');
    expect(store.members).toMatchObject([
      { endpoint: { location: 'Floor box' }, pickedConnectors: [XLR_INPUT] },
    ]);
  });

  test('skips a room that has an endpoint of that name', async () => {
    expect(listGroupNames(await copyHallEndpoint('display'))).toEqual([
      ['Lobby', 'Display'],
      ['Store', 'display'],
    ]);
  });

  test.each([
    ['Hall plate', 'Store plate'],
    ['Hallway plate', 'Hallway plate'],
  ])('names a copy of "%s" "%s"', async (name, expectedName) => {
    expect(listGroupNames(await copyHallEndpoint(name))[1]).toEqual(['Store', expectedName]);
  });
});

test('the report prints each endpoint under its room', () => {
  expect(renderSectionText('endpoints', createEndpointJob())).toContain(
    'Hall 1 endpoint <Stage> Plate Floor box 2 × XLR 3 female panel Mains socket Lobby',
  );
});

test.each(['church', 'meetingRooms'])(
  'the %s samples use genders that their connectors have',
  (jobName) => {
    const job = createTestJob();
    endpointSamples[jobName](job);
    expect.hasAssertions();
    for (const { connectorId, gender } of job.data.endpointConnectors) {
      expect(catalog.connectors.getById(connectorId).genders).toContain(gender);
    }
  },
);
