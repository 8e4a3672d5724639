// `runs` is always every cable run of the project, as stored and in the user's own order.
import { partition } from 'es-toolkit';
import type { Cable, CableDesign, CableRun } from '@/lib/cables/cable';
import { splitCableRows } from '@/lib/cables/cableRows';
import { createLabelAllocator } from '@/lib/cables/labels';
import { addCables, updateCables } from '@/lib/cables/writeCables';
import type { Catalog } from '@/lib/catalog/catalog';
import type { Transaction } from '@/lib/db/repository';
import { indexById, listIds } from '@/lib/db/rows';
import { saveRowOrder } from '@/lib/projects/childRows';

/** A narrower gap renumbers the whole list, well before floating point runs out of digits. */
const MIN_SORT_ORDER_STEP = 2 ** -24;

/** Gives `movedRuns` fractional sort orders between their neighbours, so no other row is written. */
function saveRunsBetween(
  transaction: Transaction,
  movedRuns: readonly CableRun[],
  [runsBefore, runsAfter]: [CableRun[], CableRun[]],
): Promise<void> {
  const gapCount = movedRuns.length + 1;
  const lowerBound = runsBefore.at(-1)?.sortOrder ?? (runsAfter[0]?.sortOrder ?? 0) - gapCount;
  const upperBound = runsAfter[0]?.sortOrder ?? lowerBound + gapCount;
  const step = (upperBound - lowerBound) / gapCount;
  if (step < MIN_SORT_ORDER_STEP) {
    return saveRowOrder(transaction, 'cableRuns', [...runsBefore, ...movedRuns, ...runsAfter]);
  }
  return transaction.saveRows(
    'cableRuns',
    movedRuns.map((run, index) => ({ ...run, sortOrder: lowerBound + step * (index + 1) })),
  );
}

/** Inserts a copy directly after `cable`, with the next free label and no bench progress. */
export async function duplicateCable(
  transaction: Transaction,
  runs: readonly CableRun[],
  cable: Cable,
): Promise<void> {
  const label = createLabelAllocator(runs)(cable);
  const copies = await addCables(transaction, cable.projectId, [{ ...cable, label }]);
  const neighbours = partition(runs, (run) => run.sortOrder <= cable.sortOrder);
  await saveRunsBetween(transaction, splitCableRows(copies).cableRuns, neighbours);
}

/** Moves the cables, in their present order, to before the cable `nextId`, or to the end for null. */
export function moveCables(
  transaction: Transaction,
  runs: readonly CableRun[],
  movedIds: ReadonlySet<string>,
  nextId: string | null,
): Promise<void> {
  const nextSortOrder = runs.find((run) => run.id === nextId)?.sortOrder ?? Infinity;
  const [movedRuns, otherRuns] = partition(runs, (run) => movedIds.has(run.id));
  const neighbours = partition(otherRuns, (run) => run.sortOrder < nextSortOrder);
  return saveRunsBetween(transaction, movedRuns, neighbours);
}

/** Makes the order of `orderedIds`, which holds the id of every run, the user's own order. */
export function saveOwnOrder(
  transaction: Transaction,
  runs: readonly CableRun[],
  orderedIds: readonly string[],
): Promise<void> {
  const runsById = indexById(runs);
  const orderedRuns = orderedIds.flatMap((id) => runsById.get(id) ?? []);
  return saveRowOrder(transaction, 'cableRuns', orderedRuns);
}

/** As in Cable Detail, `bought` follows a new cable unless the user had overridden the old one's default. */
export async function applyBulkChange(
  transaction: Transaction,
  cables: readonly Cable[],
  patch: Partial<CableDesign>,
  { cableSpecs }: Catalog,
): Promise<void> {
  if (!patch.cableSpecId) return updateCables(transaction, listIds(cables), patch);
  const bought = cableSpecs.getById(patch.cableSpecId).isUsuallyBought;
  const [defaultCables, overriddenCables] = partition(
    cables,
    (cable) => cable.bought === cableSpecs.getById(cable.cableSpecId).isUsuallyBought,
  );
  await updateCables(transaction, listIds(defaultCables), { ...patch, bought });
  await updateCables(transaction, listIds(overriddenCables), patch);
}
