import { useCallback, useState } from 'react';
import type { RefCallback } from 'react';
import type { HostInstance } from 'react-native';

/** Counts the field errors on screen. Provide `registerErrorView` through `ErrorRefContext`. */
export function useFieldErrorCount(): {
  errorCount: number;
  registerErrorView: RefCallback<HostInstance>;
} {
  const [errorCount, setErrorCount] = useState(0);
  const registerErrorView = useCallback((view: HostInstance | null) => {
    setErrorCount((count) => count + (view ? 1 : -1));
  }, []);
  return { errorCount, registerErrorView };
}
