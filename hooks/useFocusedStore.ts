import { useNavigation } from 'expo-router/react-navigation';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Subscribes to a part of `store`. A screen out of focus goes stale instead of re-rendering, and
 * catches up when it regains focus. `select` must return a stable value.
 */
export function useFocusedStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notify();
      });
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
