import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { PickerField } from '@/components/ui/PickerField';
import { useExportSettings } from '@/hooks/export/useExportSettings';
import { useGlobalRows } from '@/hooks/useDatabase';
import { CONTACT_ROLE_LABELS } from '@/lib/contacts/contacts';
import type { ContactRole } from '@/lib/contacts/contacts';
import { PRESET_ID_COLUMNS } from '@/lib/report/exportSettings';
import { joinDetails } from '@/lib/text/phrases';

/** Chooses the report's To or From card. */
export function ContactField({ contactRole }: { contactRole: ContactRole }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { settings, updateSettings } = useExportSettings();
  const label = CONTACT_ROLE_LABELS[contactRole];
  const column = PRESET_ID_COLUMNS[contactRole];
  const allContacts = useGlobalRows('contactPresets');
  const chosenContact = allContacts.find(({ id }) => id === settings[column]);
  const contacts = allContacts.filter(
    (contact) => contact.role === contactRole || contact === chosenContact,
  );

  function openNewContact(): void {
    const params = { role: contactRole, exportProjectId: settings.projectId };
    router.navigate({ pathname: `/settings/contact/${NEW_RECORD_ID}`, params });
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={chosenContact?.name}
        placeholder="None"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={label} onClosed={() => setIsOpen(false)}>
          {(close) => (
            <>
              <OptionRow
                label="None"
                isSelected={!chosenContact}
                onPress={() => close(() => updateSettings({ [column]: null }))}
              />
              {contacts.map((contact) => (
                <OptionRow
                  key={contact.id}
                  label={contact.name}
                  description={joinDetails(contact.company, contact.phone, contact.email)}
                  isSelected={contact === chosenContact}
                  onPress={() => close(() => updateSettings({ [column]: contact.id }))}
                />
              ))}
              <OptionRow
                label="New contact"
                color="accent"
                leading={<Icon icon={Plus} color="accent" />}
                onPress={() => close(openNewContact)}
              />
              {allContacts.length > 0 ? (
                <OptionRow
                  label="Edit contacts"
                  color="accent"
                  leading={<Icon icon={Pencil} color="accent" />}
                  onPress={() => close(() => router.navigate('/settings/contacts'))}
                />
              ) : null}
            </>
          )}
        </Sheet>
      ) : null}
    </>
  );
}
