// Writes that every ordered list of a project's rows shares: gear, routes, notes, amps and so on.
import { listReferences } from '@/lib/db/references';
import type { Transaction } from '@/lib/db/repository';
import type { ProjectTableName, Row, TableName } from '@/lib/db/tables';

/** The project tables that have a `sortOrder` column. */
export type OrderedTable = {
  [Name in ProjectTableName]: Row<Name> extends { sortOrder: number } ? Name : never;
}[ProjectTableName];

/** What the user specifies about a row: no identity or order. */
export type RowValues<Name extends OrderedTable> = Omit<
  Row<Name>,
  'id' | 'projectId' | 'sortOrder'
>;

export async function appendChildRows<Name extends OrderedTable>(
  transaction: Transaction,
  table: Name,
  projectId: string,
  valuesPerRow: readonly RowValues<Name>[],
): Promise<Row<Name>[]> {
  const firstSortOrder = await transaction.getNextSortOrder<OrderedTable>(table, { projectId });
  const rows = valuesPerRow.map((values, index) => {
    const identity = { id: transaction.createId(), projectId, sortOrder: firstSortOrder + index };
    return { ...values, ...identity } as Row<Name>;
  });
  await transaction.insertRows(table, rows);
  return rows;
}

/** Replaces the row with this `id` in its position, or appends a new row. Returns the saved row. */
export async function saveChildRow<Name extends OrderedTable>(
  transaction: Transaction,
  table: Name,
  { projectId, id = transaction.createId() }: { projectId: string; id?: string },
  values: RowValues<Name>,
): Promise<Row<Name>> {
  const [storedRow] = await transaction.listRows<OrderedTable>(table, { id });
  const sortOrder =
    storedRow?.sortOrder ??
    (await transaction.getNextSortOrder<OrderedTable>(table, { projectId }));
  const row = { ...values, id, projectId, sortOrder } as Row<Name>;
  await transaction.saveRows(table, [row]);
  return row;
}

/** Numbers `rows` in their array order, and writes only those whose `sortOrder` changes. */
export function saveRowOrder(
  transaction: Transaction,
  table: OrderedTable,
  rows: readonly Row<OrderedTable>[],
): Promise<void> {
  return transaction.saveRows(
    table,
    rows.flatMap((row, sortOrder) => (row.sortOrder === sortOrder ? [] : { ...row, sortOrder })),
  );
}

/** Moves `row` to the index of the row `targetId`. The rows between them shift by one. */
export async function moveChildRow<Name extends OrderedTable>(
  transaction: Transaction,
  table: Name,
  { id, projectId }: Row<Name>,
  targetId: string,
): Promise<void> {
  const rows = await transaction.listRows<OrderedTable>(table, { projectId });
  await saveRowOrder(transaction, table, reorderRows(rows, id, targetId));
}

/** Returns `rows` with the row `movedId` at the index of the row `targetId`. */
export function reorderRows<Item extends { id: string }>(
  rows: readonly Item[],
  movedId: string,
  targetId: string,
): readonly Item[] {
  const movedRow = rows.find((row) => row.id === movedId);
  const targetIndex = rows.findIndex((row) => row.id === targetId);
  if (!movedRow || targetIndex === -1) return rows;
  const reorderedRows = rows.filter((row) => row !== movedRow);
  reorderedRows.splice(targetIndex, 0, movedRow);
  return reorderedRows;
}

/** Copies the rows that deleting `sourceId` would delete, and attaches them to `copyId`. */
async function copyDependentRows(
  transaction: Transaction,
  parentTable: TableName,
  sourceId: string,
  copyId: string,
): Promise<void> {
  for (const { table, columnKey, onDelete } of listReferences(parentTable)) {
    if (onDelete !== 'cascade') continue;
    const rows = await transaction.listRows(table, { [columnKey]: sourceId });
    await transaction.insertRows(
      table,
      rows.map((row) => ({ ...row, id: transaction.createId(), [columnKey]: copyId })),
    );
  }
}

/**
 * Inserts a copy of `row`, with `patch` applied, directly after it. Its direct dependents, such as
 * an amp's channels, are copied too. Returns the id of the copy.
 */
export async function duplicateChildRow<Name extends OrderedTable>(
  transaction: Transaction,
  table: Name,
  row: Row<Name>,
  patch: Partial<RowValues<Name>> = {},
): Promise<string> {
  const copy: Row<Name> = { ...row, ...patch, id: transaction.createId() };
  const rows = await transaction.listRows<OrderedTable>(table, { projectId: row.projectId });
  rows.splice(rows.findIndex(({ id }) => id === row.id) + 1, 0, copy);
  await transaction.insertRows(table, [copy]);
  await saveRowOrder(transaction, table, rows);
  await copyDependentRows(transaction, table, row.id, copy.id);
  return copy.id;
}
