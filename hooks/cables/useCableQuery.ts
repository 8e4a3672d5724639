import { useDeferredValue, useMemo, useState } from 'react';
import { useCableWarnings } from '@/hooks/checks/useCableWarnings';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows } from '@/hooks/useProject';
import { EMPTY_FILTER, filterCables } from '@/lib/cableList/filterCables';
import type { CableFilter, FilterContext } from '@/lib/cableList/filterCables';
import { createCableSearch } from '@/lib/cableList/searchCables';
import { sortCables } from '@/lib/cableList/sortCables';
import type { SortKey } from '@/lib/cableList/sortCables';
import type { Cable } from '@/lib/cables/cable';

interface Criteria {
  searchText: string;
  sortKey: SortKey;
  filter: CableFilter;
}

export interface CableQuery {
  criteria: Criteria;
  /** The criteria that `matchingCables` reflects. They lag, so that a tapped chip paints first. */
  appliedCriteria: Criteria;
  updateCriteria(patch: Partial<Criteria>): void;
  context: FilterContext;
  /** Every cable of the project, in the chosen order. */
  sortedCables: readonly Cable[];
  matchingCables: readonly Cable[];
}

const DEFAULT_CRITERIA: Criteria = { searchText: '', sortKey: 'own', filter: EMPTY_FILTER };

/** The search, sort and filter that the List and Bench views share. */
export function useCableQuery(cables: readonly Cable[]): CableQuery {
  const catalog = useCatalog();
  const rooms = useProjectRows('rooms');
  const warningsByCableId = useCableWarnings();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const appliedCriteria = useDeferredValue(criteria);
  const { searchText, sortKey, filter } = appliedCriteria;

  const context = useMemo(
    () => ({ catalog, rooms, warningsByCableId }),
    [catalog, rooms, warningsByCableId],
  );
  const searchCables = useMemo(() => createCableSearch(catalog, rooms), [catalog, rooms]);
  const sortedCables = useMemo(
    () => sortCables(cables, sortKey, catalog),
    [cables, sortKey, catalog],
  );
  const matchingCables = useMemo(
    () => searchCables(filterCables(sortedCables, filter, context), searchText),
    [searchCables, sortedCables, filter, context, searchText],
  );

  return {
    criteria,
    appliedCriteria,
    updateCriteria: (patch) => setCriteria((current) => ({ ...current, ...patch })),
    context,
    sortedCables,
    matchingCables,
  };
}
