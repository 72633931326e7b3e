import type { Writable } from 'node:stream';

import { UNAUTHENTICATED_CLOSE_CODE, type ServerMessage } from '@chit/domain';
import type { WebSocket } from '@fastify/websocket';

import type { AccessToken } from '../../security/access-tokens.ts';

/** A client this far behind is disconnected. It catches up by sequence number on reconnecting. */
const MAXIMUM_BUFFERED_BYTES = 512 * 1024;

/** A socket whose client has presented a valid access token. */
export interface Connection extends AccessToken {
  socket: WebSocket;
  /** The TCP connection under `socket`. */
  stream: Writable;
}

const corkedStreams = new Set<Writable>();

function uncorkStreams(): void {
  for (const stream of corkedStreams) stream.uncork();
  corkedStreams.clear();
}

/** Sends the messages of one tick in one packet, as each costs a system call. */
function corkUntilNextTick(stream: Writable): void {
  if (corkedStreams.size === 0) process.nextTick(uncorkStreams);
  if (!corkedStreams.has(stream)) stream.cork();
  corkedStreams.add(stream);
}

export function broadcastMessage(connections: Iterable<Connection>, message: ServerMessage): void {
  const payload = Buffer.from(JSON.stringify(message));
  for (const { socket, stream } of connections) {
    corkUntilNextTick(stream);
    if (socket.bufferedAmount > MAXIMUM_BUFFERED_BYTES) socket.terminate();
    else socket.send(payload, { binary: false });
  }
}

export function closeUnauthenticatedSocket(socket: WebSocket): void {
  socket.close(UNAUTHENTICATED_CLOSE_CODE, 'access token is missing, expired or outdated');
}
