import type { ReactElement } from 'react';
import {
  FormLengthField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '@/components/forms/FormFields';
import { FormPanel } from '@/components/forms/FormPanel';
import { Columns } from '@/components/ui/Columns';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCatalog } from '@/hooks/useCatalog';
import type { Connector } from '@/lib/catalog/catalog';
import { describeFamilyPath } from '@/lib/catalog/families';
import {
  createConnectorFormSchema,
  GENDER_CHOICE_LABELS,
  saveConnector,
  toConnectorFormValues,
} from '@/lib/catalog/forms/connectorForm';
import { sanitizeParentId } from '@/lib/catalog/forms/entryFields';
import { FormArtField } from './ArtField';
import type { EntryEditorProps } from './entryEditorProps';
import { AliasesField, FiguresHeading, ParentFields } from './EntryFields';

export function ConnectorEditor({
  entry,
  onSaved,
  ...panelProps
}: EntryEditorProps<Connector>): ReactElement {
  const catalog = useCatalog();
  const form = useRecordForm({
    draftKey: { formName: 'connector', recordId: entry.id },
    schema: createConnectorFormSchema(entry, catalog),
    initialValues: toConnectorFormValues(entry),
    save: (transaction, values) => saveConnector(transaction, entry, values),
    sanitizeDraft: (values) => ({
      ...values,
      familyId: sanitizeParentId(values.familyId, catalog.connectorFamilies),
    }),
    onSaved,
  });
  const { control } = form;
  const familyOptions = catalog.connectorFamilies.all.map(({ id }) => ({
    value: id,
    label: describeFamilyPath(id, catalog),
  }));
  return (
    <FormPanel form={form} {...panelProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        keyboard="name"
        placeholder="Without male or female"
      />
      <ParentFields
        control={control}
        name="familyId"
        newNameField="newFamilyName"
        label="Family"
        options={familyOptions}
      />
      <FormArtField control={control} name="artKey" />
      <FormSelectField
        control={control}
        name="genderChoice"
        label="Genders"
        options={toOptions(GENDER_CHOICE_LABELS)}
      />
      <FormSwitchField
        control={control}
        name="hasScrewTerminals"
        label="Screw terminals"
        description="Its wires can take ferrules"
      />
      <FormSwitchField control={control} name="isMains" label="Carries mains" />
      <FormSwitchField control={control} name="isPanel" label="Panel-mounted" />
      <AliasesField control={control} name="aliases" />
      <FiguresHeading />
      <Columns>
        <FormTextField control={control} name="contactCount" label="Contacts" keyboard="integer" />
        <FormTextField
          control={control}
          name="impedanceOhms"
          label="Impedance"
          keyboard="integer"
          suffix="Ω"
        />
      </Columns>
      <Columns>
        <FormLengthField
          control={control}
          name="maxCableDiameter"
          label="Thickest cable"
          unit="mm"
        />
        <FormTextField
          control={control}
          name="thickestAwg"
          label="Thickest wire"
          keyboard="integer"
          suffix="AWG"
        />
      </Columns>
    </FormPanel>
  );
}
