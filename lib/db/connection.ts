export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs one or more statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  /** Copies the whole database to a second file, replacing any earlier copy. */
  saveSnapshot(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    await connection.runScript('ROLLBACK').catch((rollbackError: unknown) => {
      // On a full disk SQLite has already rolled back by itself.
      if (String(rollbackError).includes('no transaction is active')) return;
      throw new Error(`ROLLBACK failed: ${String(rollbackError)}`, { cause: error });
    });
    throw error;
  }
}
