import type { ReactElement } from 'react';
import { FormSegmentedField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { contactFormSchema, toContactFormValues } from '@/lib/contacts/contactForm';
import { CONTACT_ROLE_LABELS, saveContact } from '@/lib/contacts/contacts';
import type { Contact, ContactRole } from '@/lib/contacts/contacts';
import { PRESET_ID_COLUMNS, updateExportSettings } from '@/lib/report/exportSettings';

interface ContactEditorProps {
  contact: Contact | undefined;
  defaultRole: ContactRole;
  /** The project whose Export screen opened the form. Saving chooses the contact there. */
  projectId?: string;
}

export function ContactEditor({
  contact,
  defaultRole,
  projectId,
}: ContactEditorProps): ReactElement {
  const form = useRecordForm({
    draftKey: { formName: 'contact', recordId: contact?.id },
    schema: contactFormSchema,
    initialValues: toContactFormValues(contact, defaultRole),
    async save(transaction, details) {
      const { id, role } = await saveContact(transaction, contact, details);
      if (projectId)
        await updateExportSettings(transaction, projectId, { [PRESET_ID_COLUMNS[role]]: id });
    },
  });
  const { control } = form;
  const optional = { control, placeholder: 'Optional' };

  return (
    <FormScreen form={form} title={contact ? 'Edit contact' : 'New contact'}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        keyboard="name"
        autoFocus={!contact}
      />
      <FormTextField {...optional} name="company" label="Company" keyboard="name" />
      <FormTextField {...optional} name="phone" label="Phone" keyboard="phone" />
      <FormTextField {...optional} name="email" label="Email" keyboard="email" />
      <FormSegmentedField
        control={control}
        name="role"
        label="Used as"
        options={toOptions(CONTACT_ROLE_LABELS)}
        hint="To is whoever receives a report. From is you or a colleague."
      />
    </FormScreen>
  );
}
