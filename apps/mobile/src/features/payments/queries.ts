import { useQueryClient } from '@tanstack/react-query';

import {
  useApi,
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';

export type Payment = ResponseBody<'get', '/payments/{paymentId}'>;
export type PaymentSummary = ResponseItem<'/payments'>;
export type JoinQuote = ResponseBody<'get', '/groups/{groupId}/join-quote'>;
export type InstalmentQuote = ResponseBody<'get', '/memberships/{membershipId}/payment-quote'>;

export function usePayment(paymentId: string) {
  return useApiQuery('/payments/{paymentId}', { path: { paymentId } });
}

export function useOwnPayments(membershipId: string) {
  return usePagedQuery('/payments', { query: { membershipId } });
}

/** Returns a function that reads a payment from the server, and passes it to `usePayment` too. */
export function useFetchPayment(): (paymentId: string) => Promise<Payment> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (paymentId) => {
    const input = { path: { paymentId } };
    const payment = await api.sendRequest('get', '/payments/{paymentId}', input);
    queryClient.setQueryData(['/payments/{paymentId}', input], payment);
    return payment;
  };
}

export function useJoinQuote(groupId: string) {
  return useApiQuery('/groups/{groupId}/join-quote', { path: { groupId } });
}

export function useInstalmentQuote(membershipId: string, options?: { isPersisted: boolean }) {
  return useApiQuery(
    '/memberships/{membershipId}/payment-quote',
    { path: { membershipId } },
    options,
  );
}

export function useJoinGroup() {
  return useCommand('post', '/groups/{groupId}/join');
}

export function useStartPayment() {
  return useCommand('post', '/memberships/{membershipId}/payments');
}

export function useReportAttempt() {
  return useCommand('post', '/payments/{paymentId}/attempts');
}

export function useClaimBankReference() {
  return useCommand('put', '/payments/{paymentId}/bank-reference');
}

export function useCancelPayment() {
  return useCommand('post', '/payments/{paymentId}/cancel');
}
