import { toMicrometres } from '@/lib/units/length';

export const RU_LIMITS = { min: 0, max: 48 };
export const PLUG_COUNT_LIMITS = { min: 1, max: 24 };
export const DRAW_AMPS_LIMITS = { min: 0, max: 200 };
export const SCREWS_PER_RU_LIMITS = { min: 1, max: 12 };
export const BREAKER_AMPS_LIMITS = { min: 1, max: 200 };

/** Micrometres. */
export const MAX_DEPTH = toMicrometres(60, 'in');
