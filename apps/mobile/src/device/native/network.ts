import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../device';
import { createObservable } from '../observable';

export function createNetwork(): Network {
  const online = createObservable(true);
  // The reachability probe can time out on a weak signal, which would disable bidding while the
  // server is still reachable. Only a missing connection counts as offline; null means unknown.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setValue(isConnected !== false));
  return { isOnline: online.getValue, subscribe: online.subscribe };
}
