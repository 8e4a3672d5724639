import { areEndsEqual } from './cable';
import type { Cable, CableDesign } from './cable';
import { formatLabel } from './labels';

/** Steps are counted in any order, so every step implies that a piece exists. */
function hasBenchProgress(cable: Cable): boolean {
  const { cutCount, labelledCount, endACount, endBCount, testedCount } = cable;
  return Math.max(cutCount, labelledCount, endACount, endBCount, testedCount) > 0;
}

function isBuildChanged(stored: Cable, revised: Cable): boolean {
  return (
    revised.lengthEach !== stored.lengthEach ||
    revised.cableSpecId !== stored.cableSpecId ||
    revised.jacketColour !== stored.jacketColour ||
    !areEndsEqual(revised.endA, stored.endA) ||
    !areEndsEqual(revised.endB, stored.endB)
  );
}

/** Compares the labels of the pieces that are already labelled. */
function isAppliedLabelChanged(stored: Cable, revised: Cable): boolean {
  const quantity = stored.labelledCount;
  return (
    quantity > 0 && formatLabel({ ...revised, quantity }) !== formatLabel({ ...stored, quantity })
  );
}

/** Applies `patch`, keeps each bench count within the quantity and flags work that is now outdated. */
export function reviseCable(stored: Cable, patch: Partial<CableDesign>): Cable {
  const revised = { ...stored, ...patch };
  const clampCount = (count: number): number => Math.min(count, revised.quantity);
  return {
    ...revised,
    cutCount: clampCount(stored.cutCount),
    labelledCount: clampCount(stored.labelledCount),
    endACount: clampCount(stored.endACount),
    endBCount: clampCount(stored.endBCount),
    testedCount: clampCount(stored.testedCount),
    changedAfterCutting:
      stored.changedAfterCutting ||
      (hasBenchProgress(stored) && isBuildChanged(stored, revised)) ||
      isAppliedLabelChanged(stored, revised),
  };
}
