import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

import { broadcastMessage } from './connection.ts';

/** 50 MB in all, which is more than the kernel's socket buffers hold. */
const MESSAGE = { type: 'roomRefused', auctionId: 'x'.repeat(100_000) };
const MAXIMUM_MESSAGE_COUNT = 500;

test('disconnects a client that has stopped reading', async () => {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(socketServer, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${socketServer.address().port}`);
  onTestFinished(() => {
    client.terminate();
    socketServer.close();
  });
  const [[socket, request]] = await Promise.all([
    once(socketServer, 'connection'),
    once(client, 'open'),
  ]);
  client.pause();

  for (
    let count = 0;
    count < MAXIMUM_MESSAGE_COUNT && socket.readyState === WebSocket.OPEN;
    count += 1
  ) {
    broadcastMessage([{ socket, stream: request.socket }], MESSAGE);
  }

  expect(socket.readyState).toBe(WebSocket.CLOSING);
});
