import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';
import websocket from '@fastify/websocket';

import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { registerPeriodicTask } from '../../jobs/periodic-task.ts';
import { serveSocket } from './serve-socket.ts';
import { startSocketHub } from './socket-hub.ts';
import { synchronizeRooms } from './synchronize-rooms.ts';

const MAXIMUM_CLIENT_MESSAGE_BYTES = 2048;

export async function registerSocket(app: App, context: Context): Promise<void> {
  const hub = await startSocketHub(context);
  app.addHook('onClose', () => hub.listener.stop());
  registerPeriodicTask(app, {
    name: 'synchronize-rooms',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: () => synchronizeRooms(context, hub.rooms, hub.processId),
  });

  await app.register(websocket, { options: { maxPayload: MAXIMUM_CLIENT_MESSAGE_BYTES } });
  // The token arrives in the first message, because a URL would put it in the proxies' logs.
  app.get('/socket', { websocket: true, config: { access: 'public' } }, (socket, request) =>
    serveSocket(context, hub, { socket, stream: request.socket }),
  );
}
