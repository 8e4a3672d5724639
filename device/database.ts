import { noop } from 'es-toolkit';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseConnection, SqlValue } from '@/lib/db/connection';

const DATABASE_NAME = 'crimpsheet.db';
const SNAPSHOT_NAME = 'crimpsheet-before-migration.db';

export async function openDatabase(): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async runQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only by repeating the statement's error, which is already thrown.
        await statement.finalizeAsync().catch(noop);
      }
    },

    runScript: (sql) => database.execAsync(sql),

    async saveSnapshot() {
      const snapshot = await openDatabaseAsync(SNAPSHOT_NAME);
      try {
        await backupDatabaseAsync({ sourceDatabase: database, destDatabase: snapshot });
      } finally {
        await snapshot.closeAsync();
      }
    },
  };
}
