import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type OperatorPayment = ResponseBody<'get', '/operator/payments/{paymentId}'>;
export type QueuedPayment = ResponseItem<'/operator/payments'>;
export type PayableTicket = ResponseItem<'/operator/payable-tickets'>;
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

export function useRecordPayment() {
  return useCommand('post', '/operator/memberships/{membershipId}/payments');
}
