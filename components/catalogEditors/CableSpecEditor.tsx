import type { ReactElement } from 'react';
import {
  FormLengthField,
  FormSegmentedField,
  FormSwitchField,
  FormTextField,
} from '@/components/forms/FormFields';
import { FormPanel } from '@/components/forms/FormPanel';
import { Columns } from '@/components/ui/Columns';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import type { CableSpec } from '@/lib/catalog/catalog';
import {
  createCableSpecFormSchema,
  saveCableSpec,
  toCableSpecFormValues,
} from '@/lib/catalog/forms/cableSpecForm';
import { sanitizeParentId } from '@/lib/catalog/forms/entryFields';
import { convertDraftUnit } from '@/lib/forms/fields';
import type { EntryEditorProps } from './entryEditorProps';
import { AliasesField, FiguresHeading, ParentFields } from './EntryFields';

const PLENUM_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Unknown' },
];

export function CableSpecEditor({
  entry,
  onSaved,
  ...panelProps
}: EntryEditorProps<CableSpec>): ReactElement {
  const catalog = useCatalog();
  const unit = useSettings().defaultLengthUnit;
  const form = useRecordForm({
    draftKey: { formName: 'cableSpec', recordId: entry.id },
    schema: createCableSpecFormSchema(entry, catalog, unit),
    initialValues: toCableSpecFormValues(entry, unit),
    save: (transaction, values) => saveCableSpec(transaction, entry, values),
    sanitizeDraft: (values) => ({
      ...convertDraftUnit(values, 'maxRunLength', unit),
      cableTypeId: sanitizeParentId(values.cableTypeId, catalog.cableTypes),
    }),
    onSaved,
  });
  const { control } = form;
  return (
    <FormPanel form={form} {...panelProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        keyboard="name"
        placeholder="Maker and part number"
      />
      <ParentFields
        control={control}
        name="cableTypeId"
        newNameField="newTypeName"
        label="Cable type"
        options={catalog.cableTypes.all.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormSwitchField control={control} name="isUsuallyBought" label="Usually bought ready-made" />
      <AliasesField control={control} name="aliases" />
      <FiguresHeading />
      <Columns>
        <FormTextField
          control={control}
          name="conductors"
          label="Insulated cores"
          keyboard="integer"
        />
        <FormTextField
          control={control}
          name="shieldCount"
          label="Shields or drains"
          keyboard="integer"
        />
      </Columns>
      <Columns>
        <FormTextField
          control={control}
          name="awg"
          label="Core gauge"
          keyboard="integer"
          suffix="AWG"
        />
        <FormTextField
          control={control}
          name="areaMm2"
          label="Core area"
          keyboard="decimal"
          suffix="mm²"
        />
      </Columns>
      <Columns>
        <FormLengthField control={control} name="outerDiameter" label="Outer diameter" unit="mm" />
        <FormTextField
          control={control}
          name="impedanceOhms"
          label="Impedance"
          keyboard="integer"
          suffix="Ω"
        />
      </Columns>
      <FormLengthField control={control} name="maxRunLength" label="Longest run" unit={unit} />
      <FormSegmentedField
        control={control}
        name="isPlenum"
        label="Plenum-rated"
        options={PLENUM_OPTIONS}
      />
    </FormPanel>
  );
}
