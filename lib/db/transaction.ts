import { isEqual, partition } from 'es-toolkit';
import { listReferences } from './references';
import type { Change, RowReader, Transaction } from './repository';
import { indexById, listIds } from './rows';
import type { TableQueries } from './tableQueries';
import type { AnyRow, TableName } from './tables';

/** Creates a transaction that appends everything it writes to `changes`. */
export function createTransaction(
  queries: TableQueries,
  createId: () => string,
  changes: Change[],
): Transaction {
  async function insertRows(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    if (rows.length === 0) return;
    await queries.insertRows(table, rows);
    changes.push({ kind: 'insert', table, rows });
  }

  async function patchRows(
    table: TableName,
    storedRows: readonly AnyRow[],
    getPatch: (storedRow: AnyRow) => object | undefined,
  ): Promise<void> {
    const edits = storedRows
      .map((previous) => ({ previous, next: { ...previous, ...getPatch(previous) } }))
      .filter(({ previous, next }) => !isEqual(previous, next));
    if (edits.length === 0) return;
    const rows = edits.map(({ next }) => next);
    await queries.replaceRows(table, rows);
    changes.push({
      kind: 'update',
      table,
      rows,
      previousRows: edits.map(({ previous }) => previous),
    });
  }

  // SQLite would cascade by itself, but Undo and the open screens need to know the affected rows.
  async function deleteWithDependents(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    if (rows.length === 0) return;
    const ids = listIds(rows);
    for (const { table: childTable, columnKey, onDelete } of listReferences(table)) {
      if (onDelete === 'restrict') continue;
      const childRows = await queries.selectRows(childTable, { [columnKey]: ids });
      if (onDelete === 'cascade') await deleteWithDependents(childTable, childRows);
      else await patchRows(childTable, childRows, () => ({ [columnKey]: null }));
    }
    await queries.deleteRows(table, { id: ids });
    changes.push({ kind: 'delete', table, rows });
  }

  return {
    createId,
    insertRows,
    listRows: queries.selectRows as RowReader['listRows'],

    async getNextSortOrder(table, filter) {
      return ((await queries.selectAggregate(table, 'max', 'sortOrder', filter)) ?? -1) + 1;
    },

    async saveRows(table, rows) {
      const storedRows = await queries.selectRows(table, { id: listIds(rows) });
      const storedIds = new Set(listIds(storedRows));
      const [editedRows, newRows] = partition(rows, (row) => storedIds.has(row.id));
      const editedRowsById = indexById(editedRows);
      await insertRows(table, newRows);
      await patchRows(table, storedRows, (storedRow) => editedRowsById.get(storedRow.id));
    },

    async updateRows(table, ids, patch) {
      await patchRows(table, await queries.selectRows(table, { id: ids }), () => patch);
    },

    async deleteRows(table, ids) {
      await deleteWithDependents(table, await queries.selectRows(table, { id: ids }));
    },
  };
}
