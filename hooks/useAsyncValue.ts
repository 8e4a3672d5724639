import { useEffect, useState } from 'react';

type Settled<Value> = { status: 'ready'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = (Settled<Value> | { status: 'loading' }) & { retry(): void };

/** Calls `loadValue`, again whenever its identity changes. A superseded result is never returned. */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ source: typeof loadValue; settled: Settled<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (settled: Settled<Value>): void => {
      if (!controller.signal.aborted) setResult({ source: loadValue, settled });
    };
    loadValue(controller.signal).then(
      (value) => settle({ status: 'ready', value }),
      (error: unknown) => settle({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [loadValue, retryCount]);

  const retry = (): void => setRetryCount((count) => count + 1);
  return result?.source === loadValue ? { ...result.settled, retry } : { status: 'loading', retry };
}
