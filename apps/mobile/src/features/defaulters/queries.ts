import type { ArrearsAgeBand } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type ListedDefaulter = ResponseItem<'/operator/defaulters'>;
export type Defaulter = ResponseBody<'get', '/operator/defaulters/{membershipId}'>;

export function useDefaulters(query: QueueFilter & { ageBand?: ArrearsAgeBand }) {
  return usePagedQuery('/operator/defaulters', { query }, { keepsPreviousData: true });
}

export function useArrearsTotals(branchId: string | undefined) {
  return useApiQuery(
    '/operator/arrears-totals',
    { query: { branchId } },
    { keepsPreviousData: true },
  );
}

export function useDefaulter(membershipId: string) {
  return useApiQuery('/operator/defaulters/{membershipId}', { path: { membershipId } });
}

export function useSendRemovalNotice() {
  return useCommand('post', '/operator/defaulters/{membershipId}/notice');
}

export function useRemoveSubscriber() {
  return useCommand('post', '/operator/defaulters/{membershipId}/removal');
}
