import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createOverlayStore, OverlayStoreContext } from '@/hooks/useOverlays';

const SHORT_TOAST_TIMEOUT_MS = 3_000;
const LONG_TOAST_TIMEOUT_MS = 10_000;

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs =
      toast.action || toast.isError ? LONG_TOAST_TIMEOUT_MS : SHORT_TOAST_TIMEOUT_MS;
    const timer = setTimeout(() => store.getState().actions.showToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <OverlayStoreContext value={store}>{children}</OverlayStoreContext>;
}
