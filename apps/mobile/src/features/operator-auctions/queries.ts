import { useIsFocused } from 'expo-router';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

/** A bid reaches only its own room's sockets, so a screen that summarizes Live rooms polls. */
const LIVE_REFETCH_INTERVAL_MS = 3000;

export type MonitoredAuction = ResponseItem<'/operator/auctions'>;
export type UnscheduledGroup = ResponseItem<'/operator/unscheduled-groups'>;
export type GroupSchedule = ResponseBody<'get', '/operator/groups/{groupId}/auctions'>;
export type AuctionTicket = ResponseItem<'/operator/auctions/{auctionId}/tickets'>;

export function useMonitorCounts(branchId: string | undefined) {
  return useApiQuery('/operator/auction-counts', { query: { branchId } });
}

function useLiveRefetchInterval(branchId?: string) {
  const liveCount = useMonitorCounts(branchId).data?.liveCount ?? 0;
  const isFocused = useIsFocused();
  return isFocused && liveCount > 0 ? LIVE_REFETCH_INTERVAL_MS : false;
}

export function useMonitoredAuctions(
  filter: 'unsettled' | 'closed',
  { search, branchId }: QueueFilter,
  enabled: boolean,
) {
  const liveRefetchInterval = useLiveRefetchInterval(branchId);
  const refetchInterval = filter === 'unsettled' ? liveRefetchInterval : false;
  return usePagedQuery(
    '/operator/auctions',
    { query: { filter, search, branchId } },
    { enabled, refetchInterval, keepsPreviousData: true },
  );
}

export function useUnscheduledGroups({ search, branchId }: QueueFilter, enabled: boolean) {
  return usePagedQuery(
    '/operator/unscheduled-groups',
    { query: { search, branchId } },
    { enabled, keepsPreviousData: true },
  );
}

export function useGroupSchedule(groupId: string) {
  const refetchInterval = useLiveRefetchInterval();
  return useApiQuery(
    '/operator/groups/{groupId}/auctions',
    { path: { groupId } },
    { refetchInterval },
  );
}

export function useAuctionTickets(auctionId: string) {
  return useApiQuery('/operator/auctions/{auctionId}/tickets', { path: { auctionId } });
}

export function useScheduleAuctions() {
  return useCommand('post', '/operator/groups/{groupId}/auctions');
}

export function useRescheduleAuction() {
  return useCommand('post', '/operator/auctions/{auctionId}/reschedule');
}

export function useEnterAdvanceBid() {
  return useCommand('post', '/operator/auctions/{auctionId}/advance-bids');
}
