import { useCacheItem } from '../../api';

const CACHE_KEY = 'payments.unreportedPaymentId';

/**
 * Returns the id of a payment that was opened in a UPI app, until the server has it as Pending.
 * Its money may have left the payer's account, whatever state the server last reported.
 */
export function useUnreportedPaymentId(): string | null {
  return useCacheItem(CACHE_KEY).item;
}

export function useSetUnreportedPaymentId(): (paymentId: string | null) => Promise<void> {
  return useCacheItem(CACHE_KEY).setItem;
}
