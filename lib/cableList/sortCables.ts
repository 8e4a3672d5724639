import type { Cable } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import { compareNaturally } from '@/lib/text/naturalOrder';
import { groupByCableSpec } from '@/lib/totals/lengthTotals';

export const SORT_LABELS = { own: 'Own order', label: 'Label', cable: 'Cable', length: 'Length' };

export type SortKey = keyof typeof SORT_LABELS;

export function sortLongestFirst(cables: readonly Cable[]): Cable[] {
  return [...cables].sort((first, second) => second.lengthEach - first.lengthEach);
}

/** `cables` must be in the user's own order, which breaks ties. */
export function sortCables(
  cables: readonly Cable[],
  sortKey: SortKey,
  catalog: Catalog,
): readonly Cable[] {
  switch (sortKey) {
    case 'own':
      return cables;
    case 'label':
      return [...cables].sort((first, second) => compareNaturally(first.label, second.label));
    case 'cable':
      return groupByCableSpec(cables, catalog).flatMap((group) => group.cables);
    case 'length':
      return sortLongestFirst(cables);
  }
}
