import type { Query, QueryClient } from '@tanstack/react-query';

const fetchStartTimesMs = new WeakMap<object, number>();

export function recordFetchTimes(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'fetch') {
      fetchStartTimesMs.set(event.query, performance.now());
    }
  });
}

/** True if a fetch of all the query's data started within `durationMs`, and has not failed. */
export function isFetchedWithin(query: Query, durationMs: number): boolean {
  const startTimeMs = fetchStartTimesMs.get(query) ?? -Infinity;
  const isNextPageOnly = query.state.fetchMeta?.fetchMore !== undefined;
  return (
    performance.now() - startTimeMs < durationMs &&
    !isNextPageOnly &&
    query.state.fetchFailureCount === 0
  );
}
