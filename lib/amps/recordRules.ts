import { z } from 'zod';
import { ampChannels } from '@/lib/db/schema/amps';
import { createRequiredTextField } from '@/lib/forms/fields';

function createRangeRule(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export const ampRules = z.object({ name: createRequiredTextField('Give the amplifier a name.') });

export const ampChannelRules = z.object({
  output: createRequiredTextField('Name the output, such as 1 or A.'),
  destination: z.string().nullable(),
  mode: z.enum(ampChannels.mode.enumValues),
  loadOhms: createRangeRule(0.5, 100_000, 'Use a load from 0.5 to 100,000 Ω.').nullable(),
  tapWatts: createRangeRule(
    0.1,
    10_000,
    'The taps must add up to between 0.1 and 10,000 W.',
  ).nullable(),
  gainDb: createRangeRule(-100, 60, 'Use a gain from −100 to +60 dB.').nullable(),
  limiter: z.string().nullable(),
});
