import { HEARTBEAT_INTERVAL_MS, type RoomStatus } from '@chit/domain';

import type { Context } from '../../context.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import type { Room, RoomRegistry } from './room-registry.ts';

/**
 * Each connection has its own timer, so that thousands of heartbeats spread over the interval and
 * never delay a bid in one burst.
 */
export function createHeartbeatSender(
  { clock }: Context,
  rooms: RoomRegistry,
  isListening: () => boolean,
) {
  const timersByConnection = new Map<Connection, NodeJS.Timeout>();

  function sendHeartbeat(connections: Connection[], statuses: RoomStatus[]): void {
    const now = clock.getTime();
    for (const { expiresAt, socket } of connections) {
      if (expiresAt.getTime() <= now.getTime()) closeUnauthenticatedSocket(socket);
    }
    // A heartbeat promises that events are arriving. Without one, the phone falls back to polling.
    if (!isListening()) return;
    broadcastMessage(connections, {
      type: 'heartbeat',
      serverTime: now.toISOString(),
      rooms: statuses,
    });
  }

  function sendOwnHeartbeat(connection: Connection): void {
    const statuses = rooms.listSubscriptions(connection).map(({ room }) => room.status);
    sendHeartbeat([connection], statuses);
  }

  return {
    /** Returns a function that stops the connection's heartbeats. */
    startHeartbeats(connection: Connection): () => void {
      const timer = setInterval(() => sendOwnHeartbeat(connection), HEARTBEAT_INTERVAL_MS);
      timersByConnection.set(connection, timer);
      sendOwnHeartbeat(connection);
      return () => {
        clearInterval(timer);
        timersByConnection.delete(connection);
      };
    },

    /** Call it with an event. A busy room's heartbeats then travel in its events' packets. */
    sendEarlyHeartbeats(room: Room): void {
      const nowMs = clock.getTime().getTime();
      if (nowMs - room.heartbeatSentAtMs < HEARTBEAT_INTERVAL_MS / 2) return;
      room.heartbeatSentAtMs = nowMs;

      // A heartbeat lists all of its connection's rooms.
      const connections = [...room.subscriptions]
        .map(({ connection }) => connection)
        .filter((connection) => rooms.listSubscriptions(connection).length === 1);
      sendHeartbeat(connections, [room.status]);
      for (const connection of connections) timersByConnection.get(connection)?.refresh();
    },
  };
}
