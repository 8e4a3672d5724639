import { pick } from 'es-toolkit';
import { NO_BENCH_PROGRESS } from '@/lib/cables/cable';
import { NO_RESULT } from '@/lib/fat/fat';
import { fatItemRules } from '@/lib/fat/recordRules';
import {
  duplicateDevice,
  duplicateItem,
  passUntestedItems,
  toggleResult,
} from '@/lib/fat/writeFat';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { findByName, listDeviceItems, openProject } from './fatFixture';

const listResults = (items) => items.map((item) => pick(item, Object.keys(NO_RESULT)));
const listBenchCounts = (runs) => runs.map((run) => pick(run, Object.keys(NO_BENCH_PROGRESS)));

test('a result is stored with its time, and changes no other item', async () => {
  const { repository, data, loadData } = await openProject();
  const item = data.fatItems.find(({ result }) => result === 'untested');
  await repository.write((transaction) => toggleResult(transaction, item.id, 'na'));
  const expectedItem = { ...item, result: 'na', testedAt: expect.stringMatching(/^\d{4}-.*Z$/) };
  expect((await loadData()).fatItems).toEqual(
    data.fatItems.map((row) => (row === item ? expectedItem : row)),
  );
});

test('repeating a result returns the item to untested, and keeps its note', async () => {
  const { repository, data, loadData } = await openProject();
  const item = data.fatItems.find(({ result }) => result === 'fail');
  await repository.write((transaction) => toggleResult(transaction, item.id, 'fail'));
  expect((await loadData()).fatItems).toContainEqual({
    ...item,
    result: 'untested',
    testedAt: null,
  });
});

test('passUntestedItems changes only the untested items of one heading of one device', async () => {
  const { repository, data, loadData } = await openProject();
  const { id } = findByName(data.fatDevices, 'Amp, lobby');
  const [failedItem, ...untestedItems] = listDeviceItems(data, 'Amp, lobby').filter(
    ({ heading }) => heading === 'speakerImpedance',
  );
  await repository.write((transaction) => toggleResult(transaction, failedItem.id, 'fail'));
  await repository.write((transaction) => passUntestedItems(transaction, id, 'speakerImpedance'));
  const changedItems = (await loadData()).fatItems.filter(
    (item, index) => item.result !== data.fatItems[index].result,
  );
  expect(changedItems).toMatchObject([
    { id: failedItem.id, result: 'fail' },
    ...untestedItems.map((item) => ({ id: item.id, result: 'pass' })),
  ]);
});

test('a copied device has the same items without results', async () => {
  const { repository, data, loadData } = await openProject();
  await repository.write((transaction) =>
    duplicateDevice(transaction, findByName(data.fatDevices, 'DSP')),
  );
  const savedData = await loadData();
  const sourceItems = listDeviceItems(data, 'DSP');
  expect(listDeviceItems(savedData, 'DSP')).toEqual(sourceItems);
  expect(listDeviceItems(savedData, 'DSP (copy)')).toMatchObject(
    sourceItems.map(({ text, programBlock }) => ({ text, programBlock, ...NO_RESULT })),
  );
});

test('a copied item is appended without a result', async () => {
  const { repository, data, loadData } = await openProject();
  const [item] = data.fatItems;
  await repository.write((transaction) => duplicateItem(transaction, item));
  expect((await loadData()).fatItems).toMatchObject([
    ...data.fatItems,
    { text: item.text, ...NO_RESULT },
  ]);
});

test('fatItemRules rejects a testedAt that is not an ISO time', () => {
  const item = {
    heading: 'paging',
    programBlock: null,
    text: 'Chime',
    result: 'pass',
    testedAt: 'Monday',
  };
  expect(fatItemRules.safeParse(item).error.issues).toMatchObject([{ path: ['testedAt'] }]);
});

describe('duplicateProject', () => {
  async function duplicateChurch(keepProgress) {
    const { repository, services, data, loadData } = await openProject();
    const { id } = await duplicateProject(repository, services, data.project.id, { keepProgress });
    return { source: data, copy: await loadData(id) };
  }

  test('clears test results and bench progress', async () => {
    const { source, copy } = await duplicateChurch(false);
    expect(listResults(copy.fatItems)).toEqual(source.fatItems.map(() => NO_RESULT));
    expect(listBenchCounts(copy.cableRuns)).toEqual(source.cableRuns.map(() => NO_BENCH_PROGRESS));
  });

  test('keeps them with keepProgress', async () => {
    const { source, copy } = await duplicateChurch(true);
    expect(copy.cableRuns.some((run) => run.testedCount > 0)).toBe(true);
    expect(listResults(copy.fatItems)).toEqual(listResults(source.fatItems));
    expect(listBenchCounts(copy.cableRuns)).toEqual(listBenchCounts(source.cableRuns));
  });
});
