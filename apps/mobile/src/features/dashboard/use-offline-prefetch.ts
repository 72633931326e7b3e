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
    let isCancelled = false;

    async function prefetchChitDetail(membershipId: string) {
      const path = { membershipId };
      const chit = await prefetchQuery('/chits/{membershipId}', { path });
      if (!chit) return;
      if (chit.status !== 'NPS') await prefetchQuery('/memberships/{membershipId}/prize', { path });
      if (canHaveRefund(chit)) {
        await prefetchQuery('/refund-sources/{sourceId}', { path: { sourceId: membershipId } });
      }
    }

    async function prefetchScreens(membershipIds: string[]) {
      await prefetchQuery('/chits', {});
      if (!isCancelled) await prefetchPages('/ledger', { query: {} });
      for (const membershipId of membershipIds) {
        if (!isCancelled) await prefetchChitDetail(membershipId);
      }
    }

    void prefetchScreens(dashboard.membershipIds);
    return () => {
      isCancelled = true;
    };
  }, [dashboard, prefetchQuery, prefetchPages]);
}
