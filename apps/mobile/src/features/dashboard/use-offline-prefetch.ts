import { useEffect } from 'react';

import { usePrefetcher } from '../../api';
import type { useDashboard } from './queries';

/**
 * Caches My Chits, the Ledger and each Chit detail, so that they open offline without a prior
 * visit. It runs after the Dashboard's first refresh and whenever its content changes, one request
 * at a time, to leave a slow connection free for the screen that she opens.
 */
export function useOfflinePrefetch(query: ReturnType<typeof useDashboard>): void {
  const { prefetchQuery, prefetchPages } = usePrefetcher();
  const dashboard = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  useEffect(() => {
    if (dashboard === undefined) return;
    const requests = [
      () => prefetchQuery('/chits', {}),
      () => prefetchPages('/ledger', { query: {} }),
      ...dashboard.membershipIds.map(
        (membershipId) => () => prefetchQuery('/chits/{membershipId}', { path: { membershipId } }),
      ),
    ];
    let isCancelled = false;

    async function sendRequests() {
      for (const sendRequest of requests) {
        if (!isCancelled) await sendRequest();
      }
    }

    void sendRequests();
    return () => {
      isCancelled = true;
    };
  }, [dashboard, prefetchQuery, prefetchPages]);
}
