import type { ReactElement } from 'react';
import {
  FormSegmentedField,
  FormStepperField,
  FormSuggestField,
} from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { returnFormSchema, toReturnFormValues } from '@/lib/notes/returnForm';
import { RETURN_STATUS_LABELS } from '@/lib/notes/returns';
import type { ReturnItem } from '@/lib/notes/returns';

const COMMON_REASONS = ['Faulty', 'Not needed', 'Wrong item', 'Damaged in transit'];

export function ReturnEditor({ returnItem }: { returnItem: ReturnItem | undefined }): ReactElement {
  const itemNames = useKnownNames(['gear', 'amps', 'switches', 'endpoints']);
  const form = useChildRowForm({
    table: 'returnItems',
    rowId: returnItem?.id,
    schema: returnFormSchema,
    initialValues: toReturnFormValues(returnItem),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={returnItem ? 'Edit return' : 'New return'}>
      <FormSuggestField control={control} name="item" label="Item" suggestions={itemNames} />
      <FormStepperField control={control} name="qty" label="Quantity" {...QUANTITY_LIMITS} />
      <FormSuggestField
        control={control}
        name="reason"
        label="Reason"
        keyboard="text"
        suggestions={COMMON_REASONS}
      />
      <FormSegmentedField
        control={control}
        name="status"
        label="Status"
        options={toOptions(RETURN_STATUS_LABELS)}
      />
    </FormScreen>
  );
}
