import type { Result } from '@/lib/fat/fat';
import type { ColorName } from '@/theme/colors';

export const RESULT_COLORS: Record<Result, ColorName> = {
  pass: 'good',
  fail: 'danger',
  na: 'quiet',
  untested: 'ink',
};
