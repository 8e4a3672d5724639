import { z } from 'zod';
import { DEFAULT_LABEL_SCHEME } from '@/lib/cables/labelScheme';
import { heatshrinkRules } from '@/lib/cables/recordRules';
import { parseNumberedName } from '@/lib/text/numberedName';

export const standardRules = heatshrinkRules.safeExtend({
  labelScheme: z
    .string()
    .refine(
      (scheme) => parseNumberedName(scheme) !== null,
      `Include the first number, as in ${DEFAULT_LABEL_SCHEME}.`,
    )
    .nullable(),
});

export const cableTypeStandardRules = z.object({
  labelPrefix: z.string().regex(/^\S+$/, 'Leave out the spaces.').nullable(),
});
