import { compact, uniq } from 'es-toolkit';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import { pickChangedFields } from '@/lib/cables/cableForm';
import { addCables, updateCables } from '@/lib/cables/writeCables';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { ensureRooms } from '@/lib/rooms/rooms';
import { toNameKey } from '@/lib/text/search';
import { listGroups } from '@/lib/totals/grouping';
import type { PlannedCable } from './planImport';

/** The stored cable that has the same label as the row, by the row's line. */
export type LabelMatches = ReadonlyMap<number, Cable>;

/** A label that occurs several times is paired in order, and each stored cable at most once. */
export function matchExistingLabels(
  cables: readonly PlannedCable[],
  existingCables: readonly Cable[],
): LabelMatches {
  const matches = new Map<number, Cable>();
  if (existingCables.length === 0) return matches;
  const groups = listGroups(existingCables, ({ label }) => toNameKey(label));
  const unmatchedByLabel = new Map(groups.map(({ key, items }) => [key, [...items].reverse()]));
  for (const { line, design } of cables) {
    const existingCable = unmatchedByLabel.get(toNameKey(design.label))?.pop();
    if (existingCable) matches.set(line, existingCable);
  }
  return matches;
}

export function listPlaceNames(cables: readonly PlannedCable[]): string[] {
  return compact(uniq(cables.flatMap(({ fromName, toName }) => [fromName, toName])));
}

/** Appends `cables`. One in `replacedCables` takes the stored cable's position, links and progress. */
export async function writeImport(
  transaction: Transaction,
  projectId: string,
  cables: readonly PlannedCable[],
  replacedCables: LabelMatches = new Map(),
): Promise<void> {
  const placeNames = listPlaceNames(cables);
  const roomIds = await ensureRooms(transaction, projectId, placeNames);
  const roomIdsByName = new Map(placeNames.map((name, index) => [name, roomIds[index]]));

  const newDesigns: CableDesign[] = [];
  const updates: { id: string; patch: Partial<CableDesign> }[] = [];
  for (const cable of cables) {
    const design = {
      ...cable.design,
      fromRoomId: roomIdsByName.get(cable.fromName) ?? null,
      toRoomId: roomIdsByName.get(cable.toName) ?? null,
    };
    const stored = replacedCables.get(cable.line);
    if (stored) updates.push({ id: stored.id, patch: pickChangedFields(stored, design) });
    else newDesigns.push(design);
  }

  const changes = updates.filter(({ patch }) => Object.keys(patch).length > 0);
  for (const { items } of listGroups(changes, ({ patch }) => JSON.stringify(patch))) {
    await updateCables(transaction, listIds(items), items[0].patch);
  }
  await addCables(transaction, projectId, newDesigns);
}
