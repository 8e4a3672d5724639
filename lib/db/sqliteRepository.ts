import pLimit from 'p-limit';
import { runInTransaction } from './connection';
import type { DatabaseConnection } from './connection';
import type { Change, Repository, RowReader, WriteOperation } from './repository';
import { createTableQueries } from './tableQueries';
import { PROJECT_TABLES } from './tables';
import { createTransaction } from './transaction';

/** A project inserted by the same changes is left out, so a restored one keeps its date. */
function listEditedProjectIds(changes: readonly Change[]): string[] {
  const editedIds = new Set<string>();
  const insertedIds = new Set<string>();
  for (const { kind, table, rows } of changes) {
    for (const row of rows) {
      if (table === 'projects') (kind === 'insert' ? insertedIds : editedIds).add(row.id);
      else if (table in PROJECT_TABLES) editedIds.add(String(row.projectId));
    }
  }
  return [...editedIds].filter((id) => !insertedIds.has(id));
}

export function createSqliteRepository(
  connection: DatabaseConnection,
  createId: () => string,
): Repository {
  const queries = createTableQueries(connection);
  const reader = { listRows: queries.selectRows } as RowReader;
  // One queue, so that no statement runs inside another caller's transaction.
  const enqueue = pLimit(1);
  const listeners = new Set<(changes: readonly Change[]) => void>();
  const latestOperationByKey = new Map<string, WriteOperation>();

  async function commit(operation: WriteOperation): Promise<Change[]> {
    const changes: Change[] = [];
    const transaction = createTransaction(queries, createId, changes);
    await runInTransaction(connection, async () => {
      await operation(transaction);
      const projectIds = listEditedProjectIds(changes);
      if (projectIds.length === 0) return;
      await transaction.updateRows('projects', projectIds, { updatedAt: new Date().toISOString() });
    });
    listeners.forEach((listener) => listener(changes));
    return changes;
  }

  return {
    listRows: (table, filter) => enqueue(() => reader.listRows(table, filter)),

    sumColumn: (table, column, filter) =>
      enqueue(async () => (await queries.selectAggregate(table, 'sum', column, filter)) ?? 0),

    read: (operation) => enqueue(() => operation(reader)),

    write(operation, { collapseKey } = {}) {
      if (collapseKey === undefined) return enqueue(() => commit(operation));
      latestOperationByKey.set(collapseKey, operation);
      return enqueue(() => {
        if (latestOperationByKey.get(collapseKey) !== operation) return [];
        latestOperationByKey.delete(collapseKey);
        return commit(operation);
      });
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
