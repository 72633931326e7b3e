import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';

export const AUCTION_FILTERS = ['live', 'upcoming', 'closed'] as const;
export type AuctionFilter = (typeof AUCTION_FILTERS)[number];

export type ListedAuction = ResponseItem<'/auctions'>;
export type AuctionSummary = Omit<ListedAuction, 'tickets' | 'advanceBid'>;
export type Auction = ResponseBody<'get', '/auctions/{auctionId}'>;
export type Ticket = Auction['tickets'][number];

export function useAuctions(filter: AuctionFilter) {
  return usePagedQuery('/auctions', { query: { filter } });
}

export function useAuction(auctionId: string) {
  return useApiQuery('/auctions/{auctionId}', { path: { auctionId } });
}

export function useSetAdvanceBid() {
  return useCommand('put', '/auctions/{auctionId}/advance-bid');
}

export function useWithdrawAdvanceBid() {
  return useCommand('delete', '/auctions/{auctionId}/advance-bid');
}
