import { useEffect } from 'react';

import { usePrefetcher } from '../../api';
import { canHaveRefund } from '../refunds/can-have-refund';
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

    async function prefetchChitDetail(membershipId: string) {
      const path = { membershipId };
      const chit = await prefetchQuery('/chits/{membershipId}', { path });
      if (!chit) return;
      if (chit.status !== 'NPS') await prefetchQuery('/memberships/{membershipId}/prize', { path });
      if (canHaveRefund(chit)) {
        await prefetchQuery('/refund-sources/{sourceId}', { path: { sourceId: membershipId } });
      }
    }

    const requests = [
      () => prefetchQuery('/chits', {}),
      () => prefetchPages('/ledger', { query: {} }),
      ...dashboard.membershipIds.map((membershipId) => () => prefetchChitDetail(membershipId)),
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
