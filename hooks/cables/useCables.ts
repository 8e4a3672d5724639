import { useMemo } from 'react';
import { useProjectTables } from '@/hooks/useProject';
import type { Cable } from '@/lib/cables/cable';
import { joinCableRows } from '@/lib/cables/cableRows';

/** Returns the open project's cables in the user's own order. */
export function useCables(): Cable[] {
  const rows = useProjectTables(['cableRuns', 'cableEnds']);
  return useMemo(() => joinCableRows(rows), [rows]);
}
