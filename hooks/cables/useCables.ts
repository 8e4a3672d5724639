import memoizeOne from 'memoize-one';
import { useProjectRows } from '@/hooks/useProject';
import type { Cable } from '@/lib/cables/cable';
import { joinCableRows } from '@/lib/cables/cableRows';
import type { CableRows } from '@/lib/cables/cableRows';

// Shared by all callers, so that each screen and hook does not join every row again.
const getCables = memoizeOne(
  (cableRuns: CableRows['cableRuns'], cableEnds: CableRows['cableEnds']) =>
    joinCableRows({ cableRuns, cableEnds }),
);

/** Returns the open project's cables in the user's own order. */
export function useCables(): readonly Cable[] {
  return getCables(useProjectRows('cableRuns'), useProjectRows('cableEnds'));
}
