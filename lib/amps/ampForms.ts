import { z } from 'zod';
import {
  allowBlank,
  createNumberField,
  createOptionalTextField,
  createParsedField,
} from '@/lib/forms/fields';
import { requireUnusedName } from '@/lib/forms/unusedName';
import type { RowValues } from '@/lib/projects/childRows';
import { formatNumberInput } from '@/lib/units/number';
import { getTapLoad, isConstantVoltage } from './channels';
import type { Channel, ChannelMode } from './channels';
import { parseTaps } from './parseTaps';
import { ampChannelRules, ampRules } from './recordRules';
import { formatOhms, formatWatts, MODE_LABELS } from './wording';

export const ampFormSchema = ampRules.extend({
  /** The channels to add, which is 0 for an existing amp. */
  channelCount: z.number(),
  mode: ampChannelRules.shape.mode,
});

export interface ChannelFormValues {
  output: string;
  destination: string;
  mode: ChannelMode;
  loadOhms: string;
  tapWatts: string;
  gainDb: string;
  limiter: string;
}

const rules = ampChannelRules.shape;
const tapsField = createParsedField(parseTaps).pipe(rules.tapWatts.unwrap());

export function createChannelFormSchema(
  ampId: string,
  otherOutputs: readonly string[],
): z.ZodType<RowValues<'ampChannels'>, ChannelFormValues> {
  const fields = z.object({
    output: requireUnusedName(rules.output, otherOutputs, 'Another channel has this output.'),
    destination: createOptionalTextField(),
    mode: rules.mode,
    loadOhms: allowBlank(createNumberField(rules.loadOhms.unwrap(), '8')),
    tapWatts: allowBlank(tapsField),
    gainDb: allowBlank(createNumberField(rules.gainDb.unwrap(), '-6')),
    limiter: createOptionalTextField(),
  });
  return z
    .custom<ChannelFormValues>()
    .transform((values) => (isConstantVoltage(values.mode) ? values : { ...values, tapWatts: '' }))
    .pipe(fields)
    .transform((values) => ({ ...values, ampId }));
}

export function toChannelFormValues(channel: Channel): ChannelFormValues {
  return {
    output: channel.output,
    destination: channel.destination ?? '',
    mode: channel.mode,
    loadOhms: formatNumberInput(channel.loadOhms),
    tapWatts: formatNumberInput(channel.tapWatts),
    gainDb: formatNumberInput(channel.gainDb),
    limiter: channel.limiter ?? '',
  };
}

/** Describes "90 W at 70 V is 55.6 Ω", or returns null while `tapsText` gives no load. */
export function describeTypedTaps(mode: ChannelMode, tapsText: string): string | null {
  const tapWatts = tapsField.safeParse(tapsText).data ?? null;
  const loadOhms = getTapLoad({ mode, tapWatts });
  if (tapWatts === null || loadOhms === null) return null;
  return `${formatWatts(tapWatts)} at ${MODE_LABELS[mode]} is ${formatOhms(loadOhms)}`;
}
