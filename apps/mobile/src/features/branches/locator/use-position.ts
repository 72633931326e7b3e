import { useQuery } from '@tanstack/react-query';

import { useDevice } from '../../../device';

export type Position = ReturnType<typeof usePosition>;

/** Locates the phone if that is permitted already. Only `requestPosition` can prompt. */
export function usePosition() {
  const { location } = useDevice();
  const { data: permission } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: location.getPermission,
    networkMode: 'always',
  });
  const query = useQuery({
    queryKey: ['position'],
    queryFn: location.getCoarseLocation,
    networkMode: 'always',
    enabled: permission === 'granted',
    // Closing a system dialog counts as a return to the foreground, whose refetch would reopen it.
    staleTime: ({ state }) => (state.data?.status === 'denied' ? 0 : 'static'),
  });
  const result = query.data;

  return {
    status: result?.status ?? (permission === 'denied' ? permission : ('unknown' as const)),
    coordinates: result?.status === 'located' ? result : null,
    isLocating: query.isFetching,
    requestPosition: () => query.refetch(),
  };
}
