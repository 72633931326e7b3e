import type { WebSocket } from '@fastify/websocket';

import type { Context } from '../../context.ts';
import { closeRevokedConnections } from './close-revoked-connections.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import { readMessages, type MessageStream } from './read-messages.ts';
import { joinRoom } from './room-access.ts';
import type { SocketHub } from './socket-hub.ts';
import { startPings } from './start-pings.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAXIMUM_CONNECTIONS_PER_USER = 10;

async function readAccessToken(context: Context, socket: WebSocket, messages: MessageStream) {
  const timeout = setTimeout(() => closeUnauthenticatedSocket(socket), AUTHENTICATION_TIMEOUT_MS);
  const { value: message } = await messages.next().finally(() => clearTimeout(timeout));
  if (message?.type !== 'authenticate') return null;
  return context.accessTokens.verifyToken(message.accessToken);
}

async function serveConnection(
  context: Context,
  hub: SocketHub,
  connection: Connection,
  messages: MessageStream,
): Promise<void> {
  const { connections, rooms } = hub;
  const userConnections = connections.listUserConnections(connection.userId);
  userConnections.at(-MAXIMUM_CONNECTIONS_PER_USER)?.socket.terminate();

  // Registered before the session is checked, so that a revocation during the check is not missed.
  connections.addConnection(connection);
  await closeRevokedConnections(context, [connection]);
  // An operator sees everyone's data, of which some has always just changed.
  const unchangedMs =
    connection.role === 'operator' ? 0 : hub.recentChanges.getUnchangedMs(connection.userId);
  broadcastMessage([connection], { type: 'ready', unchangedMs });
  const stopHeartbeats = hub.heartbeats.startHeartbeats(connection);
  const stopPings = startPings(connection.socket);
  try {
    for await (const message of messages) {
      if (message.type === 'joinRoom') await joinRoom(context, rooms, connection, message);
      if (message.type === 'leaveRoom') rooms.leaveRoom(connection, message.auctionId);
    }
  } finally {
    stopHeartbeats();
    stopPings();
    rooms.listSubscriptions(connection).forEach(rooms.removeSubscription);
    connections.removeConnection(connection);
  }
}

export async function serveSocket(
  context: Context,
  hub: SocketHub,
  { socket, stream }: Pick<Connection, 'socket' | 'stream'>,
): Promise<void> {
  try {
    const messages = readMessages(socket);
    const token = await readAccessToken(context, socket, messages);
    if (token === null) closeUnauthenticatedSocket(socket);
    else await serveConnection(context, hub, { socket, stream, ...token }, messages);
  } catch (error) {
    context.logger.warn(error, 'socket failed');
    socket.terminate();
  }
}
