import { isEqual, pick, zip } from 'es-toolkit';
import type { Change, Transaction } from './repository';
import { indexById, listIds } from './rows';
import type { AnyRow, Row, TableName } from './tables';

/**
 * Restores only the columns that the update changed, so later edits to other columns survive.
 * A bulk update also skips each row in which those columns have been edited since.
 */
async function revertUpdate(
  transaction: Transaction,
  { table, rows, previousRows }: Extract<Change, { kind: 'update' }>,
): Promise<void> {
  const storedRowsById = indexById<AnyRow>(
    await transaction.listRows(table, { id: listIds(rows) }),
  );
  const isBulkUpdate = rows.length > 1;
  const revertedRows = zip(previousRows, rows).flatMap(([previous, next]) => {
    const stored = storedRowsById.get(next.id);
    if (!stored) return [];
    const changedKeys = Object.keys(previous).filter((key) => !isEqual(previous[key], next[key]));
    const isEditedSince = changedKeys.some((key) => !isEqual(stored[key], next[key]));
    return isBulkUpdate && isEditedSince ? [] : { ...stored, ...pick(previous, changedKeys) };
  });
  await transaction.saveRows(table, revertedRows as Row<TableName>[]);
}

export async function revertChanges(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<void> {
  for (const change of [...changes].reverse()) {
    if (change.kind === 'update') await revertUpdate(transaction, change);
    else if (change.kind === 'insert')
      await transaction.deleteRows(change.table, listIds(change.rows));
    else await transaction.insertRows(change.table, change.rows as Row<TableName>[]);
  }
}
