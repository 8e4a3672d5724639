// dev/tools/writeFormatFixtures.ts writes the files of the current format.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { FORMAT_VERSION } from '@/lib/backup/format';
import { readBackup } from '@/lib/backup/readBackup';
import { TABLE_NAMES } from '@/lib/db/tables';
import { openRepository } from '@/lib/openRepository';
import { listOwnedFileNames } from '@/lib/projects/ownedFiles';
import { openMemoryConnection } from '../support/memoryDatabase';
import { createMemoryFiles } from '../support/memoryFiles';
import {
  createControl,
  createDocument,
  dumpDevice,
  loadWithoutIds,
  openDevice,
  restoreBytes,
} from './fixtures';

const readFixture = (version: number, fileName: string) =>
  new Uint8Array(readFileSync(join(__dirname, `../fixtures/formats/${version}`, fileName)));

async function openFixtureDatabase(version: number) {
  const connection = await openMemoryConnection(readFixture(version, 'database.sqlite'));
  const files = createMemoryFiles();
  const services = { openDatabase: async () => connection, createId: randomUUID, files };
  return { repository: await openRepository(services), connection, files };
}

/** The fixture database has no file store of its own, so its files are taken from the backup. */
async function copyOwnedFiles({ repository, files }, backupBytes) {
  const backup = await readBackup(createDocument(backupBytes), createControl());
  for (const table of TABLE_NAMES) {
    for (const fileName of listOwnedFileNames(table, await repository.listRows(table))) {
      await files.save(fileName, await backup.readFile(fileName));
    }
  }
}

describe.each(range(1, FORMAT_VERSION + 1))('format %d', (version) => {
  test('the database opens with the schema of a new one', async () => {
    const readSchema = ({ connection }) =>
      connection.runQuery('SELECT sql FROM sqlite_schema ORDER BY name', []);
    expect(await readSchema(await openFixtureDatabase(version))).toEqual(
      await readSchema(await openDevice()),
    );
  });

  test('the database and the restored backup hold the same whole job', async () => {
    const backupBytes = readFixture(version, 'backup.zip');
    const opened = await openFixtureDatabase(version);
    await copyOwnedFiles(opened, backupBytes);
    const restored = await openDevice();
    await restoreBytes(restored, backupBytes);

    const restoredData = await loadWithoutIds(restored);
    expect(restoredData.projects[0].cableRuns).toHaveLength(25);
    expect(restoredData).toEqual(await loadWithoutIds(opened));
  });
});

test('the database of the current format has a row in every table', async () => {
  const dump = await dumpDevice(await openFixtureDatabase(FORMAT_VERSION));
  expect(TABLE_NAMES.filter((table) => dump[table].length === 0)).toEqual([]);
});
