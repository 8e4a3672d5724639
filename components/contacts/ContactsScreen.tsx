import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { Badge } from '@/components/ui/Badge';
import { Illustration } from '@/components/ui/Illustration';
import { createDeleteItem, createEditItem } from '@/components/ui/menuItems';
import { RowCard } from '@/components/ui/RowCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { Text } from '@/components/ui/Text';
import { useGlobalRows } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import { CONTACT_ROLE_LABELS } from '@/lib/contacts/contacts';
import type { Contact } from '@/lib/contacts/contacts';
import { joinDetails } from '@/lib/text/phrases';

const CONTACT_CARD_DRAWING = (
  <Illustration
    shapes="M58 34h96a6 6 0 0 1 6 6v50a6 6 0 0 1-6 6h-6V52a6 6 0 0 0-6-6H52v-6a6 6 0 0 1 6-6zM46 46h96a6 6 0 0 1 6 6v52a6 6 0 0 1-6 6H46a6 6 0 0 1-6-6V52a6 6 0 0 1 6-6z"
    lines="M60 70a8 8 0 1 0 16 0a8 8 0 1 0-16 0M53 96a15 13 0 0 1 30 0M96 80h38M96 92h26"
    accentLines="M96 66h32"
  />
);

const openEditor = (contactId: string): void => router.navigate(`/settings/contact/${contactId}`);

function ContactCard({ contact }: { contact: Contact }): ReactElement {
  const { id, role, name, company, phone, email } = contact;
  const { showMenu } = useOverlays();
  const write = useWrite();
  const editContact = (): void => openEditor(id);
  const deleteContact = (): Promise<boolean> =>
    write((transaction) => transaction.deleteRows('contactPresets', [id]), {
      undoMessage: `Deleted ${name}`,
    });

  return (
    <RowCard
      header={
        <>
          <Text variant="strong" grow>
            {name}
          </Text>
          <Badge label={CONTACT_ROLE_LABELS[role]} />
        </>
      }
      onPress={editContact}
      onOpenMenu={() =>
        showMenu({
          title: name,
          items: [createEditItem(editContact), createDeleteItem(deleteContact)],
        })
      }
    >
      {company ? <Text color="quiet">{company}</Text> : null}
      {phone || email ? (
        <Text variant="caption" color="quiet">
          {joinDetails(phone, email)}
        </Text>
      ) : null}
    </RowCard>
  );
}

export function ContactsScreen(): ReactElement {
  const contacts = useGlobalRows('contactPresets');
  const addContact = (): void => openEditor(NEW_RECORD_ID);
  return (
    <ListScreen
      title="Contact presets"
      items={contacts}
      renderItem={(contact) => <ContactCard contact={contact} />}
      addAction={{ label: 'Add contact', onPress: addContact }}
      emptyState={{
        drawing: CONTACT_CARD_DRAWING,
        title: 'No contacts yet',
        message: 'Save a To or From card once, then put it on any report.',
        action: { label: 'Add the first contact', icon: Plus, onPress: addContact },
      }}
    />
  );
}
