import { useEffect, useRef } from 'react';

interface WheelInput<Value> {
  /** Call it when a finger or a pointer reaches the wheel. */
  startUserScroll(): void;
  /** Call it with the value at which the wheel came to rest. */
  finishScroll(restingValue: Value): void;
}

/**
 * Calls `onChange` for the user's scrolls only. The wheel also reports where its own animation to
 * `value` stopped, which would overwrite a newer `value`.
 */
export function useWheelInput<Value>(
  value: Value,
  onChange: (value: Value) => void,
): WheelInput<Value> {
  // Null from the moment that `value` is set elsewhere until the user reaches the wheel.
  const userScrollRef = useRef<{ value: Value }>(null);

  useEffect(() => {
    if (userScrollRef.current?.value !== value) userScrollRef.current = null;
  }, [value]);

  return {
    startUserScroll() {
      userScrollRef.current = { value };
    },
    finishScroll(restingValue) {
      if (!userScrollRef.current) return;
      userScrollRef.current = { value: restingValue };
      onChange(restingValue);
    },
  };
}
