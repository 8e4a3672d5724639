import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useProject } from '@/hooks/useProject';
import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { saveChildRow } from '@/lib/projects/childRows';
import type { OrderedTable, RowValues } from '@/lib/projects/childRows';

interface ChildRowFormOptions<Name extends OrderedTable, Values> {
  table: Name;
  /** Undefined for a new row. */
  rowId: string | undefined;
  schema: z.ZodType<RowValues<Name>, Values>;
  initialValues: Values;
  sanitizeDraft?(values: Values): Values;
  /** Updates the rows that are derived from the saved row, in the same transaction. */
  updateDependents?(transaction: Transaction, savedRow: Row<Name>): Promise<void> | undefined;
}

/** A `useRecordForm` that adds or edits one row of the open project. */
export function useChildRowForm<Name extends OrderedTable, Values extends FieldValues>({
  table,
  rowId,
  updateDependents,
  ...formOptions
}: ChildRowFormOptions<Name, Values>): RecordForm<Values, RowValues<Name>, Row<Name>> {
  const projectId = useProject().id;
  return useRecordForm({
    ...formOptions,
    draftKey: { formName: table, recordId: rowId, projectId },
    async save(transaction, values) {
      const savedRow = await saveChildRow(transaction, table, { projectId, id: rowId }, values);
      await updateDependents?.(transaction, savedRow);
      return savedRow;
    },
  });
}
