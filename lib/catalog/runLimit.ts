// A limit on the length of a run is stated in both units, each rounded as the trade quotes it.
import { round } from 'es-toolkit';
import { fromMicrometres, toMicrometres } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

const MIN_WHOLE_NUMBER_LIMIT = 9;

function roundLimit(limit: number, unit: ProjectUnit): number {
  const value = fromMicrometres(limit, unit);
  return round(value, value < MIN_WHOLE_NUMBER_LIMIT ? 1 : 0);
}

/** Describes "7.5 m (25 ft)". */
export function describeRunLimit(limit: number): string {
  return `${roundLimit(limit, 'm')} m (${roundLimit(limit, 'ft')} ft)`;
}

/** The longer of the two stated figures applies, so a 25 ft lead passes a limit of 7.5 m. */
export function exceedsRunLimit(length: number, limit: number): boolean {
  const statedLimits = (['m', 'ft'] as const).map((unit) =>
    toMicrometres(roundLimit(limit, unit), unit),
  );
  return length > Math.max(limit, ...statedLimits);
}
