import type { z } from 'zod';
import { createOptionalTextField } from '@/lib/forms/fields';
import type { Contact, ContactRole } from './contacts';
import { contactPresetRules } from './recordRules';

export const contactFormSchema = contactPresetRules.extend({
  company: createOptionalTextField(),
  phone: createOptionalTextField(),
  email: createOptionalTextField().pipe(contactPresetRules.shape.email),
});

export function toContactFormValues(
  contact: Contact | undefined,
  defaultRole: ContactRole,
): z.input<typeof contactFormSchema> {
  return {
    role: contact?.role ?? defaultRole,
    name: contact?.name ?? '',
    company: contact?.company ?? '',
    phone: contact?.phone ?? '',
    email: contact?.email ?? '',
  };
}
