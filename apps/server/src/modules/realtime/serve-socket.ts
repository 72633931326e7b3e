import { on } from 'node:events';

import type { WebSocket } from 'ws';

import type { Context } from '../../context.ts';
import { closeRevokedConnections } from './close-revoked-connections.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import { parseClientMessage } from './parse-client-message.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAXIMUM_CONNECTIONS_PER_USER = 10;
/** The app sends one message for each room that it enters or leaves. */
const MAXIMUM_MESSAGES_PER_SOCKET = 1000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

async function openConnection(
  context: Context,
  registry: ConnectionRegistry,
  connection: Connection,
): Promise<void> {
  const userConnections = registry.listUserConnections(connection.userId);
  if (userConnections.length >= MAXIMUM_CONNECTIONS_PER_USER) {
    userConnections.at(-MAXIMUM_CONNECTIONS_PER_USER)?.socket.terminate();
  }
  // Registered before the session is checked, so that a revocation during the check is not missed.
  registry.addConnection(connection);
  await closeRevokedConnections(context, [connection]);
  broadcastMessage([connection], { type: 'ready' });
  const serverTime = context.clock.getTime().toISOString();
  broadcastMessage([connection], { type: 'heartbeat', serverTime, rooms: [] });
}

/** Handles one client's messages in order, until its socket closes. */
export async function serveSocket(
  context: Context,
  registry: ConnectionRegistry,
  socket: WebSocket,
): Promise<void> {
  const timeout = setTimeout(() => closeUnauthenticatedSocket(socket), AUTHENTICATION_TIMEOUT_MS);
  let connection: Connection | undefined;
  let messageCount = 0;
  try {
    for await (const [data] of on(socket, 'message', { close: ['close'] })) {
      const message = parseClientMessage(data as Buffer);
      messageCount += 1;
      if (message === null || messageCount > MAXIMUM_MESSAGES_PER_SOCKET) {
        socket.close(POLICY_VIOLATION_CLOSE_CODE, 'malformed message or too many messages');
        return;
      }
      if (connection === undefined) {
        const accessToken = message.type === 'authenticate' ? message.accessToken : '';
        const token = context.accessTokens.verifyToken(accessToken);
        if (token === null) {
          closeUnauthenticatedSocket(socket);
          return;
        }
        clearTimeout(timeout);
        connection = { ...token, socket };
        await openConnection(context, registry, connection);
      }
    }
  } catch (error) {
    context.logger.warn(error, 'socket failed');
    socket.terminate();
  } finally {
    clearTimeout(timeout);
    if (connection !== undefined) registry.removeConnection(connection);
  }
}
