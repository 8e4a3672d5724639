import { chunk, compact, uniq } from 'es-toolkit';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import { pickChangedFields } from '@/lib/cables/cableForm';
import { addCables, updateCables } from '@/lib/cables/writeCables';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { ensureRooms } from '@/lib/rooms/rooms';
import { toNameKey } from '@/lib/text/search';
import { listGroups } from '@/lib/totals/grouping';
import type { ScheduleLayout } from './layout';
import { mergeDesign } from './mergeDesign';
import type { PlannedCable } from './planImport';

const BATCH_SIZE = 500;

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

export interface ImportUpdates {
  labelMatches: LabelMatches;
  layout: ScheduleLayout;
}

interface ImportOptions {
  updates?: ImportUpdates;
  /** Receives the fraction of the rows that have been written. */
  onProgress?(fraction: number): void;
}

/** Appends `cables`, except that each one in `updates` is merged into its stored cable. */
export async function writeImport(
  transaction: Transaction,
  projectId: string,
  cables: readonly PlannedCable[],
  { updates, onProgress }: ImportOptions = {},
): Promise<void> {
  const placeNames = listPlaceNames(cables);
  const roomIds = await ensureRooms(transaction, projectId, placeNames);
  const roomIdsByName = new Map(placeNames.map((name, index) => [name, roomIds[index]]));

  const newDesigns: CableDesign[] = [];
  const changes: { id: string; patch: Partial<CableDesign> }[] = [];
  for (const cable of cables) {
    const design = {
      ...cable.design,
      fromRoomId: roomIdsByName.get(cable.fromName) ?? null,
      toRoomId: roomIdsByName.get(cable.toName) ?? null,
    };
    const stored = updates?.labelMatches.get(cable.line);
    if (updates && stored) {
      const patch = pickChangedFields(stored, mergeDesign(stored, design, updates.layout));
      if (Object.keys(patch).length > 0) changes.push({ id: stored.id, patch });
    } else {
      newDesigns.push(design);
    }
  }

  let writtenCount = 0;
  function reportWrittenRows(rowCount: number): void {
    writtenCount += rowCount;
    onProgress?.(writtenCount / (changes.length + newDesigns.length));
  }

  for (const { items } of listGroups(changes, ({ patch }) => JSON.stringify(patch))) {
    await updateCables(transaction, listIds(items), items[0].patch);
    reportWrittenRows(items.length);
  }
  for (const designs of chunk(newDesigns, BATCH_SIZE)) {
    await addCables(transaction, projectId, designs);
    reportWrittenRows(designs.length);
  }
}
