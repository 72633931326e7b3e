import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDevice } from '../../device';

const CACHE_KEY = 'payments.unreportedPaymentId';
const QUERY_KEY = [CACHE_KEY];

/**
 * Returns the id of a payment that was opened in a UPI app, until the server has it as Pending.
 * Its money may have left the payer's account, whatever state the server last reported.
 */
export function useUnreportedPaymentId(): string | null {
  const { cache } = useDevice();
  const { data = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => cache.getItem(CACHE_KEY),
    networkMode: 'always',
    staleTime: 'static',
  });
  return data;
}

export function useSetUnreportedPaymentId(): (paymentId: string | null) => Promise<void> {
  const { cache } = useDevice();
  const queryClient = useQueryClient();

  return useCallback(
    async (paymentId) => {
      // At launch, a read of the previous value may still be running.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, paymentId);
      if (paymentId === null) await cache.removeItem(CACHE_KEY);
      else await cache.setItem(CACHE_KEY, paymentId);
    },
    [cache, queryClient],
  );
}
