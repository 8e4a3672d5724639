import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';

export type Contact = Row<'contactPresets'>;
export type ContactRole = Contact['role'];
type ContactDetails = Omit<Contact, 'id' | 'sortOrder'>;

export const CONTACT_ROLE_LABELS: Record<ContactRole, string> = { to: 'To', from: 'From' };

export async function saveContact(
  transaction: Transaction,
  storedContact: Contact | undefined,
  details: ContactDetails,
): Promise<Contact> {
  const identity = storedContact ?? {
    id: transaction.createId(),
    sortOrder: await transaction.getNextSortOrder('contactPresets'),
  };
  const contact = { ...identity, ...details };
  await transaction.saveRows('contactPresets', [contact]);
  return contact;
}
