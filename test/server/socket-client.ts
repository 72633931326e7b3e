import { once } from 'node:events';

import type { ClientMessage, ServerMessage } from '@chit/domain';
import { WebSocket, type ClientOptions } from 'ws';

import type { TestUser } from '../factories/users.ts';
import type { TestServer } from './test-server.ts';

const MESSAGE_TIMEOUT_MS = 60_000;

/** Opens `/socket` without authenticating, and records every message from the server. */
export async function openSocket(server: Pick<TestServer, 'listen'>, options?: ClientOptions) {
  const socket = new WebSocket(`${await server.listen()}/socket`, options);
  const messages: ServerMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const listMessages = (type: ServerMessage['type']) =>
    messages.filter((message) => message.type === type);
  const listEvents = () => listMessages('roomEvents').flatMap(({ events }) => events);
  const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));

  async function waitForResult(getResult) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    while (!getResult()) await once(socket, 'message', { signal });
    return getResult();
  }

  /** Resolves to the first message of one of `types` that arrives after this call. */
  function waitForMessage(...types: ServerMessage['type'][]) {
    const startIndex = messages.length;
    return waitForResult(() => messages.slice(startIndex).find(({ type }) => types.includes(type)));
  }

  return {
    socket,
    /** Resolves when the socket has closed. */
    closeCode,
    listMessages,
    listEvents,
    sendMessage,
    waitForMessage,
    waitForSequence: (sequence: number) =>
      waitForResult(() => listEvents().find((event) => event.sequence === sequence)),
    /** Resolves to the `roomJoined` or `roomRefused` message. */
    joinRoom(auctionId: string, afterSequence = 0) {
      sendMessage({ type: 'joinRoom', auctionId, afterSequence });
      return waitForMessage('roomJoined', 'roomRefused');
    },
  };
}

/** Opens `/socket` as `user`, and waits until the server is ready. */
export async function connectSocket(
  server: Pick<TestServer, 'listen'>,
  user: TestUser,
  options?: ClientOptions,
) {
  const client = await openSocket(server, options);
  client.sendMessage({ type: 'authenticate', accessToken: user.getAccessToken() });
  await client.waitForMessage('ready');
  return client;
}
