import { randomUUID } from 'expo-crypto';
import { openDatabase } from '@/device/database';
import type { DatabaseConnection } from '@/lib/db/connection';
import { prepareDatabase } from '@/lib/db/migrate';
import { createSqliteRepository } from '@/lib/db/sqliteRepository';
import { UserFacingError } from '@/lib/errors';
import { devOptions } from '../options';
import { seedDatabase } from '../samples/seedDatabase';
import { withIdleProbe } from './idleProbe';
import { withStorageFault } from './storageFault';

// After a reload, the previous page can hold the lock for a moment.
const TAB_LOCK_TIMEOUT_MS = 2_000;

let holdsTabLock = false;

/** The browser's SQLite allows one tab at a time, and would fail without saying why. */
async function acquireTabLock(): Promise<void> {
  if (holdsTabLock) return;
  await new Promise<void>((resolve, reject) => {
    const holdUntilUnload = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, holdUntilUnload)
      .catch(() =>
        reject(new UserFacingError('Crimpsheet is open in another tab. Close that tab first.')),
      );
  });
  holdsTabLock = true;
}

/** Opens the real expo-sqlite database, and fills it with sample jobs when it is new. */
export async function openBrowserDatabase(): Promise<DatabaseConnection> {
  await acquireTabLock();
  const connection = await openDatabase();
  // The browser's file system has no shared memory, so WAL works only under an exclusive lock.
  await connection.runScript('PRAGMA locking_mode = EXCLUSIVE');
  const { isNewDatabase } = await prepareDatabase(connection);
  if (isNewDatabase) await seedDatabase(createSqliteRepository(connection, randomUUID));
  return withStorageFault(withIdleProbe(connection), () => devOptions.isStorageFull);
}
