import { joinCableRows } from '@/lib/cables/cableRows';
import { revertChanges } from '@/lib/db/revertChanges';
import { loadProjectTables } from '@/lib/db/snapshots';
import { formatSchedule } from '@/lib/schedule/formatSchedule';
import { matchExistingLabels, writeImport } from '@/lib/schedule/writeImport';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { buildCable, catalog, fromFeet, loadSampleJob } from '../totals/fixtures';
import { HEADER, planText, readFixture } from './fixtures';

const NO_ROWS = { cableRuns: [], cableEnds: [], rooms: [] };

async function openProject(data = createTestJob().data) {
  const { repository } = await openMemoryRepository(data);
  const projectId = data.project.id;
  return {
    repository,
    loadRows: () => loadProjectTables(repository, projectId, Object.keys(NO_ROWS)),
    importCables: (cables, replacedCables) =>
      repository.write((transaction) =>
        writeImport(transaction, projectId, cables, replacedCables),
      ),
  };
}

const planChurch = async () => (await planText(await readFixture('church.csv'))).cables;

test('a place is created once, however it is spelled', async () => {
  const { importCables, loadRows } = await openProject();
  const { cables } = await planText(`${HEADER},From,To\nA1,Cat6,1,5,RJ45,RJ45,Bühne,BUHNE`);
  await importCables(cables);
  const { rooms, cableRuns } = await loadRows();
  expect(rooms).toMatchObject([{ name: 'Bühne', surveyed: false }]);
  expect(cableRuns).toMatchObject([{ fromRoomId: rooms[0].id, toRoomId: rooms[0].id }]);
});

test('Undo removes the cables and their new places', async () => {
  const { repository, importCables, loadRows } = await openProject();
  const changes = await importCables(await planChurch());
  expect((await loadRows()).cableRuns).toHaveLength(25);
  await repository.write((transaction) => revertChanges(transaction, changes));
  expect(await loadRows()).toEqual(NO_ROWS);
});

test('a failure at the last row leaves nothing behind', async () => {
  const { importCables, loadRows } = await openProject();
  const cables = await planChurch();
  cables.at(-1).design.cableSpecId = 'deleted';
  await expect(importCables(cables)).rejects.toThrow();
  expect(await loadRows()).toEqual(NO_ROWS);
});

test('replacing from an edited file changes only what was edited', async () => {
  const { importCables, loadRows } = await openProject(loadSampleJob('church').data);
  const storedRows = await loadRows();
  const storedCables = joinCableRows(storedRows);
  const text = await formatSchedule(storedCables, { catalog, rooms: storedRows.rooms, unit: 'ft' });
  const { cables } = await planText(text.replace(',8,60,', ',8,65,'));
  await importCables(cables, matchExistingLabels(cables, storedCables));
  expect(joinCableRows(await loadRows())).toEqual([
    { ...storedCables[0], lengthEach: fromFeet(65), changedAfterCutting: true },
    ...storedCables.slice(1),
  ]);
});

test('a repeated label replaces each stored cable at most once', async () => {
  const storedCables = [buildCable({ label: 'Spare' }), buildCable({ label: 'spare' })];
  const { cables } = await planText(HEADER + '\nSPARE,Cat6,1,5,RJ45,RJ45'.repeat(3));
  expect([...matchExistingLabels(cables, storedCables)]).toEqual([
    [2, storedCables[0]],
    [3, storedCables[1]],
  ]);
});
