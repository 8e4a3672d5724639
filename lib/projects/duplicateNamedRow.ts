import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { buildCopyName } from '@/lib/text/copyName';
import { duplicateChildRow } from './childRows';

type EquipmentTable = 'gear' | 'amps' | 'endpoints' | 'switches' | 'fatDevices';

/** Duplicates `row` and its dependents as "Name (copy)". Returns the id of the copy. */
export async function duplicateNamedRow(
  transaction: Transaction,
  table: EquipmentTable,
  row: Row<EquipmentTable>,
): Promise<string> {
  const rows = await transaction.listRows(table, { projectId: row.projectId });
  const takenNames = rows.map(({ name }) => name);
  return duplicateChildRow(transaction, table, row, { name: buildCopyName(row.name, takenNames) });
}
