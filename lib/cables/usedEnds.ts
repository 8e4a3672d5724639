import { areEndsEqual } from './cable';
import type { Cable, CableEnd } from './cable';

const MAX_USED_END_COUNT = 24;

/** Returns the distinct ends of `cables`, with their heatshrink, from the last cable backwards. */
export function listUsedEnds(cables: readonly Cable[]): CableEnd[] {
  const usedEnds: CableEnd[] = [];
  for (const { endA, endB } of [...cables].reverse()) {
    for (const end of [endA, endB]) {
      if (!usedEnds.some((usedEnd) => areEndsEqual(usedEnd, end))) usedEnds.push(end);
      if (usedEnds.length === MAX_USED_END_COUNT) return usedEnds;
    }
  }
  return usedEnds;
}
