import type { ReactElement } from 'react';
import { FormSwitchField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { SaveAndNextButton } from '@/components/projects/SaveAndNextButton';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useSwitch } from '@/hooks/switches/useSwitches';
import { listPortNames } from '@/lib/switches/portNames';
import { createPortFormSchema, toPortFormValues } from '@/lib/switches/switchForms';
import type { Port } from '@/lib/switches/switchPlans';
import { DescriptionField, VlanField } from './PortFields';
import { PortMap } from './PortMap';

export function PortEditor({ port }: { port: Port }): ReactElement {
  const plan = useSwitch(port.switchId);
  const ports = plan?.ports ?? [];
  const nextPort = ports[ports.findIndex(({ id }) => id === port.id) + 1];
  const otherNames = listPortNames(ports.filter(({ id }) => id !== port.id));
  const form = useChildRowForm({
    table: 'switchPorts',
    rowId: port.id,
    schema: createPortFormSchema(port.switchId, otherNames),
    initialValues: toPortFormValues(port),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={`Port ${port.port}`}
      subtitle={plan?.networkSwitch.name}
      secondaryAction={
        nextPort ? <SaveAndNextButton form={form} nextParams={{ portId: nextPort.id }} /> : null
      }
    >
      {plan ? (
        <PortMap ports={ports} vlanColours={plan.vlanColours} highlightedIds={new Set([port.id])} />
      ) : null}
      <FormTextField
        control={control}
        name="port"
        label="Port"
        keyboard="punctuation"
        isMonospace
      />
      <VlanField control={control} name="vlan" />
      <FormSwitchField control={control} name="poe" label="PoE" />
      <DescriptionField control={control} name="desc" />
    </FormScreen>
  );
}
