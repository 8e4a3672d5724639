import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormScreen } from '@/components/forms/FormScreen';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { listPortNames, proposeFirstPortName } from '@/lib/switches/portNames';
import { createPortSeriesField } from '@/lib/switches/switchForms';
import type { SwitchPlan } from '@/lib/switches/switchPlans';
import { describePortNames } from '@/lib/switches/wording';
import { addPorts } from '@/lib/switches/writeSwitches';
import { PortMap } from './PortMap';
import { PortSeriesField } from './PortSeriesField';

export function AddPortsScreen({ plan }: { plan: SwitchPlan }): ReactElement {
  const { id, networkSwitch, ports, vlanColours } = plan;
  const form = useRecordForm({
    draftKey: { formName: 'addPorts', recordId: id, projectId: networkSwitch.projectId },
    schema: z.object({ newPorts: createPortSeriesField(listPortNames(ports)) }),
    initialValues: { newPorts: { firstName: proposeFirstPortName(ports), count: 8 } },
    save: (transaction, { newPorts }) => addPorts(transaction, networkSwitch, newPorts),
    describeUndo: ({ newPorts }) => `Added ${describePortNames(newPorts)}`,
  });
  return (
    <FormScreen form={form} title="Add ports" subtitle={networkSwitch.name} submitLabel="Add">
      <PortMap ports={ports} vlanColours={vlanColours} />
      <PortSeriesField control={form.control} name="newPorts" />
    </FormScreen>
  );
}
