import { UserFacingError } from '@/lib/errors';
import { runInTransaction } from './connection';
import type { DatabaseConnection } from './connection';
import bundledMigrations from './migrations/bundle.json';

// The default 2 MB spills to disk in the middle of a write to a large project.
const PAGE_CACHE_KIB = 16_384;

async function readSchemaVersion(connection: DatabaseConnection): Promise<number> {
  const rows = await connection.runQuery('PRAGMA user_version', []);
  return Number(rows[0]?.[0]);
}

async function applyMigrations(
  connection: DatabaseConnection,
  migrations: readonly string[],
  storedVersion: number,
): Promise<void> {
  if (storedVersion > 0) await connection.saveSnapshot();
  // With foreign keys on, rebuilding a table would cascade and delete its child rows.
  await connection.runScript('PRAGMA foreign_keys = OFF');
  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.runScript(migration);
    const violations = await connection.runQuery('PRAGMA foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(`Migration left ${violations.length} foreign key violations`);
    }
    await connection.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Configures the connection and brings the schema up to date. An up-to-date file is not written. */
export async function prepareDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[] = bundledMigrations,
): Promise<{ isNewDatabase: boolean }> {
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      'Your projects were saved by a newer version of Crimpsheet. Update the app to open them.',
    );
  }
  await connection.runScript(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  if (storedVersion < migrations.length)
    await applyMigrations(connection, migrations, storedVersion);
  await connection.runScript('PRAGMA foreign_keys = ON');
  return { isNewDatabase: storedVersion === 0 };
}
