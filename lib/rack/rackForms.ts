import { z } from 'zod';
import {
  allowBlank,
  createNumberField,
  createRequiredTextField,
  parseLengthField,
} from '@/lib/forms/fields';
import type { RowValues } from '@/lib/projects/childRows';
import type { LengthInput } from '@/lib/units/changeInputUnit';
import { formatLengthInput } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';
import { formatNumberInput } from '@/lib/units/number';
import { formatCurrentInput, toMilliamps } from './current';
import type { Gear, Plug } from './gear';
import { MAX_DEPTH } from './limits';
import type { RackSettings } from './rackSettings';
import { gearRules, rackSettingsRules } from './recordRules';

interface GearFormValues {
  name: string;
  ru: string;
  depth: LengthInput;
  plug: Plug | null;
  plugCount: string;
  rackScrews: boolean;
  drawA: string;
}

/** Parses typed amps into milliamps, then checks them with `rule`. */
function createCurrentField(rule: z.ZodNumber, example: string): z.ZodType<number, string> {
  return createNumberField(z.transform(toMilliamps).pipe(rule), example);
}

export function createGearFormSchema(
  storedGear?: Gear,
): z.ZodType<RowValues<'gear'>, GearFormValues> {
  const { shape } = gearRules;
  const depthField = z
    .object({ text: createRequiredTextField('Type the depth.'), unit: shape.depthUnit })
    .transform(({ text, unit }, context) => {
      const limits = { maxLength: MAX_DEPTH, allowZero: true };
      const result = parseLengthField(text, { ...limits, unit, storedLength: storedGear?.depth });
      if (result.ok) return { depth: result.value, depthUnit: unit };
      context.addIssue({ code: 'custom', path: ['text'], message: result.message });
      return z.NEVER;
    });

  return z
    .object({
      name: shape.name,
      ru: createNumberField(shape.ru, '2'),
      depth: depthField,
      plug: shape.plug.nullable().pipe(shape.plug),
      plugCount: createNumberField(shape.plugCount, '1'),
      rackScrews: shape.rackScrews,
      drawA: allowBlank(createCurrentField(shape.drawA.unwrap(), '2.5')),
    })
    .transform(({ depth, ...values }) => ({ ...values, ...depth }));
}

export function toGearFormValues(gear: Gear | undefined, defaultUnit: SmallUnit): GearFormValues {
  const unit = gear?.depthUnit ?? defaultUnit;
  return {
    name: gear?.name ?? '',
    ru: formatNumberInput(gear?.ru ?? 1),
    depth: { text: formatLengthInput(gear?.depth, unit), unit },
    plug: gear?.plug ?? null,
    plugCount: formatNumberInput(gear?.plugCount ?? 1),
    rackScrews: gear?.rackScrews ?? true,
    drawA: formatCurrentInput(gear?.drawA ?? null),
  };
}

export const rackSettingsFormSchema = rackSettingsRules.extend({
  screwsPerRu: createNumberField(rackSettingsRules.shape.screwsPerRu, '4'),
  circuitCapacityA: createCurrentField(rackSettingsRules.shape.circuitCapacityA, '16'),
  circuitLoadFactor: createNumberField(rackSettingsRules.shape.circuitLoadFactor, '0.8'),
});

export type RackSettingsFormValues = z.input<typeof rackSettingsFormSchema>;

export function toRackSettingsFormValues(settings: RackSettings): RackSettingsFormValues {
  return {
    screwsPerRu: formatNumberInput(settings.screwsPerRu),
    circuitCapacityA: formatCurrentInput(settings.circuitCapacityA),
    circuitLoadFactor: formatNumberInput(settings.circuitLoadFactor),
    roomId: settings.roomId,
  };
}
