import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useProject } from '@/hooks/useProject';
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
}

/** A `useRecordForm` that adds or edits one row of the open project. */
export function useChildRowForm<Name extends OrderedTable, Values extends FieldValues>({
  table,
  rowId,
  ...formOptions
}: ChildRowFormOptions<Name, Values>): RecordForm<Values, RowValues<Name>, Row<Name>> {
  const projectId = useProject().id;
  return useRecordForm({
    ...formOptions,
    draftKey: { formName: table, recordId: rowId, projectId },
    save: (transaction, values) =>
      saveChildRow(transaction, table, { projectId, id: rowId }, values),
  });
}
