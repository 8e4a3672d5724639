import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Returns the ref of a list that scrolls to row `index` when the keyboard opens. -1 disables it. */
export function useRowAboveKeyboard<Item>(index: number): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (index === -1) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
    });
    return () => subscription.remove();
  }, [index]);
  return listRef;
}
