import { useSyncExternalStore } from 'react';

import { useDevice } from './DeviceProvider';

export function useIsForeground(): boolean {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
