import { isStarQuad } from './cableKinds';
import type { CableSpec } from './catalog';

/** The metric ferrule that is sold for each gauge, thinnest first. */
export const FERRULE_SIZES = [
  { awg: 26, areaMm2: 0.14 },
  { awg: 24, areaMm2: 0.25 },
  { awg: 22, areaMm2: 0.34 },
  { awg: 20, areaMm2: 0.5 },
  { awg: 18, areaMm2: 0.75 },
  { awg: 17, areaMm2: 1 },
  { awg: 16, areaMm2: 1.5 },
  { awg: 14, areaMm2: 2.5 },
  { awg: 12, areaMm2: 4 },
  { awg: 10, areaMm2: 6 },
] as const;

/** Two cores together are 3 AWG numbers thicker than one. */
export const DOUBLED_CORE_AWG_STEP = 3;

/** Returns a core's AWG. A metric core counts as the gauge that takes the same ferrule. */
export function findCoreAwg({ awg, areaMm2 }: CableSpec): number | null {
  if (awg !== null || areaMm2 === null) return awg;
  return FERRULE_SIZES.find((size) => size.areaMm2 >= areaMm2)?.awg ?? null;
}

/** Counts cores plus shields, or returns null when either is unknown. */
export function countWires({ conductors, shieldCount }: CableSpec): number | null {
  return conductors === null || shieldCount === null ? null : conductors + shieldCount;
}

/** Suggests the ferrules for one end. A star quad's cores are joined in pairs. */
export function suggestFerrules(spec: CableSpec): { awg: number; count: number } | null {
  const coreAwg = findCoreAwg(spec);
  if (coreAwg === null || spec.conductors === null) return null;
  const [wireAwg, coreCount] = isStarQuad(spec)
    ? [coreAwg - DOUBLED_CORE_AWG_STEP, spec.conductors / 2]
    : [coreAwg, spec.conductors];
  const size = FERRULE_SIZES.find(({ awg }) => awg <= wireAwg);
  return size ? { awg: size.awg, count: coreCount + (spec.shieldCount ?? 0) } : null;
}
