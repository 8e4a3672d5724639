import { listIds } from '@/lib/db/rows';
import type { Row } from '@/lib/db/tables';

type Family = Row<'connectorFamilies'>;

/** Puts each family after its parent. A family that is in a cycle, or under one, is left out. */
export function sortParentsFirst(families: readonly Family[]): Family[] {
  const childrenById = new Map<string | null, Family[]>(listIds(families).map((id) => [id, []]));
  const sorted: Family[] = [];
  for (const family of families) (childrenById.get(family.parentId) ?? sorted).push(family);
  // A breadth-first traversal: the loop also visits the children that it appends.
  for (const family of sorted) sorted.push(...(childrenById.get(family.id) ?? []));
  return sorted;
}
