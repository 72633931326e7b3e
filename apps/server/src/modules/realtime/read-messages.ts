import type { ClientMessage } from '@chit/domain';
import type { WebSocket } from '@fastify/websocket';

import { parseClientMessage } from './parse-client-message.ts';

/** The app sends one message for each room that it enters or leaves. */
const MAXIMUM_MESSAGES_PER_SOCKET = 1000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export type MessageStream = AsyncGenerator<ClientMessage, undefined>;

/**
 * Yields the client's messages in order, until either side starts to close the socket. It does not
 * use Node's `events.on`, which allocates 32 KB of queues for each socket.
 */
export async function* readMessages(socket: WebSocket): MessageStream {
  const unreadFrames: Buffer[] = [];
  let activity = Promise.withResolvers<undefined>();
  let messageCount = 0;

  function receiveFrame(frame: Buffer): void {
    if (socket.readyState === socket.OPEN) unreadFrames.push(frame);
    activity.resolve(undefined);
  }

  socket.on('message', receiveFrame);
  socket.on('close', () => activity.resolve(undefined));
  while (socket.readyState === socket.OPEN) {
    const frame = unreadFrames.shift();
    if (frame === undefined) {
      activity = Promise.withResolvers();
      await activity.promise;
      continue;
    }
    const message = parseClientMessage(frame);
    messageCount += 1;
    if (message === null || messageCount > MAXIMUM_MESSAGES_PER_SOCKET) {
      socket.close(POLICY_VIOLATION_CLOSE_CODE, 'malformed message or too many messages');
      return;
    }
    yield message;
  }
}
