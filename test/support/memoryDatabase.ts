import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openMemoryConnection(fileBytes?: Uint8Array) {
  const database = new (await sqlJs).Database(fileBytes);
  return {
    runQuery: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
    runScript: async (sql) => void database.exec(sql),
    saveSnapshot: jest.fn(async () => {}),
    exportBytes() {
      const bytes = database.export();
      // Exporting reopens the database, which resets its pragmas.
      database.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
