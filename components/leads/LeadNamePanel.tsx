import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useGlobalRows } from '@/hooks/useDatabase';
import { useWrite } from '@/hooks/useWrite';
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
  const write = useWrite();
  const otherLeads = listLeads(useGlobalRows('savedLeads')).filter(({ id }) => id !== lead?.id);
  const { control, handleSubmit } = useForm<{ name: string }>({
    defaultValues: { name: lead?.name ?? '' },
    resolver: standardSchemaResolver(createLeadNameSchema(otherLeads)),
  });
  // A ref, because a second tap can arrive before a state update has rendered.
  const isSavingRef = useRef(false);

  async function submitName(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await handleSubmit(async ({ name }) => {
      if (await write((transaction) => save(transaction, name))) onSaved(name);
    })();
    isSavingRef.current = false;
  }

  return (
    <Panel
      title={lead ? 'Rename lead' : 'Save as a lead'}
      onClose={onClose}
      footer={<Button label="Save lead" onPress={submitName} />}
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          keyboard="name"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitName}
          hint="A lead keeps the cable, both ends and the colours, and is offered in every project."
        />
      </ScrollBody>
    </Panel>
  );
}
