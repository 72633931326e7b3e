import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';
import websocket from '@fastify/websocket';

import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { closeRevokedConnections } from './close-revoked-connections.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import { broadcastMessage, closeUnauthenticatedSocket } from './connection.ts';
import { startEventListener } from './event-listener.ts';
import type { ServerEvent } from './publish-event.ts';
import { serveSocket } from './serve-socket.ts';

const MAXIMUM_CLIENT_MESSAGE_BYTES = 2048;

export async function registerSocket(app: App, context: Context): Promise<void> {
  const registry = createConnectionRegistry();

  function deliverEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'dataChanged': {
        const userConnections = event.userIds.flatMap(registry.listUserConnections);
        const recipients = new Set([...userConnections, ...registry.listOperatorConnections()]);
        broadcastMessage(recipients, { type: 'invalidate' });
        break;
      }
      case 'sessionsChanged':
        void closeRevokedConnections(context, registry.listUserConnections(event.userId));
        break;
    }
  }

  async function recoverMissedEvents(): Promise<void> {
    await closeRevokedConnections(context, registry.listAllConnections());
    broadcastMessage(registry.listAllConnections(), { type: 'invalidate' });
  }

  const listener = await startEventListener(context, {
    onEvent: deliverEvent,
    onListening: recoverMissedEvents,
  });

  function sendHeartbeats(): void {
    const now = context.clock.getTime();
    const connections = registry.listAllConnections();
    for (const { expiresAt, socket } of connections) {
      if (expiresAt <= now) closeUnauthenticatedSocket(socket);
    }
    // A heartbeat promises that events are arriving. Without one, the phone falls back to polling.
    if (!listener.isListening()) return;
    broadcastMessage(connections, { type: 'heartbeat', serverTime: now.toISOString(), rooms: [] });
  }

  const heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.stop();
  });

  await app.register(websocket, { options: { maxPayload: MAXIMUM_CLIENT_MESSAGE_BYTES } });
  // The token arrives in the first message, because a URL would put it in the proxies' logs.
  app.get('/socket', { websocket: true, config: { access: 'public' } }, (socket) =>
    serveSocket(context, registry, socket),
  );
}
