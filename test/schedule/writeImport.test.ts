import { joinCableRows } from '@/lib/cables/cableRows';
import { revertChanges } from '@/lib/db/revertChanges';
import { loadProjectTables } from '@/lib/db/snapshots';
import { formatSchedule } from '@/lib/schedule/formatSchedule';
import { matchExistingLabels, writeImport } from '@/lib/schedule/writeImport';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { buildCable, catalog, convertFeet, loadSampleJob } from '../totals/fixtures';
import { HEADER, planText, readFixture } from './fixtures';

const NO_ROWS = { cableRuns: [], cableEnds: [], rooms: [] };

async function openProject(data = createTestJob().data) {
  const { repository } = await openMemoryRepository(data);
  const projectId = data.project.id;
  return {
    repository,
    loadRows: () => loadProjectTables(repository, projectId, Object.keys(NO_ROWS)),
    importCables: (cables, updates) =>
      repository.write((transaction) => writeImport(transaction, projectId, cables, { updates })),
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

test('rows keep their order across batches', async () => {
  const { importCables, loadRows } = await openProject();
  const labels = Array.from({ length: 600 }, (_, index) => `A${index}`);
  const rows = labels.map((label) => `${label},Cat6,1,5,RJ45,RJ45`);
  await importCables((await planText([HEADER, ...rows].join('\n'))).cables);
  expect((await loadRows()).cableRuns.map(({ label }) => label)).toEqual(labels);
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

test('updating from an edited file changes only what was edited', async () => {
  const { importCables, loadRows } = await openProject(loadSampleJob('church').data);
  const storedRows = await loadRows();
  const storedCables = joinCableRows(storedRows);
  const text = await formatSchedule(storedCables, { catalog, rooms: storedRows.rooms, unit: 'ft' });
  const { cables, layout } = await planText(text.replace(',8,60,', ',8,65,'));
  await importCables(cables, { labelMatches: matchExistingLabels(cables, storedCables), layout });
  expect(joinCableRows(await loadRows())).toEqual([
    { ...storedCables[0], lengthEach: convertFeet(65), changedAfterCutting: true },
    ...storedCables.slice(1),
  ]);
});

test('updating keeps whatever the schedule has no column for', async () => {
  const { importCables, loadRows } = await openProject(loadSampleJob('church').data);
  const [stored] = joinCableRows(await loadRows());
  const { cables, layout } = await planText(
    'Label,Cable,Feet,End A,End B\nMIC-01,9451,60,XLR-F,XLR-M',
  );
  await importCables(cables, { labelMatches: matchExistingLabels(cables, [stored]), layout });
  expect(joinCableRows(await loadRows())[0]).toEqual({
    ...stored,
    endA: { ...stored.endA, connectorId: 'xlr-3' },
    changedAfterCutting: true,
  });
});

test('a repeated label matches each stored cable at most once', async () => {
  const storedCables = [buildCable({ label: 'Spare' }), buildCable({ label: 'spare' })];
  const { cables } = await planText(HEADER + '\nSPARE,Cat6,1,5,RJ45,RJ45'.repeat(3));
  expect([...matchExistingLabels(cables, storedCables)]).toEqual([
    [2, storedCables[0]],
    [3, storedCables[1]],
  ]);
});
