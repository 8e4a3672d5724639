import { uniq, xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useProjectTables } from '@/hooks/useProject';
import { listIds } from '@/lib/db/rows';
import type { FatItem } from '@/lib/fat/fat';
import { listDevicesWithItems } from '@/lib/fat/itemGroups';
import { listSheetRows } from '@/lib/fat/sheetRows';
import type { SheetRow } from '@/lib/fat/sheetRows';

export type ResultFilter = 'all' | 'untested' | 'fail';

interface SheetView {
  rows: SheetRow[];
  filter: ResultFilter;
  applyFilter(filter: ResultFilter): void;
  toggleDevice(deviceId: string): void;
}

/** The list's rows for the current filter and expanded devices. Untested includes `retestItems`. */
export function useSheetView(retestItems: readonly FatItem[]): SheetView {
  const tables = useProjectTables(['fatDevices', 'fatItems']);
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const [filter, setFilter] = useState<ResultFilter>('all');
  // Items that matched when the filter was applied stay visible, so a tap never shifts the list.
  const [retainedIds, setRetainedIds] = useState<ReadonlySet<string>>(new Set());

  const rows = useMemo(
    () =>
      listSheetRows(
        listDevicesWithItems(tables),
        expandedIds,
        filter === 'all' ? undefined : (item) => item.result === filter || retainedIds.has(item.id),
      ),
    [tables, expandedIds, filter, retainedIds],
  );

  function applyFilter(nextFilter: ResultFilter): void {
    const matches = [
      ...tables.fatItems.filter((item) => item.result === nextFilter),
      ...(nextFilter === 'untested' ? retestItems : []),
    ];
    setFilter(nextFilter);
    setRetainedIds(new Set(listIds(matches)));
    if (nextFilter === 'fail') setExpandedIds(uniq(matches.map((item) => item.fatDeviceId)));
  }

  const toggleDevice = useCallback(
    (deviceId: string) => setExpandedIds((ids) => xor(ids, [deviceId])),
    [],
  );

  return { rows, filter, applyFilter, toggleDevice };
}
