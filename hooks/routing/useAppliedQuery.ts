import { useDeferredValue } from 'react';

/**
 * Returns the query to filter by. It lags behind `query`, so that a keystroke paints before the
 * list does. Clearing applies at once, or a list without matches would show its empty state.
 */
export function useAppliedQuery(query: string): string {
  const deferredQuery = useDeferredValue(query);
  return query === '' ? '' : deferredQuery;
}
