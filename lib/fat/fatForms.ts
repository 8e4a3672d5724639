import { z } from 'zod';
import { createOptionalTextField } from '@/lib/forms/fields';
import { KIND_LABELS } from './deviceKinds';
import type { DeviceKind } from './deviceKinds';
import type { FatItem } from './fat';
import { fatDeviceRules, fatItemRules } from './recordRules';

export const deviceFormSchema = fatDeviceRules.extend({
  /** The kind whose starter items are added on save. */
  starterKind: z.enum(['none', ...(Object.keys(KIND_LABELS) as DeviceKind[])]),
});

const { heading, text } = fatItemRules.shape;

export const itemFormSchema = z.object({
  text,
  heading: heading.nullable().pipe(heading),
  programBlock: createOptionalTextField(),
});

export function toItemFormValues(item: Partial<FatItem> = {}): z.input<typeof itemFormSchema> {
  return {
    text: item.text ?? '',
    heading: item.heading ?? null,
    programBlock: item.programBlock ?? '',
  };
}
