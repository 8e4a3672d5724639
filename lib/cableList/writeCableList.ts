import { partition } from 'es-toolkit';
import type { Cable } from '@/lib/cables/cable';
import { splitCableRows } from '@/lib/cables/cableRows';
import { createLabelAllocator } from '@/lib/cables/labels';
import { addCables } from '@/lib/cables/writeCables';
import type { Transaction } from '@/lib/db/repository';
import { indexById } from '@/lib/db/rows';
import { saveRowOrder } from '@/lib/projects/childRows';

/** Inserts a copy directly after `cable`, with the next free label and no bench progress. */
export async function duplicateCable(transaction: Transaction, cable: Cable): Promise<void> {
  const { projectId } = cable;
  const runs = await transaction.listRows('cableRuns', { projectId });
  const label = createLabelAllocator(runs)(cable);
  const copies = await addCables(transaction, projectId, [{ ...cable, label }]);
  const copyIndex = runs.findIndex((run) => run.id === cable.id) + 1;
  runs.splice(copyIndex, 0, ...splitCableRows(copies).cableRuns);
  await saveRowOrder(transaction, 'cableRuns', runs);
}

/** Moves the cables, in their present order, to before the cable `nextId`, or to the end for null. */
export async function moveCables(
  transaction: Transaction,
  projectId: string,
  movedIds: ReadonlySet<string>,
  nextId: string | null,
): Promise<void> {
  const runs = await transaction.listRows('cableRuns', { projectId });
  const nextSortOrder = runs.find((run) => run.id === nextId)?.sortOrder ?? Infinity;
  const [movedRuns, otherRuns] = partition(runs, (run) => movedIds.has(run.id));
  const [runsBefore, runsAfter] = partition(otherRuns, (run) => run.sortOrder < nextSortOrder);
  await saveRowOrder(transaction, 'cableRuns', [...runsBefore, ...movedRuns, ...runsAfter]);
}

/** Makes the order of `orderedIds`, which holds every cable of the project, the user's own order. */
export async function saveOwnOrder(
  transaction: Transaction,
  orderedIds: readonly string[],
): Promise<void> {
  const runsById = indexById(await transaction.listRows('cableRuns', { id: orderedIds }));
  const orderedRuns = orderedIds.flatMap((id) => runsById.get(id) ?? []);
  await saveRowOrder(transaction, 'cableRuns', orderedRuns);
}
