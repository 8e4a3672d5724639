import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFieldState } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import type { FieldMessageProps } from '@/components/ui/FieldMessage';
import { PickerField } from '@/components/ui/PickerField';
import { ColourPicker } from './ColourPicker';
import type { ColourPickerProps } from './ColourPicker';
import { ColourSwatch } from './ColourSwatch';

interface ColourFieldProps
  extends Omit<ColourPickerProps, 'title' | 'onClosed'>, FieldMessageProps {
  label: string;
}

export function ColourField({ label, error, hint, ...choice }: ColourFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        valueText={choice.value}
        placeholder={choice.isOptional ? 'None' : undefined}
        leading={choice.value ? <ColourSwatch colour={choice.value} /> : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ColourPicker {...choice} title={label} onClosed={() => setIsOpen(false)} /> : null}
    </>
  );
}

export function FormColourField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & Omit<ColourFieldProps, 'value' | 'onChange' | 'error'>): ReactElement {
  return <ColourField {...props} {...useFieldState({ control, name })} />;
}
