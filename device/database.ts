import { noop } from 'es-toolkit';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteStatement } from 'expo-sqlite';
import type { DatabaseConnection, SqlValue } from '@/lib/db/connection';

const DATABASE_NAME = 'crimpsheet.db';
const SNAPSHOT_NAME = 'crimpsheet-before-migration.db';

// A multi-row insert has different SQL for each row count, so keeping those would never end.
const MAX_REUSED_PARAMETER_COUNT = 32;

export async function openDatabase(): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const idleStatements = new Map<string, SQLiteStatement>();

  // Reuse saves two of a query's native calls. A statement in use is absent from the map.
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  return {
    async runQuery(sql, parameters) {
      const statement = await acquireStatement(sql);
      let isReusable = false;
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        const rows = await result.getAllAsync();
        isReusable = parameters.length <= MAX_REUSED_PARAMETER_COUNT && !idleStatements.has(sql);
        return rows;
      } finally {
        if (isReusable) idleStatements.set(sql, statement);
        // sqlite3_finalize fails only by repeating the statement's error, which is already thrown.
        else await statement.finalizeAsync().catch(noop);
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
