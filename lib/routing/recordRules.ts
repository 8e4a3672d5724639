import { z } from 'zod';
import { routes } from '@/lib/db/schema/routing';
import { createRequiredTextField } from '@/lib/forms/fields';

export const routeRules = z.object({
  source: createRequiredTextField('Say where the signal comes from.'),
  destination: createRequiredTextField('Say where the signal goes.'),
  signal: z.enum(routes.signal.enumValues, 'Choose a signal type.'),
  cableRunId: z.string().nullable(),
  note: z.string().nullable(),
});
