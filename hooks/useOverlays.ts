import type { LucideIcon } from 'lucide-react-native';
import { createContext } from 'react';
import { createStore, useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced without its action having been pressed. */
  onExpire?(): void;
}

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

export interface Menu {
  title: string;
  /** `false` entries are skipped, so that an item can be conditional. */
  items: readonly (MenuItem | false)[];
}

export interface Dialog {
  title: string;
  message: string;
  /** The first is the main action. A cancel button follows them. */
  actions: readonly Omit<MenuItem, 'icon'>[];
  cancelLabel?: string;
}

interface OverlayActions {
  /** Replaces the current toast. Null dismisses it. */
  showToast(toast: Toast | null): void;
  showMenu(menu: Menu): void;
  showDialog(dialog: Dialog): void;
}

export interface OverlayState {
  toast: Toast | null;
  menu: Menu | null;
  dialog: Dialog | null;
  /** The mounted hosts. Only the last one renders the overlays. */
  hostIds: readonly string[];
  actions: OverlayActions;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    toast: null,
    menu: null,
    dialog: null,
    hostIds: [],
    actions: {
      showToast(toast) {
        get().toast?.onExpire?.();
        set({ toast });
      },
      showMenu: (menu) => set({ menu }),
      showDialog: (dialog) => set({ dialog }),
    },
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayStoreContext, 'OverlayStoreContext');
}

export function useOverlays(): OverlayActions {
  return useStore(useOverlayStore(), (state) => state.actions);
}
