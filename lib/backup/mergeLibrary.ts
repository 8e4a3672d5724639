import { isEqual } from 'es-toolkit';
import type { CableEnd } from '@/lib/cables/cable';
import type { Row, RowSets } from '@/lib/db/tables';
import { remapRow } from '@/lib/projects/projectData';
import { listGroups } from '@/lib/totals/grouping';
import { sortParentsFirst } from './familyOrder';
import { MERGED_TABLE_NAMES } from './library';
import type { Library, MergedTableName } from './library';

type MergedRow = Row<MergedTableName>;
type Replacements = ReadonlyMap<string, string>;

export interface LibraryMerge {
  /** The rows that have no equal on the phone, under their new ids. */
  newRows: RowSets<MergedTableName>;
  /** The id on the phone of each row in the backup. */
  replacements: Replacements;
}

function remapEnd(end: CableEnd, replacements: Replacements): CableEnd {
  const { connectorId } = end;
  return { ...end, connectorId: connectorId && (replacements.get(connectorId) ?? connectorId) };
}

function remapLinks(table: MergedTableName, row: MergedRow, replacements: Replacements): MergedRow {
  const remapped = remapRow(table, row, replacements);
  if (!('endA' in remapped)) return remapped;
  const { endA, endB } = remapped;
  return { ...remapped, endA: remapEnd(endA, replacements), endB: remapEnd(endB, replacements) };
}

/** Returns a function that finds the stored row equal to its argument, each at most once. */
function createRowMatcher(
  storedRows: readonly MergedRow[],
): (row: MergedRow) => MergedRow | undefined {
  const groups = listGroups(storedRows, ({ name }) => name);
  const unmatchedByName = new Map(groups.map(({ key, items }) => [key, new Set(items)]));
  return (row) => {
    const candidates = unmatchedByName.get(row.name) ?? new Set();
    const match = [...candidates].find((stored) =>
      isEqual(stored, { ...row, id: stored.id, sortOrder: stored.sortOrder }),
    );
    if (match) candidates.delete(match);
    return match;
  };
}

/** Compares by content and not by id, so that restoring a file twice adds nothing the second time. */
export function mergeLibrary(
  incoming: Library,
  stored: Library,
  createId: () => string,
): LibraryMerge {
  const ordered = { ...incoming, connectorFamilies: sortParentsFirst(incoming.connectorFamilies) };
  const replacements = new Map<string, string>();

  function listNewRows(table: MergedTableName): MergedRow[] {
    const findEqualRow = createRowMatcher(stored[table]);
    return ordered[table].flatMap((incomingRow) => {
      const row = remapLinks(table, incomingRow, replacements);
      const equalRow = findEqualRow(row);
      const id = equalRow?.id ?? createId();
      replacements.set(incomingRow.id, id);
      return equalRow ? [] : [{ ...row, id }];
    });
  }

  const entries = MERGED_TABLE_NAMES.map((table) => [table, listNewRows(table)]);
  return { newRows: Object.fromEntries(entries), replacements };
}
