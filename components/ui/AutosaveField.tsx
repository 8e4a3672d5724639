import type { ReactElement } from 'react';
import { useAutosave } from '@/hooks/forms/useAutosave';
import type { AutosaveOptions } from '@/hooks/forms/useAutosave';
import { Button } from './Button';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type AutosaveFieldProps = AutosaveOptions &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

/** A text field that stores each keystroke. Give it a `key` that names its record. */
export function AutosaveField({
  initialText,
  save,
  ...fieldProps
}: AutosaveFieldProps): ReactElement {
  const { text, error, changeText, retry } = useAutosave({ initialText, save });
  const trailing = error ? (
    <Button label="Retry" variant="text" onPress={retry} />
  ) : (
    fieldProps.trailing
  );
  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      error={error}
      trailing={trailing}
    />
  );
}
