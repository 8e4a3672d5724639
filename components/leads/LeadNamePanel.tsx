import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms/FormFields';
import { FormPanel } from '@/components/forms/FormPanel';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGlobalRows } from '@/hooks/useDatabase';
import type { Transaction } from '@/lib/db/repository';
import type { Lead } from '@/lib/leads/commonLeads';
import { createLeadNameSchema, listLeads } from '@/lib/leads/leads';

interface LeadNamePanelProps {
  /** The lead to rename. Omit it for a new lead. */
  lead?: Lead;
  save(transaction: Transaction, name: string): Promise<void>;
  onSaved(name: string): void;
  onClose(): void;
}

export function LeadNamePanel({ lead, save, onSaved, onClose }: LeadNamePanelProps): ReactElement {
  const otherLeads = listLeads(useGlobalRows('savedLeads')).filter(({ id }) => id !== lead?.id);
  const form = useRecordForm({
    draftKey: { formName: 'leadName', recordId: lead?.id },
    schema: createLeadNameSchema(otherLeads),
    initialValues: { name: lead?.name ?? '' },
    async save(transaction, { name }) {
      await save(transaction, name);
      return name;
    },
    onSaved,
  });

  return (
    <FormPanel
      form={form}
      title={lead ? 'Rename lead' : 'Save as a lead'}
      submitLabel="Save lead"
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        keyboard="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        hint="A lead keeps the cable, both ends and the colours, and is offered in every project."
      />
    </FormPanel>
  );
}
