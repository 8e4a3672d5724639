import { toMicrometres } from '@/lib/units/length';
import type { ProjectUnit, SmallUnit } from '@/lib/units/length';

export interface IntegerLimits {
  min: number;
  max: number;
}

export const QUANTITY_LIMITS: IntegerLimits = { min: 1, max: 999 };
export const CONNECTOR_COUNT_LIMITS: IntegerLimits = { min: 1, max: 64 };
export const FERRULE_AWG_LIMITS: IntegerLimits = { min: 10, max: 30 };
export const FERRULE_CONDUCTOR_LIMITS: IntegerLimits = { min: 1, max: 64 };

// These apply to a length just typed, in micrometres. Storage accepts the larger of each pair, so
// that a change of unit never makes a stored cable invalid.
export const MAX_CABLE_LENGTH: Record<ProjectUnit, number> = {
  ft: toMicrometres(1000, 'ft'),
  m: toMicrometres(1000, 'm'),
};
export const MAX_HEATSHRINK_LENGTH: Record<SmallUnit, number> = {
  in: toMicrometres(12, 'in'),
  mm: toMicrometres(300, 'mm'),
};
