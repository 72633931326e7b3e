import {
  useApiQuery,
  useCommand,
  useDurableCommand,
  usePagedQuery,
  type RequestBody,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type OperatorPayment = ResponseBody<'get', '/operator/payments/{paymentId}'>;
export type QueuedPayment = ResponseItem<'/operator/payments'>;
export type PayableTicket = ResponseItem<'/operator/payable-tickets'>;
export type CounterPayment = RequestBody<'post', '/operator/memberships/{membershipId}/payments'>;
export type QueueState = 'Unconfirmed' | 'Confirmed' | 'Failed' | 'Reversed';

export function usePaymentQueue(query: QueueFilter & { state: QueueState }) {
  return usePagedQuery('/operator/payments', { query }, { keepsPreviousData: true });
}

export function usePayableTickets(search: string) {
  return usePagedQuery(
    '/operator/payable-tickets',
    { query: { search } },
    { enabled: search !== '', keepsPreviousData: true },
  );
}

export function useOperatorPayment(paymentId: string) {
  return useApiQuery('/operator/payments/{paymentId}', { path: { paymentId } });
}

export function useConfirmPayment() {
  return useCommand('post', '/operator/payments/{paymentId}/confirm');
}

export function useRejectPayment() {
  return useCommand('post', '/operator/payments/{paymentId}/reject');
}

export function useReversePayment() {
  return useCommand('post', '/operator/payments/{paymentId}/reverse');
}

/** Cash has no reference by which the server could refuse a second entry of the same money. */
export function useRecordPayment(membershipId: string) {
  return useDurableCommand(
    'post',
    '/operator/memberships/{membershipId}/payments',
    `counterPayment.${membershipId}`,
  );
}
