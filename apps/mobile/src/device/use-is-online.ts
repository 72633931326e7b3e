import { useSyncExternalStore } from 'react';

import { useDevice } from './DeviceProvider';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
