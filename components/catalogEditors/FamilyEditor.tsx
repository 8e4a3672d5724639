import type { ReactElement } from 'react';
import { FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { FormPanel } from '@/components/forms/FormPanel';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCatalog } from '@/hooks/useCatalog';
import type { ConnectorFamily } from '@/lib/catalog/catalog';
import {
  createFamilyFormSchema,
  listPossibleParents,
  saveFamily,
  toFamilyFormValues,
} from '@/lib/catalog/forms/familyForm';
import { FormArtField } from './ArtField';
import type { EntryEditorProps } from './entryEditorProps';
import { AliasesField } from './EntryFields';

export function FamilyEditor({
  entry,
  onSaved,
  ...panelProps
}: EntryEditorProps<ConnectorFamily>): ReactElement {
  const catalog = useCatalog();
  const parents = listPossibleParents(entry, catalog);
  const form = useRecordForm({
    draftKey: { formName: 'connectorFamily', recordId: entry.id },
    schema: createFamilyFormSchema(entry, catalog),
    initialValues: toFamilyFormValues(entry),
    save: (transaction, values) => saveFamily(transaction, entry, values),
    sanitizeDraft: (values) => ({
      ...values,
      parentId: parents.find(({ id }) => id === values.parentId)?.id ?? null,
    }),
    onSaved,
  });
  const { control } = form;
  return (
    <FormPanel form={form} {...panelProps}>
      <FormTextField control={control} name="name" label="Name" keyboard="name" />
      <FormArtField control={control} name="artKey" />
      {parents.length > 0 ? (
        <FormSelectField
          control={control}
          name="parentId"
          label="Inside family"
          options={[
            { value: null, label: 'None' },
            ...parents.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          hint="Inside another family, it is a heading in that family’s list."
        />
      ) : null}
      <AliasesField control={control} name="aliases" />
    </FormPanel>
  );
}
