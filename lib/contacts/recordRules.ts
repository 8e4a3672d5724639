import { z } from 'zod';

export const contactPresetRules = z.object({
  role: z.enum(['to', 'from']),
  name: z.string().trim().min(1, 'Give the contact a name.'),
  email: z
    .email({ pattern: z.regexes.unicodeEmail, error: 'Type an address such as shop@example.com.' })
    .nullable(),
});
