import type { PrizeStage } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type Prize = ResponseBody<'get', '/memberships/{membershipId}/prize'>;
export type Surety = NonNullable<Prize['surety']>;
export type QueuedPrize = ResponseItem<'/operator/prizes'>;

export function useOwnPrize(membershipId: string) {
  return useApiQuery('/memberships/{membershipId}/prize', { path: { membershipId } });
}

/** Another person's prize is not kept on the operator's phone. */
export function useOperatorPrize(membershipId: string) {
  return useApiQuery(
    '/memberships/{membershipId}/prize',
    { path: { membershipId } },
    { isPersisted: false },
  );
}

export function usePrizeQueue(query: QueueFilter & { stage?: PrizeStage }) {
  return usePagedQuery('/operator/prizes', { query }, { keepsPreviousData: true });
}

export function useSubmitSurety() {
  return useCommand('post', '/memberships/{membershipId}/sureties');
}

export function useAcceptSurety() {
  return useCommand('post', '/operator/sureties/{suretyId}/accept');
}

export function useRejectSurety() {
  return useCommand('post', '/operator/sureties/{suretyId}/reject');
}

export function usePayPrize() {
  return useCommand('post', '/operator/prizes/{membershipId}/payout');
}
