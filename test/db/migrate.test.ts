import { getTableName } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { prepareDatabase } from '@/lib/db/migrate';
import bundledMigrations from '@/lib/db/migrations/bundle.json';
import { listReferences } from '@/lib/db/references';
import { TABLE_NAMES, TABLES } from '@/lib/db/tables';
import { openRepository } from '@/lib/openRepository';
import { openMemoryConnection } from '../support/memoryDatabase';
import { openMemoryRepository } from '../support/memoryRepository';

const CREATE_TABLES = `
  CREATE TABLE parents (id TEXT PRIMARY KEY);
  CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES ('a');
  INSERT INTO children VALUES ('a');`;

const REBUILD_PARENTS = `
  CREATE TABLE new_parents (id TEXT PRIMARY KEY, name TEXT);
  INSERT INTO new_parents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE new_parents RENAME TO parents;`;

async function openAtVersionOne() {
  const connection = await openMemoryConnection();
  await prepareDatabase(connection, [CREATE_TABLES]);
  return connection;
}

test('rebuilding a table keeps its child rows', async () => {
  const connection = await openAtVersionOne();
  await prepareDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);
  expect(await connection.runQuery('SELECT * FROM children', [])).toEqual([['a']]);
});

test('an existing database is copied before it is migrated', async () => {
  const connection = await openAtVersionOne();
  await prepareDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);
  expect(connection.saveSnapshot).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a migration that fails',
    [CREATE_TABLES, 'DELETE FROM children; SELECT * FROM missing'],
    'no such table',
  ],
  ['a migration that orphans a row', [CREATE_TABLES, 'DELETE FROM parents'], 'foreign key'],
  ['an app older than the database', [], 'newer version'],
])('%s leaves the file untouched', async (_description, migrations, expectedMessage) => {
  const connection = await openAtVersionOne();
  const bytesBefore = connection.exportBytes();

  await expect(prepareDatabase(connection, migrations)).rejects.toThrow(expectedMessage);

  expect(Buffer.compare(connection.exportBytes(), bytesBefore)).toBe(0);
});

test('an up-to-date database opens without a write', async () => {
  const { connection, services } = await openMemoryRepository();
  await connection.runScript('PRAGMA query_only = ON');
  await expect(openRepository(services)).resolves.toBeDefined();
});

test('TABLES lists every table that the migrations create', async () => {
  const { connection } = await openMemoryRepository();
  const rows = await connection.runQuery("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  expect(rows.flat().sort()).toEqual(Object.values(TABLES).map(getTableName).sort());
});

test('TABLES lists each parent before its children', () => {
  const misordered = TABLE_NAMES.flatMap((parent, index) =>
    listReferences(parent).filter(({ table }) => TABLE_NAMES.indexOf(table) < index),
  );
  expect(misordered).toEqual([]);
});

test('every foreign key column ends in "Id", which copying relies on', () => {
  const references = TABLE_NAMES.flatMap((table) => listReferences(table));
  expect(references.filter(({ columnKey }) => !columnKey.endsWith('Id'))).toEqual([]);
});

test('the bundled migrations equal the SQL files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'lib/db/migrations' });
  expect(bundledMigrations).toEqual(migrations.map(({ sql }) => sql.join('')));
});
