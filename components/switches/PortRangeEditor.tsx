import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSegmentedField, FormSelectField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Columns } from '@/components/ui/Columns';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { listIds } from '@/lib/db/rows';
import { listPortNames } from '@/lib/switches/portNames';
import { rangeFormSchema, toRangeFormValues } from '@/lib/switches/rangeForm';
import { listPortRange } from '@/lib/switches/switchPlans';
import type { SwitchPlan } from '@/lib/switches/switchPlans';
import { describePortNames } from '@/lib/switches/wording';
import { formatCount } from '@/lib/text/phrases';
import { DescriptionField, VlanField } from './PortFields';
import { PortMap } from './PortMap';

const CHANGE_OPTIONS = toOptions({ keep: 'Keep', set: 'Set', clear: 'Clear' });
const POE_OPTIONS = toOptions({ keep: 'Keep', on: 'On', off: 'Off' });

interface PortRangeEditorProps {
  plan: SwitchPlan;
  /** The port that the range starts with. */
  initialPortId?: string;
}

export function PortRangeEditor({ plan, initialPortId }: PortRangeEditorProps): ReactElement {
  const { networkSwitch, ports, vlanColours } = plan;
  const sanitizePortId = (portId: string): string =>
    listIds(ports).includes(portId) ? portId : '';
  const form = useRecordForm({
    draftKey: { formName: 'portRange', recordId: plan.id, projectId: networkSwitch.projectId },
    schema: rangeFormSchema,
    initialValues: toRangeFormValues(ports, initialPortId),
    save: (transaction, edit) =>
      transaction.updateRows('switchPorts', listIds(listPortRange(ports, edit)), edit.patch),
    describeUndo: (edit) =>
      `Changed ${describePortNames(listPortNames(listPortRange(ports, edit)))}`,
    sanitizeDraft: (values) => ({
      ...values,
      firstPortId: sanitizePortId(values.firstPortId),
      lastPortId: sanitizePortId(values.lastPortId),
    }),
  });
  const { control } = form;
  const [firstPortId, lastPortId, vlanAction, descriptionAction] = useWatch({
    control,
    name: ['firstPortId', 'lastPortId', 'vlan.action', 'desc.action'],
  });
  const rangeIds = new Set(listIds(listPortRange(ports, { firstPortId, lastPortId })));
  const portOptions = ports.map(({ id, port, desc }) => ({
    value: id,
    label: port,
    description: desc ?? undefined,
  }));

  return (
    <FormScreen
      form={form}
      title="Edit a range"
      subtitle={networkSwitch.name}
      submitLabel={`Change ${formatCount(rangeIds.size, 'port')}`}
    >
      <PortMap ports={ports} vlanColours={vlanColours} highlightedIds={rangeIds} />
      <Columns>
        <FormSelectField
          control={control}
          name="firstPortId"
          label="From port"
          options={portOptions}
        />
        <FormSelectField
          control={control}
          name="lastPortId"
          label="To port"
          options={portOptions}
        />
      </Columns>
      <FormSegmentedField
        control={control}
        name="vlan.action"
        label="VLAN"
        options={CHANGE_OPTIONS}
      />
      {vlanAction === 'set' ? <VlanField control={control} name="vlan.text" /> : null}
      <FormSegmentedField control={control} name="poe" label="PoE" options={POE_OPTIONS} />
      <FormSegmentedField
        control={control}
        name="desc.action"
        label="Description"
        options={CHANGE_OPTIONS}
      />
      {descriptionAction === 'set' ? <DescriptionField control={control} name="desc.text" /> : null}
    </FormScreen>
  );
}
