import type { Transaction } from '@/lib/db/repository';
import type { Cable, CableDesign } from './cable';
import { createCable, joinCableRows, splitCableRows } from './cableRows';
import { reviseCable } from './reviseCable';

async function loadCables(transaction: Transaction, cableIds: readonly string[]): Promise<Cable[]> {
  const cableRuns = await transaction.listRows('cableRuns', { id: cableIds });
  const endIds = cableRuns.flatMap((run) => [run.endAId, run.endBId]);
  return joinCableRows({
    cableRuns,
    cableEnds: await transaction.listRows('cableEnds', { id: endIds }),
  });
}

/** Appends new cables to the project's list. */
export async function addCables(
  transaction: Transaction,
  projectId: string,
  designs: readonly CableDesign[],
): Promise<Cable[]> {
  const firstSortOrder = await transaction.getNextSortOrder('cableRuns', { projectId });
  const cables = designs.map((design, index) =>
    createCable(design, { projectId, sortOrder: firstSortOrder + index }, transaction.createId),
  );
  const { cableEnds, cableRuns } = splitCableRows(cables);
  await transaction.insertRows('cableEnds', cableEnds);
  await transaction.insertRows('cableRuns', cableRuns);
  return cables;
}

export async function updateCables(
  transaction: Transaction,
  cableIds: readonly string[],
  patch: Partial<CableDesign>,
): Promise<void> {
  const storedCables = await loadCables(transaction, cableIds);
  const { cableEnds, cableRuns } = splitCableRows(
    storedCables.map((cable) => reviseCable(cable, patch)),
  );
  await transaction.saveRows('cableEnds', cableEnds);
  await transaction.saveRows('cableRuns', cableRuns);
}

/** Deleting the ends cascades to their run, which in turn unlinks any route. */
export async function deleteCables(
  transaction: Transaction,
  cableIds: readonly string[],
): Promise<void> {
  const runs = await transaction.listRows('cableRuns', { id: cableIds });
  await transaction.deleteRows(
    'cableEnds',
    runs.flatMap((run) => [run.endAId, run.endBId]),
  );
}
