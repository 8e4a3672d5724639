import type { DatabaseConnection } from '@/lib/db/connection';

/** Exposes `window.isDatabaseIdle`, so that a browser test can wait for a write it cannot see. */
export function withIdleProbe(connection: DatabaseConnection): DatabaseConnection {
  let pendingCount = 0;

  function trackStatement<Result>(statement: Promise<Result>): Promise<Result> {
    pendingCount += 1;
    return statement.finally(() => (pendingCount -= 1));
  }

  Object.assign(window, { isDatabaseIdle: () => pendingCount === 0 });
  return {
    ...connection,
    runQuery: (sql, parameters) => trackStatement(connection.runQuery(sql, parameters)),
    runScript: (sql) => trackStatement(connection.runScript(sql)),
  };
}
