import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import type { Room, RoomRegistry } from './room-registry.ts';

interface Schedule {
  connection: Connection;
  timer: NodeJS.Timeout;
  sentAtMs: number;
}

/**
 * Each connection has its own timer, so that thousands of heartbeats spread over the interval and
 * never delay a bid in one burst.
 */
export function createHeartbeatSender(
  { clock }: Context,
  rooms: RoomRegistry,
  isListening: () => boolean,
) {
  const schedulesByConnection = new Map<Connection, Schedule>();

  function sendHeartbeat(schedule: Schedule, now: Date, serverTime = now.toISOString()): void {
    const { connection } = schedule;
    schedule.sentAtMs = now.getTime();
    if (connection.expiresAt.getTime() <= now.getTime()) {
      closeUnauthenticatedSocket(connection.socket);
      return;
    }
    // A heartbeat promises that events are arriving. Without one, the phone falls back to polling.
    if (!isListening()) return;
    const statuses = rooms.listSubscriptions(connection).map(({ room }) => room.status);
    broadcastMessage([connection], { type: 'heartbeat', serverTime, rooms: statuses });
  }

  return {
    /** Returns a function that stops the connection's heartbeats. */
    startHeartbeats(connection: Connection): () => void {
      const timer = setInterval(
        () => sendHeartbeat(schedule, clock.getTime()),
        HEARTBEAT_INTERVAL_MS,
      );
      const schedule: Schedule = { connection, timer, sentAtMs: 0 };
      schedulesByConnection.set(connection, schedule);
      sendHeartbeat(schedule, clock.getTime());
      return () => {
        clearInterval(timer);
        schedulesByConnection.delete(connection);
      };
    },

    /** Call it with an event. Heartbeats that are due soon then share the event's packet. */
    sendEarlyHeartbeats({ subscriptions }: Room): void {
      const now = clock.getTime();
      const serverTime = now.toISOString();
      for (const { connection } of subscriptions) {
        const schedule = schedulesByConnection.get(connection);
        if (schedule && now.getTime() - schedule.sentAtMs >= HEARTBEAT_INTERVAL_MS / 2) {
          sendHeartbeat(schedule, now, serverTime);
          schedule.timer.refresh();
        }
      }
    },
  };
}
