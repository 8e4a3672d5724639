import { useCallback } from 'react';
import type { CableSelection } from './useCableSelection';
import { useCableWrites } from './useCableWrites';

/** Returns a function that moves the selection to before the cable `nextId`, or to the end for null. */
export function useMoveSelection({
  selectedCables,
  actions,
}: CableSelection): (nextId: string | null) => Promise<void> {
  const { moveCables } = useCableWrites();
  return useCallback(
    async (nextId) => {
      if (await moveCables(selectedCables, nextId)) actions.exitMode();
    },
    [moveCables, selectedCables, actions],
  );
}
