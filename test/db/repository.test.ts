import { range } from 'es-toolkit';
import { openProjectStore } from '@/lib/db/liveStores';
import { revertChanges } from '@/lib/db/revertChanges';
import { loadProjectData } from '@/lib/db/snapshots';
import { isStorageFullError } from '@/lib/errors';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';

/** A room with one dependent row that cascades and one that is unlinked. */
async function openRoomFixture() {
  const job = createTestJob();
  const roomId = job.getRoomId('Hall');
  job.addRow('sectionNotes', { roomId, section: 'power', text: 'Two outlets' });
  const route = job.addRow('measuredRoutes', {
    name: 'Main run',
    length: 1,
    fromRoomId: roomId,
    toRoomId: null,
    sortOrder: 0,
  });
  const fixture = await openMemoryRepository(job.data);
  const deleteRoom = () =>
    fixture.repository.write((transaction) => transaction.deleteRows('rooms', [roomId]));
  const renameRoom = (name, options?) =>
    fixture.repository.write(
      (transaction) => transaction.updateRows('rooms', [roomId], { name }),
      options,
    );
  return {
    ...fixture,
    data: job.data,
    projectId: job.data.project.id,
    roomId,
    route,
    deleteRoom,
    renameRoom,
  };
}

test('a failed transaction leaves no change', async () => {
  const { repository, data, projectId, roomId } = await openRoomFixture();

  const result = repository.write(async (transaction) => {
    await transaction.deleteRows('rooms', [roomId]);
    throw new Error('Injected failure');
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(await loadProjectData(repository, projectId)).toEqual(data);
});

test('a delete cascades to dependent rows and clears links', async () => {
  const { repository, projectId, deleteRoom } = await openRoomFixture();

  await deleteRoom();

  expect(await loadProjectData(repository, projectId)).toMatchObject({
    sectionNotes: [],
    measuredRoutes: [{ fromRoomId: null }],
  });
});

test('reverting a delete restores dependent rows and links', async () => {
  const { repository, data, projectId, deleteRoom } = await openRoomFixture();
  const changes = await deleteRoom();

  await repository.write((transaction) => revertChanges(transaction, changes));

  expect(await loadProjectData(repository, projectId)).toEqual({
    ...data,
    project: expect.anything(),
  });
});

test('reverting keeps a later edit to another column', async () => {
  const { repository, route, roomId, deleteRoom } = await openRoomFixture();
  const changes = await deleteRoom();
  await repository.write((transaction) =>
    transaction.updateRows('measuredRoutes', [route.id], { name: 'Renamed' }),
  );

  await repository.write((transaction) => revertChanges(transaction, changes));

  expect(await repository.listRows('measuredRoutes')).toMatchObject([
    { name: 'Renamed', fromRoomId: roomId },
  ]);
});

test('reverting an update of one row also replaces a later edit of that column', async () => {
  const { repository, renameRoom } = await openRoomFixture();
  const changes = await renameRoom('Foyer');
  await renameRoom('Lobby');

  await repository.write((transaction) => revertChanges(transaction, changes));

  expect(await repository.listRows('rooms')).toMatchObject([{ name: 'Hall' }]);
});

test('a write to a child row advances the updatedAt of its project', async () => {
  const { repository, data, renameRoom } = await openRoomFixture();

  await renameRoom('Foyer');

  const [project] = await repository.listRows('projects');
  expect(Date.parse(project.updatedAt)).toBeGreaterThan(Date.parse(data.project.updatedAt));
});

test('queued writes with one collapse key commit only the last', async () => {
  const { repository, renameRoom } = await openRoomFixture();
  const committedNames = [];
  repository.subscribe(([change]) => committedNames.push(change.rows[0].name));

  await Promise.all(['F', 'Fo', 'Foy'].map((name) => renameRoom(name, { collapseKey: 'name' })));

  expect(committedNames).toEqual(['Foy']);
});

test('a live store equals the database after a delete and its revert', async () => {
  const { repository, projectId, deleteRoom } = await openRoomFixture();
  const store = await openProjectStore(repository, projectId, new AbortController().signal);

  const changes = await deleteRoom();
  expect(store.getState()).toEqual(await loadProjectData(repository, projectId));

  await repository.write((transaction) => revertChanges(transaction, changes));
  expect(store.getState()).toEqual(await loadProjectData(repository, projectId));
});

test('an insert may exceed the parameter limit of one statement', async () => {
  const { repository, data } = await openRoomFixture();
  const rooms = range(6_000).map((index) => ({ ...data.rooms[0], id: `room-${index}` }));

  await repository.write((transaction) => transaction.insertRows('rooms', rooms));

  expect(await repository.listRows('rooms')).toHaveLength(6_001);
});

test('SQL syntax in a value is stored as text', async () => {
  const { repository, renameRoom } = await openRoomFixture();
  const name = `O'Neill"); DROP TABLE rooms; --`;

  await renameRoom(name);

  expect(await repository.listRows('rooms', { name })).toHaveLength(1);
});

test('a real SQLITE_FULL error is recognized', async () => {
  const { connection, renameRoom } = await openRoomFixture();
  await connection.runScript('PRAGMA max_page_count = 1');

  const error = await renameRoom('x'.repeat(200_000)).catch((writeError) => writeError);

  expect(isStorageFullError(error)).toBe(true);
});
