import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './overlays/Sheet';
import { PickerField } from './PickerField';
import type { PickerFieldProps } from './PickerField';

interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClosed,
}: ChoiceProps<Value> & { title: string; onClosed(): void }): ReactElement {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(close) =>
        options.map((option) => (
          <OptionRow
            key={String(option.value)}
            {...option}
            isSelected={option.value === value}
            onPress={() => close(() => onChange(option.value))}
          />
        ))
      }
    </Sheet>
  );
}

export type SelectFieldProps<Value> = ChoiceProps<Value> &
  Omit<PickerFieldProps, 'valueText' | 'leading' | 'onPress'>;

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClosed={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
