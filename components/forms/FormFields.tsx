// The kit's fields, bound to a form by `control` and `name`.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { LengthField } from '@/components/ui/LengthField';
import type { LengthFieldProps } from '@/components/ui/LengthField';
import { SegmentedField } from '@/components/ui/SegmentedField';
import type { SegmentedFieldProps } from '@/components/ui/SegmentedField';
import { SelectField } from '@/components/ui/SelectField';
import type { SelectFieldProps } from '@/components/ui/SelectField';
import { StepperField } from '@/components/ui/StepperField';
import type { StepperFieldProps } from '@/components/ui/StepperField';
import { SuggestField } from '@/components/ui/SuggestField';
import type { SuggestFieldProps } from '@/components/ui/SuggestField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SwitchRowProps } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { SPACING } from '@/theme/metrics';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Props> = FieldBinding<Values> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

export function useFieldState<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): FieldState<FieldPathValue<Values, FieldPath<Values>>> {
  const { field, fieldState } = useController(binding);
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}

function useTextBinding<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): { value: string; error?: string; onChangeText(text: string): void } {
  const { field, fieldState } = useController(binding);
  return { value: field.value, error: fieldState.error?.message, onChangeText: field.onChange };
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, TextFieldProps>): ReactElement {
  return <TextField {...props} {...useTextBinding({ control, name })} />;
}

export function FormSuggestField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SuggestFieldProps>): ReactElement {
  return <SuggestField {...props} {...useTextBinding({ control, name })} />;
}

export function FormLengthField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, LengthFieldProps>): ReactElement {
  return <LengthField {...props} {...useTextBinding({ control, name })} />;
}

export function FormStepperField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, StepperFieldProps>): ReactElement {
  return <StepperField {...props} {...useTextBinding({ control, name })} />;
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SelectFieldProps<unknown>>): ReactElement {
  return <SelectField<unknown> {...props} {...useFieldState({ control, name })} />;
}

export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SwitchRowProps>): ReactElement {
  const { value, onChange } = useFieldState({ control, name });
  return (
    <Card style={{ paddingVertical: SPACING.xs }}>
      <SwitchRow {...props} value={value} onChange={onChange} />
    </Card>
  );
}

export function FormSegmentedField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SegmentedFieldProps<unknown>>): ReactElement {
  return <SegmentedField<unknown> {...props} {...useFieldState({ control, name })} />;
}
