import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { CableEnd } from '@/lib/cables/cable';
import type { EndValues } from '@/lib/cables/endForm';

export interface EndPickerRequest {
  title: string;
  /** The default is a blank end with the project's heatshrink. */
  initialValues?: EndValues;
  /** The cable whose gauge and conductor count are suggested for ferrules. */
  cableSpecId?: string | null;
  /** Receives every edit, valid or not, for a caller that keeps and validates the values itself. */
  onChange?(values: EndValues): void;
  /** Receives the finished end. With it, Done does not close the picker until the end is valid. */
  onDone?(end: CableEnd): void;
}

type EndPickerStore = StoreApi<{ request: EndPickerRequest | null }>;

export function createEndPickerStore(): EndPickerStore {
  return createStore(() => ({ request: null }));
}

/** Passes the request to the End Picker's route, because route parameters cannot hold callbacks. */
export const EndPickerStoreContext = createContext<EndPickerStore | null>(null);

export function useEndPickerStore(): EndPickerStore {
  return useRequiredContext(EndPickerStoreContext, 'EndPickerStoreContext');
}

/** Returns a function that opens the End Picker. A restart inside it returns to `returnPath`. */
export function useEndPicker(returnPath: string): (request: EndPickerRequest) => void {
  const store = useEndPickerStore();
  const openScreen = useOpenProjectScreen();
  return (request) => {
    Keyboard.dismiss();
    store.setState({ request });
    openScreen('end-picker', { returnPath });
  };
}
