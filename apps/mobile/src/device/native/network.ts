import NetInfo from '@react-native-community/netinfo';

import type { AppState, Network } from '../device';
import { createObservable } from '../observable';

export function createNetwork(appState: AppState): Network {
  const online = createObservable(true);
  // The reachability probe can time out on a weak signal, which would disable bidding while the
  // server is still reachable. Only a missing connection counts as offline; null means unknown.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setValue(isConnected !== false));
  // iOS reports no change that happens while the app is in the background.
  appState.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });
  return { isOnline: online.getValue, subscribe: online.subscribe };
}
