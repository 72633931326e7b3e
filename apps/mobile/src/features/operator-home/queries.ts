import { useApiQuery, usePagedQuery, type ResponseBody } from '../../api';

const AUCTION_POLL_INTERVAL_MS = 5000;

export type OperatorHome = ResponseBody<'get', '/operator/home'>;

/** `branch` is a branch's id, `all`, or undefined for the server's default branch. */
export function useOperatorHome(branch: string | undefined, { enabled }: { enabled: boolean }) {
  return useApiQuery('/operator/home', { query: { branch } }, { enabled });
}

/** The first page of unsettled auctions, which begins with the Live ones. */
export function usePolledAuctions(branchId: string | null, { enabled }: { enabled: boolean }) {
  return usePagedQuery(
    '/operator/auctions',
    { query: { filter: 'unsettled', branchId: branchId ?? undefined } },
    { enabled, refetchInterval: AUCTION_POLL_INTERVAL_MS },
  );
}
