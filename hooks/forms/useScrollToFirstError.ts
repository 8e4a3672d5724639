import { useCallback, useEffect, useRef } from 'react';
import type { RefCallback, RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** An error is drawn below its field, so the scroll position leaves room for the field. */
const FIELD_CLEARANCE = 160;

interface ErrorScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<HostInstance | null>;
  registerErrorView: RefCallback<HostInstance>;
}

/** Scrolls to the topmost registered error view each time `failedSubmitCount` rises. */
export function useScrollToFirstError(failedSubmitCount: number): ErrorScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<HostInstance>(null);
  const errorViewsRef = useRef(new Set<HostInstance>());

  useEffect(() => {
    if (failedSubmitCount === 0) return;
    // The fields render their errors after the count changes.
    const frame = requestAnimationFrame(() => {
      const errorTops = [...errorViewsRef.current].map((view) => view.getBoundingClientRect().top);
      if (!contentRef.current || errorTops.length === 0) return;
      const offset = Math.min(...errorTops) - contentRef.current.getBoundingClientRect().top;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset - FIELD_CLEARANCE) });
    });
    return () => cancelAnimationFrame(frame);
  }, [failedSubmitCount]);

  const registerErrorView = useCallback((view: HostInstance | null) => {
    if (!view) return;
    errorViewsRef.current.add(view);
    return () => {
      errorViewsRef.current.delete(view);
    };
  }, []);

  return { scrollRef, contentRef, registerErrorView };
}
