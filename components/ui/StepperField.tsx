import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { parseNumber } from '@/lib/units/number';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export interface StepperFieldProps extends TextFieldProps {
  value: string;
  min: number;
  max: number;
  onChangeText(text: string): void;
}

/** A whole number that can be typed or stepped. It needs a column at least 170 wide. */
export function StepperField({ min, max, ...fieldProps }: StepperFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;

  function stepValue(step: number): void {
    const parsed = parseNumber(value);
    onChangeText(String(parsed.ok ? clamp(Math.round(parsed.value) + step, min, max) : min));
  }

  return (
    <TextField
      {...fieldProps}
      keyboard="integer"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            size={20}
            onPress={() => stepValue(-1)}
          />
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            size={20}
            onPress={() => stepValue(1)}
          />
        </>
      }
    />
  );
}
