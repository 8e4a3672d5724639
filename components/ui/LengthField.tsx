import type { ReactElement } from 'react';
import { formatLength, formatLengthInput } from '@/lib/units/length';
import type { LengthUnit } from '@/lib/units/length';
import { parseNumber } from '@/lib/units/number';
import { parseLength } from '@/lib/units/parseLength';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export interface LengthFieldProps extends TextFieldProps {
  value: string;
  unit: LengthUnit;
}

/** A text field that shows how it understood the typed length. */
export function LengthField({ unit, hint, ...fieldProps }: LengthFieldProps): ReactElement {
  const text = fieldProps.value.trim();
  const parsed = parseLength(text, unit);
  const needsEcho = parsed.ok && text !== formatLengthInput(parsed.value, unit);
  const isBareNumber = text === '' || parseNumber(text).ok;
  return (
    <TextField
      {...fieldProps}
      keyboard="punctuation"
      selectTextOnFocus
      suffix={isBareNumber ? unit : undefined}
      hint={needsEcho ? `Read as ${formatLength(parsed.value, unit)}` : hint}
    />
  );
}
