// Converts between a `Cable` and the three rows that store it.
import { indexById } from '@/lib/db/rows';
import type { RowSets } from '@/lib/db/tables';
import { NO_BENCH_PROGRESS } from './cable';
import type { Cable, CableDesign, CableRun } from './cable';

export type CableRows = RowSets<'cableRuns' | 'cableEnds'>;

// An unchanged cable keeps its identity, so that list rows and per-cable results can be memoized.
const cablesByRun = new WeakMap<CableRun, Cable>();

export function joinCableRows({ cableRuns, cableEnds }: CableRows): Cable[] {
  const endsById = indexById(cableEnds);
  return cableRuns.map((run) => {
    const endA = endsById.get(run.endAId);
    const endB = endsById.get(run.endBId);
    if (!endA || !endB) throw new Error(`Cable run "${run.id}" is missing an end`);
    const cached = cablesByRun.get(run);
    if (cached?.endA === endA && cached.endB === endB) return cached;
    const cable = { ...run, endA, endB };
    cablesByRun.set(run, cable);
    return cable;
  });
}

export function splitCableRows(cables: readonly Cable[]): CableRows {
  return {
    cableEnds: cables.flatMap(({ projectId, endA, endAId, endB, endBId }) => [
      { ...endA, id: endAId, projectId },
      { ...endB, id: endBId, projectId },
    ]),
    cableRuns: cables.map(({ endA, endB, ...run }) => run),
  };
}

/** Gives a design new ids and no bench progress. `design` may itself be a stored cable. */
export function createCable(
  design: CableDesign,
  position: Pick<Cable, 'projectId' | 'sortOrder'>,
  createId: () => string,
): Cable {
  const ids = { id: createId(), endAId: createId(), endBId: createId() };
  return { ...design, ...position, ...ids, ...NO_BENCH_PROGRESS };
}
