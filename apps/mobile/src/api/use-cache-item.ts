import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice } from '../device';

/** One item of the phone's encrypted cache, as state that all its readers share. */
export function useCacheItem(cacheKey: string) {
  const { cache, crashReporter } = useDevice();
  const queryClient = useQueryClient();
  const { data: item = null, isPending: isRestoring } = useQuery({
    queryKey: [cacheKey],
    queryFn: () => cache.getItem(cacheKey),
    networkMode: 'always',
    staleTime: 'static',
  });

  const accessors = useMemo(
    () => ({
      getItem: () => queryClient.getQueryData<string | null>([cacheKey]) ?? null,
      /** Changes the state at once. A failed write is reported, and does not reject. */
      setItem: (value: string | null) => {
        // A read of the previous value may still be running.
        void queryClient.cancelQueries({ queryKey: [cacheKey] });
        queryClient.setQueryData([cacheKey], value);
        const write = value === null ? cache.removeItem(cacheKey) : cache.setItem(cacheKey, value);
        return write.catch(crashReporter.reportError);
      },
    }),
    [cache, cacheKey, crashReporter, queryClient],
  );

  return { item, isRestoring, ...accessors };
}
