import { without } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOverlayStore } from '@/hooks/useOverlays';
import { DialogView } from './DialogView';
import { MenuView } from './MenuView';
import { ToastView } from './ToastView';

/**
 * Renders the current toast, menu and dialog. Each screen and panel has its own host, because iOS
 * presents a modal only from the topmost view controller.
 */
export function OverlayHost({ toastOffset }: { toastOffset: number }): ReactElement | null {
  const store = useOverlayStore();
  const hostId = useId();
  const isFocused = useIsFocused();
  const state = useStore(store, (current) => (current.hostIds.at(-1) === hostId ? current : null));

  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: without(hostIds, hostId) }));
  }, [store, hostId, isFocused]);

  if (!state) return null;
  const { toast, menu, dialog } = state;
  return (
    <>
      {toast ? <ToastView toast={toast} offset={toastOffset} /> : null}
      {menu ? <MenuView menu={menu} onClosed={() => store.setState({ menu: null })} /> : null}
      {dialog ? (
        <DialogView dialog={dialog} onClosed={() => store.setState({ dialog: null })} />
      ) : null}
    </>
  );
}
