import type { z } from 'zod';
import { createNumberField } from '@/lib/forms/fields';
import { formatNumberInput } from '@/lib/units/number';
import { returnItemRules } from './recordRules';
import type { ReturnItem } from './returns';

export const returnFormSchema = returnItemRules.extend({
  qty: createNumberField(returnItemRules.shape.qty, '2'),
});

export function toReturnFormValues(
  returnItem: ReturnItem | undefined,
): z.input<typeof returnFormSchema> {
  return {
    item: returnItem?.item ?? '',
    qty: formatNumberInput(returnItem?.qty ?? 1),
    reason: returnItem?.reason ?? '',
    status: returnItem?.status ?? 'pending',
  };
}
