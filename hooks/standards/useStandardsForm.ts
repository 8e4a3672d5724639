import type { z } from 'zod';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useCatalog } from '@/hooks/useCatalog';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';
import {
  saveStandards,
  standardsFormSchema,
  toStandardsValues,
} from '@/lib/standards/standardsForm';
import type { StandardsValues } from '@/lib/standards/standardsForm';

export type StandardsForm = RecordForm<StandardsValues, z.output<typeof standardsFormSchema>>;

export function useStandardsForm(): StandardsForm {
  const { id: projectId, lengthUnit } = useProject();
  const catalog = useCatalog();
  return useRecordForm({
    draftKey: { formName: 'standards', recordId: projectId, projectId },
    schema: standardsFormSchema,
    initialValues: toStandardsValues(useProjectTables(STANDARDS_TABLE_NAMES), lengthUnit),
    save: (transaction, standards) => saveStandards(transaction, projectId, standards),
    sanitizeDraft: (values) => ({
      ...values,
      cableTypes: values.cableTypes.filter(({ cableTypeId }) =>
        catalog.cableTypes.findById(cableTypeId),
      ),
    }),
  });
}
