import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import type { RecordForm } from '@/hooks/forms/useRecordForm';

interface SaveAndNextButtonProps<Values extends FieldValues> {
  form: Pick<RecordForm<Values, unknown>, 'submitAndContinue' | 'getValues'>;
  /** The route parameters of the next record. The route must key its form by them. */
  nextParams: Record<string, string>;
}

/** Saves the form, then edits the next existing record on the same route. */
export function SaveAndNextButton<Values extends FieldValues>({
  form,
  nextParams,
}: SaveAndNextButtonProps<Values>): ReactElement {
  const saveAndOpenNext = (): Promise<void> =>
    form.submitAndContinue(() => {
      router.setParams(nextParams);
      return form.getValues();
    });
  return <Button label="Save and next" variant="secondary" onPress={saveAndOpenNext} />;
}
