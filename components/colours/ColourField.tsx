import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFieldState } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import type { FieldMessageProps } from '@/components/ui/FieldMessage';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CloseOverlay } from '@/components/ui/overlays/Overlay';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { PickerField } from '@/components/ui/PickerField';
import { VStack } from '@/components/ui/Stack';
import { SPACING } from '@/theme/metrics';
import { ColourGrid } from './ColourGrid';
import type { ColourChoiceProps } from './ColourGrid';
import { ColourPanel } from './ColourPanel';
import { ColourSwatch } from './ColourSwatch';

interface ColourFieldProps extends ColourChoiceProps, FieldMessageProps {
  label: string;
  /** Also accepts typed text, such as "Red and white". */
  allowsOwnText?: boolean;
}

export function ColourField({
  colours,
  value,
  isOptional,
  allowsOwnText,
  onChange,
  ...fieldProps
}: ColourFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const Container = allowsOwnText ? Overlay : Sheet;

  function renderPicker(close: CloseOverlay): ReactElement {
    const choice: ColourChoiceProps = {
      colours,
      value,
      isOptional,
      onChange: (colour) => close(() => onChange(colour)),
    };
    return allowsOwnText ? (
      <ColourPanel {...choice} title={fieldProps.label} onClose={() => close()} />
    ) : (
      <VStack style={{ paddingHorizontal: SPACING.sm }}>
        <ColourGrid {...choice} />
      </VStack>
    );
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value}
        placeholder={isOptional ? 'None' : undefined}
        leading={value ? <ColourSwatch colour={value} /> : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Container title={fieldProps.label} onClosed={() => setIsOpen(false)}>
          {renderPicker}
        </Container>
      ) : null}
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
