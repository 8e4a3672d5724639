import { useMemo } from 'react';
import { useProjectTables } from '@/hooks/useProject';
import { listKnownNames, NAMED_TABLES } from '@/lib/projects/knownNames';
import type { NamedTable } from '@/lib/projects/knownNames';

/** Returns the names that the open project already holds in `tables`, for a `SuggestField`. */
export function useKnownNames(tables: readonly NamedTable[] = NAMED_TABLES): string[] {
  const rowSets = useProjectTables(tables);
  return useMemo(() => listKnownNames(rowSets), [rowSets]);
}
