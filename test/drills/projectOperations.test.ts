import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { withStorageFault } from '@/dev/standIns/storageFault';
import { describeSaveError } from '@/lib/errors';
import { openRepository } from '@/lib/openRepository';
import { deleteProject } from '@/lib/projects/deleteProject';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { writeImport } from '@/lib/schedule/writeImport';
import {
  createBackup,
  dumpDevice,
  editEntry,
  loadWithoutIds,
  openDevice,
  openFilledDevice,
  restoreBytes,
} from '../backup/fixtures';
import { planText, readFixture } from '../schedule/fixtures';
import { injectFault, launchCopy, restartApp } from './faultyDevice';

const STORAGE_FULL_MESSAGE = 'Storage is full. Free some space, then try again.';

const job = buildEveryTableJob(randomUUID);
const projectId = job.project.id;
let initialDevice, backupBytes, importedCables;

beforeAll(async () => {
  initialDevice = await openFilledDevice(job);
  // With a differing cable type, the restore writes library rows too.
  backupBytes = editEntry(await createBackup(initialDevice), 'library.json', ({ rows }) => {
    rows.cableTypes[0].name = 'Talkback';
  });
  importedCables = (await planText(await readFixture('church.csv'))).cables;
  // A fixed clock gives every run of an operation the same dates.
  jest.useFakeTimers();
});

const OPERATIONS = {
  delete: ({ repository, files }) => deleteProject(repository, files, projectId),
  duplicate: ({ repository, services }) =>
    duplicateProject(repository, services, projectId, { keepProgress: true }),
  import: ({ repository }) =>
    repository.write((transaction) => writeImport(transaction, projectId, importedCables)),
  restore: (device) => restoreBytes(device, backupBytes),
};

/** Runs the operation under a fault, restarts the app, and returns what the device then holds. */
async function runThenRestart(operationName, shouldFail) {
  const device = await launchCopy(initialDevice);
  const removeFault = injectFault(device, shouldFail);
  const [{ status }] = await Promise.allSettled([OPERATIONS[operationName](device)]);
  const stepCount = removeFault();
  const contents = JSON.stringify(await loadWithoutIds(await restartApp(device)));
  return { status, stepCount, contents };
}

describe.each([
  ['an error', (faultIndex) => (stepIndex) => stepIndex === faultIndex],
  // After a crash nothing else runs, not even the rollback or the cleanup of files.
  ['a crash', (faultIndex) => (stepIndex) => stepIndex >= faultIndex],
])('%s at any step', (_description, createFault) => {
  test.each(Object.keys(OPERATIONS))(
    'of %s leaves the project whole or absent, with no stray file after a restart',
    async (operationName) => {
      const completed = await runThenRestart(operationName, () => false);
      const contentsByStatus = {
        fulfilled: completed.contents,
        rejected: JSON.stringify(await loadWithoutIds(initialDevice)),
      };
      expect(contentsByStatus.fulfilled).not.toBe(contentsByStatus.rejected);

      for (const faultIndex of range(completed.stepCount)) {
        const { status, contents } = await runThenRestart(operationName, createFault(faultIndex));
        expect(contents).toBe(contentsByStatus[status]);
      }
    },
  );
});

describe('with storage full', () => {
  async function launchFullDevice() {
    const device = await launchCopy(initialDevice);
    const storage = { isFull: true };
    const openDatabase = async () => withStorageFault(device.connection, () => storage.isFull);
    const repository = await openRepository({ ...device.services, openDatabase });
    return { ...device, repository, storage };
  }

  describe.each(['duplicate', 'import', 'restore'])('%s', (operationName) => {
    const runOperation = OPERATIONS[operationName];

    test('gives the message and changes nothing', async () => {
      const device = await launchFullDevice();
      expect(await runOperation(device).catch(describeSaveError)).toBe(STORAGE_FULL_MESSAGE);
      expect(await dumpDevice(device)).toEqual(await dumpDevice(initialDevice));
    });

    test('works once there is room', async () => {
      const device = await launchFullDevice();
      await expect(runOperation(device)).rejects.toThrow();
      device.storage.isFull = false;
      await runOperation(device);
      const { contents } = await runThenRestart(operationName, () => false);
      expect(JSON.stringify(await loadWithoutIds(device))).toBe(contents);
    });
  });

  test('the app starts and a project can be deleted', async () => {
    const device = await launchFullDevice();
    await OPERATIONS.delete(device);
    expect(await dumpDevice(device)).toMatchObject({ projects: [], fileNames: ['logo.png'] });
  });
});

describe('at max_page_count, with the real SQLITE_FULL', () => {
  // SQLite raises a lower limit to the current size of the file.
  const stopGrowth = ({ connection }) => connection.runScript('PRAGMA max_page_count = 1');

  test('a restore gives the message and changes nothing', async () => {
    const device = await openDevice();
    const initialDump = await dumpDevice(device);
    await stopGrowth(device);
    expect(await OPERATIONS.restore(device).catch(describeSaveError)).toBe(STORAGE_FULL_MESSAGE);
    expect(await dumpDevice(device)).toEqual(initialDump);
  });

  test('a project can be deleted', async () => {
    const device = await launchCopy(initialDevice);
    await stopGrowth(device);
    await OPERATIONS.delete(device);
    expect(await device.repository.listRows('projects')).toEqual([]);
  });
});

test('the app starts when the sweep cannot list the files', async () => {
  const device = await openFilledDevice();
  jest.spyOn(device.files, 'listNames').mockRejectedValue(new Error('Injected fault'));

  const { repository } = await restartApp(device);

  expect(await repository.listRows('projects')).toHaveLength(1);
});
