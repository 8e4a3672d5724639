import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Cable } from '@/lib/cables/cable';

/** A tap on a row opens it, selects it, or moves the selected rows to before it. */
export type ListMode = 'browse' | 'select' | 'move';

interface SelectionState {
  mode: ListMode;
  selectedIds: ReadonlySet<string>;
}

interface SelectionActions {
  startMode(mode: ListMode, selectedIds: readonly string[]): void;
  toggleCable(cableId: string): void;
  exitMode(): void;
}

export interface CableSelection extends SelectionState {
  /** In the user's own order. */
  selectedCables: readonly Cable[];
  /** Keeps its identity, for memoized rows. */
  actions: SelectionActions;
}

const BROWSING: SelectionState = { mode: 'browse', selectedIds: new Set() };

/** A mode starts only once `requestEditorClose` agrees: an open editor would overwrite a bulk change. */
export function useCableSelection(
  cables: readonly Cable[],
  requestEditorClose: (onClosed: () => void) => void,
): CableSelection {
  const [{ mode, selectedIds }, setState] = useState(BROWSING);
  const selectedCables = useMemo(
    () => cables.filter((cable) => selectedIds.has(cable.id)),
    [cables, selectedIds],
  );
  const actions = useMemo<SelectionActions>(
    () => ({
      startMode: (nextMode, ids) =>
        requestEditorClose(() => setState({ mode: nextMode, selectedIds: new Set(ids) })),
      toggleCable: (cableId) =>
        setState((state) => {
          const ids = new Set(state.selectedIds);
          if (!ids.delete(cableId)) ids.add(cableId);
          return { ...state, selectedIds: ids };
        }),
      exitMode: () => setState(BROWSING),
    }),
    [requestEditorClose],
  );

  // Android's back button ends the mode instead of leaving the tab.
  const handlesBack = mode !== 'browse' && Platform.OS === 'android';
  useFocusEffect(
    useCallback(() => {
      if (!handlesBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setState(BROWSING);
        return true;
      });
      return () => subscription.remove();
    }, [handlesBack]),
  );

  return { mode, selectedIds, selectedCables, actions };
}
