import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormSelectField, FormTextField } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import { Icon } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/option';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { NEW_PARENT_ID } from '@/lib/catalog/forms/entryFields';

interface ParentFieldsProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  options: readonly Option<string>[];
  /** The field that names the parent when a new one is chosen. */
  newNameField: FieldPath<Values>;
}

/** Chooses the cable type or family of an entry, or names a new one. */
export function ParentFields<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  newNameField,
}: ParentFieldsProps<Values>): ReactElement {
  const isNew = useWatch({ control, name }) === NEW_PARENT_ID;
  const newLabel = `New ${label.toLowerCase()}`;
  const newOption = {
    value: NEW_PARENT_ID,
    label: newLabel,
    leading: <Icon icon={Plus} size={18} color="accent" />,
  };
  return (
    <>
      <FormSelectField
        control={control}
        name={name}
        label={label}
        options={[newOption, ...options]}
      />
      {isNew ? (
        <FormTextField
          control={control}
          name={newNameField}
          label={`${newLabel} name`}
          keyboard="name"
        />
      ) : null}
    </>
  );
}

export function AliasesField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  return (
    <FormTextField
      {...binding}
      label="Other names"
      keyboard="name"
      placeholder="Optional"
      hint="For search and import. Separate them with commas."
    />
  );
}

export function FiguresHeading(): ReactElement {
  return <SectionHeading title="Figures for build checks" value="Blank if unknown" />;
}
