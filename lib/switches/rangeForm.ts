import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { createRequiredTextField } from '@/lib/forms/fields';
import { vlanField } from './switchForms';
import type { Port, PortRange } from './switchPlans';

/** What happens to one setting of every port in the range. `text` is read only for 'set'. */
interface SettingChange {
  action: 'keep' | 'set' | 'clear';
  text: string;
}

interface RangeFormValues extends PortRange {
  vlan: SettingChange;
  poe: 'keep' | 'on' | 'off';
  desc: SettingChange;
}

type PortPatch = Partial<Pick<Port, 'vlan' | 'poe' | 'desc'>>;

interface RangeEdit extends PortRange {
  patch: PortPatch;
}

/** Outputs undefined to keep the setting, null to clear it, or the value that `field` parses. */
function createChangeField<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null | undefined, SettingChange> {
  return z.custom<SettingChange>().transform(({ action, text }, context) => {
    if (action === 'keep') return undefined;
    if (action === 'clear') return null;
    const { data, error } = field.safeParse(text);
    error?.issues.forEach(({ message }) =>
      context.addIssue({ code: 'custom', path: ['text'], message }),
    );
    return data;
  });
}

const portIdField = createRequiredTextField('Choose a port.');

export const rangeFormSchema: z.ZodType<RangeEdit, RangeFormValues> = z
  .object({
    firstPortId: portIdField,
    lastPortId: portIdField,
    vlan: createChangeField(vlanField),
    poe: z
      .enum(['keep', 'on', 'off'])
      .transform((poe) => (poe === 'keep' ? undefined : poe === 'on')),
    desc: createChangeField(createRequiredTextField('Type a description, or choose Clear.')),
  })
  .transform(({ firstPortId, lastPortId, ...settings }) => ({
    firstPortId,
    lastPortId,
    patch: omitBy(settings, isUndefined),
  }))
  .refine(({ patch }) => Object.keys(patch).length > 0, {
    path: ['vlan', 'action'],
    message: 'Choose a VLAN, PoE or description to change.',
  });

/** Starts with the range from `firstPortId`, or the first port, to the last port. */
export function toRangeFormValues(ports: readonly Port[], firstPortId?: string): RangeFormValues {
  return {
    firstPortId: firstPortId ?? ports[0]?.id ?? '',
    lastPortId: ports.at(-1)?.id ?? '',
    vlan: { action: 'keep', text: '' },
    poe: 'keep',
    desc: { action: 'keep', text: '' },
  };
}
