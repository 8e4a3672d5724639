import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContactEditor } from '@/components/contacts/ContactEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useGlobalRows } from '@/hooks/useDatabase';

export default function ContactEditorRoute(): ReactElement {
  const { contactId, role, exportProjectId } = useLocalSearchParams<{
    contactId: string;
    role?: string;
    exportProjectId?: string;
  }>();
  const contacts = useGlobalRows('contactPresets');
  return (
    <RecordRoute recordId={contactId} records={contacts}>
      {(contact) => (
        <ContactEditor
          contact={contact}
          defaultRole={role === 'from' ? 'from' : 'to'}
          projectId={exportProjectId}
        />
      )}
    </RecordRoute>
  );
}
