import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useApi, useServerClock, useSocket } from '../../../api';
import { useIsForeground, useIsOnline } from '../../../device';
import { createObservable } from '../../../device/observable';
import type { Auction } from '../queries';
import { applySnapshot, createRoomState, hasFinalEvent, type RoomState } from './room-state';
import { synchronizeRoom } from './synchronize-room';

/** Follows the auction of `snapshot` while its screen is visible. Its id must not change. */
export function useRoom(snapshot: Auction): RoomState {
  const api = useApi();
  const socket = useSocket();
  const serverClock = useServerClock();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [store] = useState(() => createObservable(createRoomState(snapshot)));
  const room = useSyncExternalStore(store.subscribe, store.getValue);
  const shouldSynchronize = isOnline && isFocused && isForeground && !hasFinalEvent(room);

  useEffect(() => {
    store.setValue(applySnapshot(store.getValue(), snapshot));
  }, [store, snapshot]);

  useEffect(() => {
    if (shouldSynchronize) return synchronizeRoom(store, { api, socket, serverClock });
  }, [shouldSynchronize, store, api, socket, serverClock]);

  return room;
}
