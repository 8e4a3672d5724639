import { useMemo, useState } from 'react';
import type { Cable } from '@/lib/cables/cable';
import { listIds } from '@/lib/db/rows';
import type { CableQuery } from './useCableQuery';

/**
 * Returns the matching cables, plus those that matched when the criteria were set. Under a progress
 * filter a tap would otherwise remove its own card, and the next tap would count another cable.
 */
export function useBenchCables({
  appliedCriteria,
  sortedCables,
  matchingCables,
}: CableQuery): readonly Cable[] {
  const [initial, setInitial] = useState({ appliedCriteria, matchingCables });
  if (initial.appliedCriteria !== appliedCriteria) setInitial({ appliedCriteria, matchingCables });

  return useMemo(() => {
    if (matchingCables.length === sortedCables.length) return matchingCables;
    const shownIds = new Set(listIds([...initial.matchingCables, ...matchingCables]));
    return sortedCables.filter((cable) => shownIds.has(cable.id));
  }, [initial, sortedCables, matchingCables]);
}
