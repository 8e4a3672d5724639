import {
  appendChildRows,
  duplicateChildRow,
  moveChildRow,
  saveChildRow,
} from '@/lib/projects/childRows';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';

async function openProjectWithAmps() {
  const job = createTestJob();
  const amps = ['A', 'B', 'C'].map((name, index) =>
    job.addRow('amps', { name, sortOrder: index * 2 }),
  );
  const { repository } = await openMemoryRepository(job.data);
  const listNames = async () => (await repository.listRows('amps')).map((amp) => amp.name);
  return { repository, projectId: job.data.project.id, amps, listNames };
}

test('a new row is appended', async () => {
  const { repository, projectId, listNames } = await openProjectWithAmps();
  await repository.write((transaction) =>
    saveChildRow(transaction, 'amps', { projectId }, { name: 'D' }),
  );
  expect(await listNames()).toEqual(['A', 'B', 'C', 'D']);
});

test('several new rows are appended in order', async () => {
  const { repository, projectId, listNames } = await openProjectWithAmps();
  await repository.write((transaction) =>
    appendChildRows(transaction, 'amps', projectId, [{ name: 'D' }, { name: 'E' }]),
  );
  expect(await listNames()).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('an edited row keeps its position', async () => {
  const { repository, amps, listNames } = await openProjectWithAmps();
  await repository.write((transaction) =>
    saveChildRow(transaction, 'amps', amps[1], { name: 'Z' }),
  );
  expect(await listNames()).toEqual(['A', 'Z', 'C']);
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 0, ['C', 'A', 'B']],
  [1, 1, ['A', 'B', 'C']],
])('moving index %i to index %i gives %j', async (fromIndex, toIndex, expectedNames) => {
  const { repository, amps, listNames } = await openProjectWithAmps();
  await repository.write((transaction) =>
    moveChildRow(transaction, 'amps', amps[fromIndex], amps[toIndex].id),
  );
  expect(await listNames()).toEqual(expectedNames);
});

test('a copy follows its source', async () => {
  const { repository, amps, listNames } = await openProjectWithAmps();
  await repository.write((transaction) =>
    duplicateChildRow(transaction, 'amps', amps[0], { name: 'A2' }),
  );
  expect(await listNames()).toEqual(['A', 'A2', 'B', 'C']);
});

test('a copy gets its own dependent rows', async () => {
  const { repository, projectId, amps } = await openProjectWithAmps();
  const channel = { ampId: amps[0].id, output: 'Main left', mode: 'lo-Z' };
  let copyId;
  await repository.write(async (transaction) => {
    await appendChildRows(transaction, 'ampChannels', projectId, [channel]);
    copyId = await duplicateChildRow(transaction, 'amps', amps[0]);
  });
  expect(await repository.listRows('ampChannels')).toMatchObject([
    channel,
    { ...channel, ampId: copyId },
  ]);
});
