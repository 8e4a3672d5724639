import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms/FormFields';
import { FormPanel } from '@/components/forms/FormPanel';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableType } from '@/lib/catalog/catalog';
import {
  createCableTypeFormSchema,
  saveCableType,
  toCableTypeFormValues,
} from '@/lib/catalog/forms/cableTypeForm';
import type { EntryEditorProps } from './entryEditorProps';
import { AliasesField } from './EntryFields';

export function CableTypeEditor({
  entry,
  onSaved,
  ...panelProps
}: EntryEditorProps<CableType>): ReactElement {
  const catalog = useCatalog();
  const form = useRecordForm({
    draftKey: { formName: 'cableType', recordId: entry.id },
    schema: createCableTypeFormSchema(entry, catalog),
    initialValues: toCableTypeFormValues(entry),
    save: (transaction, values) => saveCableType(transaction, entry, values),
    onSaved,
  });
  const { control } = form;
  return (
    <FormPanel form={form} {...panelProps}>
      <FormTextField control={control} name="name" label="Name" keyboard="name" />
      <FormTextField
        control={control}
        name="labelPrefix"
        label="Label prefix"
        keyboard="code"
        isMonospace
        placeholder="Optional"
        hint="With COM, the first cable of this type is proposed as COM-01."
      />
      <AliasesField control={control} name="aliases" />
    </FormPanel>
  );
}
