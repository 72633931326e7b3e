import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '../device';
import { useServerClock, useSocket } from './ApiProvider';
import { coalesceCalls } from './coalesce-calls';
import { isFetchedWithin } from './fetch-times';

/** Keeps the socket connected in the foreground, and the queries and the server clock current. */
export function useLiveUpdates(): void {
  const socket = useSocket();
  const serverClock = useServerClock();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) return socket.connect();
  }, [socket, isOnline, isForeground]);

  useEffect(() => {
    if (!isForeground) serverClock.discardSamples();
  }, [serverClock, isForeground]);

  useEffect(() => {
    const refetchQueries = coalesceCalls(() => queryClient.invalidateQueries());

    return socket.subscribeToMessages((message) => {
      if (message.type === 'heartbeat') serverClock.recordServerTime(message.serverTime);
      if (message.type === 'invalidate') void refetchQueries();
      // The server does not replay an `invalidate` that was due before `ready`.
      if (message.type === 'ready') {
        void queryClient.invalidateQueries({
          predicate: (query) => !isFetchedWithin(query, message.unchangedMs),
        });
      }
    });
  }, [socket, serverClock, queryClient]);
}
