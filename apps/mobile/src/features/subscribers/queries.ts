import { useApiQuery, usePagedQuery, type ResponseBody, type ResponseItem } from '../../api';

export type Subscriber = ResponseBody<'get', '/operator/subscribers/{userId}'>;
export type SubscriberSummary = ResponseItem<'/operator/subscribers'>;
export type SubscriberPayment = ResponseItem<'/operator/subscribers/{userId}/payments'>;

export function useSubscribers(search: string | undefined) {
  return usePagedQuery('/operator/subscribers', { query: { search } }, { keepsPreviousData: true });
}

export function useSubscriber(userId: string) {
  return useApiQuery('/operator/subscribers/{userId}', { path: { userId } });
}

export function useSubscriberPayments(userId: string) {
  return usePagedQuery('/operator/subscribers/{userId}/payments', { path: { userId } });
}
