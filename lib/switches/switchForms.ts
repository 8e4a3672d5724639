import { intersectionBy } from 'es-toolkit';
import { z } from 'zod';
import { allowBlank, createNumberField, createOptionalTextField } from '@/lib/forms/fields';
import { requireUnusedName } from '@/lib/forms/unusedName';
import type { RowValues } from '@/lib/projects/childRows';
import { toNameKey } from '@/lib/text/search';
import { formatNumberInput } from '@/lib/units/number';
import { buildPortSeries } from './portNames';
import { switchPortRules, switchRules } from './recordRules';
import type { NetworkSwitch, Port } from './switchPlans';

const portRules = switchPortRules.shape;

export const vlanField = createNumberField(portRules.vlan.unwrap(), '10');

export interface PortSeries {
  firstName: string;
  count: number;
}

/** Turns a series into the names of new ports, none of which may be among `takenNames`. */
export function createPortSeriesField(
  takenNames: readonly string[],
): z.ZodType<string[], PortSeries> {
  return z.custom<PortSeries>().transform(({ firstName, count }, context) => {
    const names = buildPortSeries(firstName.trim(), count).filter(Boolean);
    const [takenName] = intersectionBy(names, takenNames, toNameKey);
    if (names.length < count) context.addIssue('Give the first port a number, such as 1 or 1/A1.');
    else if (takenName) context.addIssue(`The switch already has port ${takenName}.`);
    return names;
  });
}

export const switchFormSchema = switchRules.extend({
  mgmtIp: allowBlank(switchRules.shape.mgmtIp.unwrap()),
  programmingNotes: z.string().trim(),
  /** Null for an existing switch. */
  newPorts: createPortSeriesField([]).nullable(),
});

export function toSwitchFormValues(
  networkSwitch: NetworkSwitch | undefined,
): z.input<typeof switchFormSchema> {
  return {
    name: networkSwitch?.name ?? '',
    mgmtIp: networkSwitch?.mgmtIp ?? '',
    programmingNotes: networkSwitch?.programmingNotes ?? '',
    newPorts: networkSwitch ? null : { firstName: '1', count: 24 },
  };
}

interface PortFormValues {
  port: string;
  vlan: string;
  poe: boolean;
  desc: string;
}

export function createPortFormSchema(
  switchId: string,
  otherNames: readonly string[],
): z.ZodType<RowValues<'switchPorts'>, PortFormValues> {
  return switchPortRules
    .extend({
      port: requireUnusedName(portRules.port, otherNames, 'The switch already has this port.'),
      vlan: allowBlank(vlanField),
      desc: createOptionalTextField(),
    })
    .transform((values) => ({ ...values, switchId }));
}

export function toPortFormValues({ port, vlan, poe, desc }: Port): PortFormValues {
  return { port, vlan: formatNumberInput(vlan), poe, desc: desc ?? '' };
}
