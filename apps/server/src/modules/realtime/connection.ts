import { UNAUTHENTICATED_CLOSE_CODE, type ServerMessage } from '@chit/domain';
import type { WebSocket } from '@fastify/websocket';

import type { AccessToken } from '../../security/access-tokens.ts';

/** A client this far behind is disconnected. It catches up by sequence number on reconnecting. */
const MAXIMUM_BUFFERED_BYTES = 512 * 1024;

/** A socket whose client has presented a valid access token. */
export interface Connection extends AccessToken {
  socket: WebSocket;
}

export function broadcastMessage(connections: Iterable<Connection>, message: ServerMessage): void {
  const payload = JSON.stringify(message);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAXIMUM_BUFFERED_BYTES) socket.terminate();
    else socket.send(payload);
  }
}

export function closeUnauthenticatedSocket(socket: WebSocket): void {
  socket.close(UNAUTHENTICATED_CLOSE_CODE, 'access token is missing, expired or outdated');
}
