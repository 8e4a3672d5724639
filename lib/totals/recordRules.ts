import { z } from 'zod';
import { createIntegerRule } from '@/lib/forms/fields';
import { MAX_REEL_LENGTH, MAX_SPARE_PERCENT } from './totalsSettings';

export const totalsSettingsRules = z.object({
  sparePercent: createIntegerRule(0, MAX_SPARE_PERCENT).nullable(),
  reelLength: createIntegerRule(1, MAX_REEL_LENGTH.m).nullable(),
});
