import { omit } from 'es-toolkit';
import { assert, asyncProperty } from 'fast-check';
import { SAMPLE_LIBRARY } from '@/dev/samples/everyTable';
import { deleteProject } from '@/lib/projects/deleteProject';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { arbitraryContents, openDeviceWith } from './arbitraryDevice';
import { createBackup, dumpDevice, loadWithoutIds, openDevice, restoreBytes } from './fixtures';

const assertForAnyProject = (checkDevice) =>
  assert(
    asyncProperty(arbitraryContents, async (contents) => {
      await checkDevice(await openDeviceWith(contents));
    }),
    { numRuns: 25, endOnFailure: true },
  );

test('any project, backed up and restored, is equal but for ids', () =>
  assertForAnyProject(async (source) => {
    const target = await openDevice();
    await restoreBytes(target, await createBackup(source));
    expect(await loadWithoutIds(target)).toEqual(await loadWithoutIds(source));
  }));

test('any project, duplicated, is equal but for ids, name and dates', () =>
  assertForAnyProject(async (device) => {
    const { repository, services, projectId } = device;
    await duplicateProject(repository, services, projectId, { keepProgress: true });
    const [original, copy] = (await loadWithoutIds(device)).projects.map((data) => ({
      ...data,
      project: omit(data.project, ['name', 'createdAt', 'updatedAt']),
    }));
    expect(copy).toEqual(original);
  }));

test('any project, deleted, leaves no row and no file', async () => {
  const expectedDump = await dumpDevice(await openDevice([], SAMPLE_LIBRARY));
  await assertForAnyProject(async (device) => {
    const { repository, files, projectId } = device;
    const draft = { id: 'draft', projectId, values: {} };
    await repository.write((transaction) => transaction.insertRows('drafts', [draft]));
    await deleteProject(repository, files, projectId);
    expect(await dumpDevice(device)).toEqual(expectedDump);
  });
});
