import { on } from 'node:events';

import type { ClientMessage } from '@chit/domain';
import type { WebSocket } from 'ws';

import type { Context } from '../../context.ts';
import { closeRevokedConnections } from './close-revoked-connections.ts';
import { broadcastMessage, closeUnauthenticatedSocket, type Connection } from './connection.ts';
import { parseClientMessage } from './parse-client-message.ts';
import { joinRoom } from './room-access.ts';
import type { SocketHub } from './socket-hub.ts';
import { startHeartbeats } from './start-heartbeats.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAXIMUM_CONNECTIONS_PER_USER = 10;
/** The app sends one message for each room that it enters or leaves. */
const MAXIMUM_MESSAGES_PER_SOCKET = 1000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

type MessageStream = AsyncGenerator<ClientMessage, undefined>;

/** Yields the client's messages in order, until either side starts to close the socket. */
async function* readMessages(socket: WebSocket): MessageStream {
  let messageCount = 0;
  for await (const [data] of on(socket, 'message', { close: ['close'] })) {
    if (socket.readyState !== socket.OPEN) return;
    const message = parseClientMessage(data as Buffer);
    messageCount += 1;
    if (message === null || messageCount > MAXIMUM_MESSAGES_PER_SOCKET) {
      socket.close(POLICY_VIOLATION_CLOSE_CODE, 'malformed message or too many messages');
      return;
    }
    yield message;
  }
}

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
  broadcastMessage([connection], { type: 'ready' });
  const stopHeartbeats = startHeartbeats(context, hub, connection);
  try {
    for await (const message of messages) {
      if (message.type === 'joinRoom') await joinRoom(context, rooms, connection, message);
      if (message.type === 'leaveRoom') rooms.leaveRoom(connection, message.auctionId);
    }
  } finally {
    stopHeartbeats();
    rooms.listSubscriptions(connection).forEach(rooms.removeSubscription);
    connections.removeConnection(connection);
  }
}

export async function serveSocket(
  context: Context,
  hub: SocketHub,
  socket: WebSocket,
): Promise<void> {
  try {
    const messages = readMessages(socket);
    const token = await readAccessToken(context, socket, messages);
    if (token === null) {
      closeUnauthenticatedSocket(socket);
      // Stops buffering what the client sends until the socket has closed.
      await messages.return(undefined);
    } else {
      await serveConnection(context, hub, { ...token, socket }, messages);
    }
  } catch (error) {
    context.logger.warn(error, 'socket failed');
    socket.terminate();
  }
}
