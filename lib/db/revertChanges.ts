import { isEqual, pickBy, zip } from 'es-toolkit';
import type { Change, Transaction } from './repository';
import { listIds } from './rows';
import type { Row, TableName } from './tables';

/** Restores only the columns that the update changed, so later edits to other columns survive. */
async function revertUpdate(
  transaction: Transaction,
  { table, rows, previousRows }: Extract<Change, { kind: 'update' }>,
): Promise<void> {
  const patchesById = new Map(
    zip(previousRows, rows).map(([previous, next]) => [
      previous.id,
      pickBy(previous, (value, key) => !isEqual(value, next[key])),
    ]),
  );
  const storedRows = await transaction.listRows(table, { id: listIds(rows) });
  await transaction.saveRows(
    table,
    storedRows.map((row) => ({ ...row, ...patchesById.get(row.id) })),
  );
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
