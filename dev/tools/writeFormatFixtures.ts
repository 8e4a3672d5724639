// Writes a filled database and a backup of it, in the current format, to test/fixtures/formats/:
//   npx tsx dev/tools/writeFormatFixtures.ts
// Run it after adding a migration. Never rewrite the files of a format that has been released.
import { mkdir, writeFile } from 'node:fs/promises';
import { createCanvas } from '@napi-rs/canvas';
import { noop } from 'es-toolkit';
import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import { FORMAT_VERSION } from '@/lib/backup/format';
import { writeBackup } from '@/lib/backup/writeBackup';
import { installCatalog } from '@/lib/catalog/installCatalog';
import type { DatabaseConnection, SqlValue } from '@/lib/db/connection';
import { prepareDatabase } from '@/lib/db/migrate';
import { createSqliteRepository } from '@/lib/db/sqliteRepository';
import type { FileStore } from '@/lib/files/fileStore';
import { buildEveryTableJob, insertSamples, SAMPLE_LIBRARY } from '../samples/everyTable';

const OUTPUT_DIRECTORY = `test/fixtures/formats/${FORMAT_VERSION}`;

function createConnection(database: Database): DatabaseConnection {
  return {
    runQuery: async (sql, parameters) =>
      (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][],
    runScript: async (sql) => void database.exec(sql),
    saveSnapshot: () => Promise.reject(new Error('A new database needs no snapshot')),
  };
}

/** Gives every file name a small, valid image. */
const files: Pick<FileStore, 'read'> = {
  async read(fileName) {
    const canvas = createCanvas(16, 12);
    return fileName.endsWith('.png') ? canvas.encodeSync('png') : canvas.encodeSync('jpeg');
  },
};

async function writeFormatFixtures(): Promise<void> {
  let idCount = 0;
  const createId = (): string => `id-${(idCount += 1)}`;
  const database = new (await initSqlJs()).Database();
  // Each table and index takes at least one page, so small pages keep the file small.
  database.exec('PRAGMA page_size = 512');
  const connection = createConnection(database);
  await prepareDatabase(connection);
  const repository = createSqliteRepository(connection, createId);
  await installCatalog(repository);

  const job = buildEveryTableJob(createId);
  const projectId = job.project.id;
  await insertSamples(repository, SAMPLE_LIBRARY, [job]);
  const draft = { id: `${projectId}/gear/new`, projectId, values: { name: 'Hearing loop' } };
  await repository.write((transaction) => transaction.insertRows('drafts', [draft]));

  const chunks: Uint8Array[] = [];
  await writeBackup(
    { repository, files, projectIds: [projectId] },
    async (chunk) => void chunks.push(chunk),
    { signal: new AbortController().signal, onProgress: noop },
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/backup.zip`, chunks);
  await writeFile(`${OUTPUT_DIRECTORY}/database.sqlite`, database.export());
  console.log(`Wrote ${OUTPUT_DIRECTORY}`);
}

void writeFormatFixtures();
