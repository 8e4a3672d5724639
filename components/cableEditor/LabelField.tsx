import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import { useCableValues } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { getProposedLabel } from '@/lib/cables/cableForm';

/** Shows the proposed label until the user types one. A cleared field falls back to the proposal. */
export function LabelField({ form }: { form: CableForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'label' });
  const proposedLabel = getProposedLabel(useCableValues(form), form.context);
  return (
    <TextField
      label="Label"
      keyboard="code"
      isMonospace
      selectTextOnFocus={field.value === null}
      value={field.value ?? proposedLabel}
      placeholder={proposedLabel || 'Proposed from the cable type'}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
