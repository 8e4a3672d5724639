import type { z } from 'zod';
import { toNameKey } from '@/lib/text/search';

/** Makes `field` reject any of `takenNames`, whatever its case, accents or spacing. */
export function requireUnusedName(
  field: z.ZodType<string, string>,
  takenNames: readonly string[],
  message: string,
): z.ZodType<string, string> {
  const takenKeys = new Set(takenNames.map(toNameKey));
  return field.refine((name) => !takenKeys.has(toNameKey(name)), message);
}
