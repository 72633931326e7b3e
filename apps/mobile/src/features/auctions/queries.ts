import { useIsFocused } from 'expo-router';

import {
  useApiQuery,
  useCommand,
  useIsSocketConnected,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';

const LIVE_LIST_REFETCH_INTERVAL_MS = 5000;
const DISCONNECTED_REFETCH_INTERVAL_MS = 10_000;

export const AUCTION_FILTERS = ['live', 'upcoming', 'closed'] as const;
export type AuctionFilter = (typeof AUCTION_FILTERS)[number];

export type ListedAuction = ResponseItem<'/auctions'>;
export type AuctionSummary = Omit<ListedAuction, 'tickets' | 'advanceBid'>;
export type Auction = ResponseBody<'get', '/auctions/{auctionId}'>;
export type Ticket = Auction['tickets'][number];

/** Bids reach only an open room, so `followsBids` polls for them while the screen is focused. */
export function useAuctions(filter: AuctionFilter, { followsBids = false } = {}) {
  const refetchInterval = useIsFocused() && followsBids ? LIVE_LIST_REFETCH_INTERVAL_MS : false;
  return usePagedQuery('/auctions', { query: { filter } }, { refetchInterval });
}

/** Without the socket no `invalidate` reports a ticket's changed eligibility, so this polls. */
export function useAuction(auctionId: string) {
  const refetchInterval = useIsSocketConnected() ? false : DISCONNECTED_REFETCH_INTERVAL_MS;
  return useApiQuery('/auctions/{auctionId}', { path: { auctionId } }, { refetchInterval });
}

export function usePlaceBid() {
  return useCommand('post', '/auctions/{auctionId}/bids', { refetchesOnSuccess: false });
}

export function useSetAdvanceBid() {
  return useCommand('put', '/auctions/{auctionId}/advance-bid');
}

export function useWithdrawAdvanceBid() {
  return useCommand('delete', '/auctions/{auctionId}/advance-bid');
}
