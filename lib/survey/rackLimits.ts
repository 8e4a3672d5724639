import { toMilliamps } from '@/lib/rack/current';
import { createAnswerReader } from './answers';
import type { Answer } from './answers';

/** Keyed by the choices of `power.outlet_type`. */
const OUTLET_AMPS: Record<string, number> = {
  nema_15: 15,
  nema_20: 20,
  uk_13: 13,
  eu_16: 16,
  au_10: 10,
  au_15: 15,
};

/** What the survey found at a room's rack position. Null means that it does not say. */
export interface RackLimits {
  outletMilliamps: number | null;
  breakerMilliamps: number | null;
  /** Micrometres. */
  usableDepth: number | null;
  freeRu: number | null;
  avCircuitCount: number | null;
}

export function readRackLimits(answers: readonly Answer[], roomId: string | null): RackLimits {
  const room = createAnswerReader(answers, roomId);
  const outletAmps = OUTLET_AMPS[room.getKey('power.outlet_type') ?? ''];
  const breakerAmps = room.getNumber('power.breaker_rating');
  return {
    outletMilliamps: outletAmps ? toMilliamps(outletAmps) : null,
    breakerMilliamps: breakerAmps === null ? null : toMilliamps(breakerAmps),
    usableDepth: room.getNumber('mounting.rack_depth'),
    freeRu: room.getNumber('mounting.rack_free_units'),
    avCircuitCount: room.getNumber('power.av_only_circuits'),
  };
}
