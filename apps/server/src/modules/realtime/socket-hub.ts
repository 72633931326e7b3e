import { randomUUID } from 'node:crypto';

import type { Context } from '../../context.ts';
import { closeRevokedConnections } from './close-revoked-connections.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import { broadcastMessage } from './connection.ts';
import { startEventListener } from './event-listener.ts';
import { createHeartbeatSender } from './heartbeat-sender.ts';
import { createInvalidationThrottle } from './invalidation-throttle.ts';
import type { ServerEvent } from './publish-event.ts';
import { createRecentChanges } from './recent-changes.ts';
import { removeFormerMembers } from './room-access.ts';
import { deliverEvents, replayMissedEvents } from './room-delivery.ts';
import { createRoomRegistry } from './room-registry.ts';
import { synchronizeRooms } from './synchronize-rooms.ts';

export type SocketHub = Awaited<ReturnType<typeof startSocketHub>>;

/** Routes the events of all processes to the connections and rooms of this one. */
export async function startSocketHub(context: Context) {
  const processId = randomUUID();
  const connections = createConnectionRegistry();
  const rooms = createRoomRegistry();
  const recentChanges = createRecentChanges();
  const sendThrottledInvalidation = createInvalidationThrottle();
  const heartbeats = createHeartbeatSender(context, rooms, () => listener.isListening());

  async function routeEvent(event: ServerEvent): Promise<void> {
    switch (event.type) {
      case 'dataChanged': {
        for (const userId of event.userIds) recentChanges.recordChange(userId);
        const userConnections = event.userIds.flatMap(connections.listUserConnections);
        broadcastMessage(userConnections, { type: 'invalidate' });
        for (const connection of connections.listOperatorConnections()) {
          if (!userConnections.includes(connection)) sendThrottledInvalidation(connection);
        }
        break;
      }
      case 'sessionsChanged':
        recentChanges.recordChange(event.userId);
        await closeRevokedConnections(context, connections.listUserConnections(event.userId));
        break;
      case 'ticketChanged':
        await removeFormerMembers(context, rooms, connections.listUserConnections(event.userId));
        break;
      case 'auctionChanged': {
        const room = rooms.findRoom(event.auctionId);
        if (room === undefined) break;
        deliverEvents(room, event.events);
        heartbeats.sendEarlyHeartbeats(room);
        await replayMissedEvents(context, room, event.lastSequence);
        break;
      }
    }
  }

  async function recoverMissedEvents(): Promise<void> {
    recentChanges.resetChanges();
    await closeRevokedConnections(context, connections.listAllConnections());
    await removeFormerMembers(context, rooms, connections.listAllConnections());
    await synchronizeRooms(context, rooms, processId);
    broadcastMessage(connections.listAllConnections(), { type: 'invalidate' });
  }

  const listener = await startEventListener(context, {
    onEvent(event) {
      // The next `synchronizeRooms` repeats a failed replay.
      routeEvent(event).catch((error: unknown) => context.logger.warn(error, 'delivery failed'));
    },
    onListening: recoverMissedEvents,
  });
  return { processId, connections, rooms, recentChanges, heartbeats, listener };
}
