import { z } from 'zod';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';
import { findAddressError } from './address';

const addressRule = z.string().superRefine((address, context) => {
  const message = findAddressError(address);
  if (message) context.addIssue(message);
});

export const switchRules = z.object({
  name: createRequiredTextField('Give the switch a name.'),
  mgmtIp: addressRule.nullable(),
  programmingNotes: z.string(),
});

export const switchPortRules = z.object({
  port: createRequiredTextField('Name the port, such as 1 or 1/A1.'),
  // IEEE 802.1Q reserves 0 and 4095.
  vlan: createIntegerRule(1, 4094).nullable(),
  poe: z.boolean(),
  desc: z.string().nullable(),
});
