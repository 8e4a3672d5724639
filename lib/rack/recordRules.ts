import { z } from 'zod';
import { gear } from '@/lib/db/schema/rack';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';
import { toMilliamps } from './current';
import {
  BREAKER_AMPS_LIMITS,
  DRAW_AMPS_LIMITS,
  MAX_DEPTH,
  PLUG_COUNT_LIMITS,
  RU_LIMITS,
  SCREWS_PER_RU_LIMITS,
} from './limits';

const LOAD_FACTOR_MESSAGE = 'Use 0.1 to 1, such as 0.8 for 80%.';

/** Checks a current in milliamps against limits in amps. */
function createCurrentRule({ min, max }: { min: number; max: number }): z.ZodNumber {
  const message = `Use ${min} to ${max} A.`;
  return z
    .number(message)
    .int(message)
    .min(toMilliamps(min), message)
    .max(toMilliamps(max), message);
}

export const gearRules = z.object({
  name: createRequiredTextField('Give the gear a name.'),
  ru: createIntegerRule(RU_LIMITS.min, RU_LIMITS.max),
  depth: createIntegerRule(0, MAX_DEPTH),
  depthUnit: z.enum(gear.depthUnit.enumValues),
  plug: z.enum(gear.plug.enumValues, 'Choose a power plug, or None.'),
  plugCount: createIntegerRule(PLUG_COUNT_LIMITS.min, PLUG_COUNT_LIMITS.max),
  rackScrews: z.boolean(),
  drawA: createCurrentRule(DRAW_AMPS_LIMITS).nullable(),
});

export const rackSettingsRules = z.object({
  screwsPerRu: createIntegerRule(SCREWS_PER_RU_LIMITS.min, SCREWS_PER_RU_LIMITS.max),
  circuitCapacityA: createCurrentRule(BREAKER_AMPS_LIMITS),
  circuitLoadFactor: z
    .number(LOAD_FACTOR_MESSAGE)
    .min(0.1, LOAD_FACTOR_MESSAGE)
    .max(1, LOAD_FACTOR_MESSAGE),
  roomId: z.string().nullable(),
});
