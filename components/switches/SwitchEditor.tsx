import type { ReactElement } from 'react';
import { FormSuggestField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useUnlistedGearNames } from '@/hooks/projects/useUnlistedGearNames';
import { useProject } from '@/hooks/useProject';
import { saveChildRow } from '@/lib/projects/childRows';
import { switchFormSchema, toSwitchFormValues } from '@/lib/switches/switchForms';
import type { NetworkSwitch } from '@/lib/switches/switchPlans';
import { addPorts } from '@/lib/switches/writeSwitches';
import { PortSeriesField } from './PortSeriesField';

export function SwitchEditor({
  networkSwitch,
}: {
  networkSwitch: NetworkSwitch | undefined;
}): ReactElement {
  const projectId = useProject().id;
  const id = networkSwitch?.id;
  const suggestions = useUnlistedGearNames('switches', 'switch');
  const form = useRecordForm({
    draftKey: { formName: 'switches', recordId: id, projectId },
    schema: switchFormSchema,
    initialValues: toSwitchFormValues(networkSwitch),
    async save(transaction, { newPorts, ...values }) {
      const savedSwitch = await saveChildRow(transaction, 'switches', { projectId, id }, values);
      if (newPorts) await addPorts(transaction, savedSwitch, newPorts);
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={networkSwitch ? 'Edit switch' : 'New switch'}>
      <FormSuggestField control={control} name="name" label="Name" suggestions={suggestions} />
      <FormTextField
        control={control}
        name="mgmtIp"
        label="Management address"
        placeholder="Optional: 192.168.1.2/24"
        keyboard="punctuation"
        isMonospace
      />
      {networkSwitch ? null : <PortSeriesField control={control} name="newPorts" />}
      <FormTextField
        control={control}
        name="programmingNotes"
        label="Programming notes"
        placeholder="Optional: trunks, QoS, IGMP, firmware"
        hint="These are printed, so leave passwords out."
        multiline
      />
    </FormScreen>
  );
}
