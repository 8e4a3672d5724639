import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '@/theme/metrics';
import type { JumpTarget } from './useAreaSession';

interface TargetScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<HostInstance | null>;
  targetRef: RefObject<HostInstance | null>;
}

/** Scrolls the view that holds `targetRef` to the top after each jump. */
export function useScrollToTarget(target: JumpTarget): TargetScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<HostInstance>(null);
  const targetRef = useRef<HostInstance>(null);

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      if (!targetRef.current || !contentRef.current) return;
      const offset =
        targetRef.current.getBoundingClientRect().top -
        contentRef.current.getBoundingClientRect().top;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset - SPACING.md) });
    });
    return () => cancelAnimationFrame(frame);
  }, [target]);

  return { scrollRef, contentRef, targetRef };
}
