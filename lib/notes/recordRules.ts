import { z } from 'zod';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';
import { RETURN_STATUSES } from './returns';

export const returnItemRules = z.object({
  item: createRequiredTextField('Say what is going back.'),
  qty: createIntegerRule(QUANTITY_LIMITS.min, QUANTITY_LIMITS.max),
  reason: createRequiredTextField('Say why it is going back.'),
  status: z.enum(RETURN_STATUSES),
});
