import { z } from 'zod';
import { fatItems } from '@/lib/db/schema/fat';
import { createRequiredTextField } from '@/lib/forms/fields';

export const fatDeviceRules = z.object({
  name: createRequiredTextField('Give the device a name.'),
});

export const fatItemRules = z.object({
  heading: z.enum(fatItems.heading.enumValues, 'Choose a heading.'),
  programBlock: z.string().nullable(),
  text: createRequiredTextField('Say what to check.'),
  result: z.enum(fatItems.result.enumValues),
  testedAt: z.iso.datetime().nullable(),
});
