import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import type { SocketHub } from './socket-hub.ts';

/** A socket that has not answered one ping by the time of the next is dead. */
export const PING_INTERVAL_MS = 15_000;

/**
 * Returns a function that stops the heartbeats. Each connection has its own timers, so that
 * thousands of heartbeats spread over the interval and never delay a bid in one burst.
 */
export function startHeartbeats(context: Context, hub: SocketHub, connection: Connection) {
  const { socket } = connection;
  let isAwaitingPong = false;

  function sendHeartbeat(): void {
    const now = context.clock.getTime();
    if (connection.expiresAt <= now) {
      closeUnauthenticatedSocket(socket);
      return;
    }
    // A heartbeat promises that events are arriving. Without one, the phone falls back to polling.
    if (!hub.listener.isListening()) return;
    const rooms = hub.rooms.listSubscriptions(connection).map(({ room }) => room.status);
    broadcastMessage([connection], { type: 'heartbeat', serverTime: now.toISOString(), rooms });
  }

  function sendPing(): void {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }

  socket.on('pong', () => (isAwaitingPong = false));
  sendHeartbeat();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
  return () => {
    clearInterval(heartbeatTimer);
    clearInterval(pingTimer);
  };
}
