import type { FlashListRef } from '@shopify/flash-list';
import { difference } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { RefObject } from 'react';
import { listIds } from '@/lib/db/rows';
import type { CableQuery } from './useCableQuery';

/**
 * Returns a list ref that scrolls to the top for new criteria, and to a cable that was just added.
 * If the criteria hide every added cable, it calls `clearCriteria` first.
 */
export function useListScroll<Item extends { id: string }>(
  items: readonly Item[],
  { sortedCables, appliedCriteria }: CableQuery,
  clearCriteria: () => void,
): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousCablesRef = useRef(sortedCables);
  const revealAddedCables = useEffectEvent(clearCriteria);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [appliedCriteria]);

  useEffect(() => {
    const list = listRef.current;
    const previousCables = previousCablesRef.current;
    if (!list || sortedCables.length <= previousCables.length) {
      previousCablesRef.current = sortedCables;
      return;
    }

    const addedIds = new Set(difference(listIds(sortedCables), listIds(previousCables)));
    const index = items.findIndex((item) => addedIds.has(item.id));
    // The cables still count as added when the cleared criteria run this effect again.
    if (index === -1) return revealAddedCables();

    previousCablesRef.current = sortedCables;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index >= startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }, [sortedCables, items]);

  return listRef;
}
