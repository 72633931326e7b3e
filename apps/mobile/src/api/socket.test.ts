import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@chit/domain';

import { createSocket } from './socket';

let connections: FakeWebSocket[];

class FakeWebSocket extends EventTarget {
  readyState = 1;
  sentMessages = [];

  constructor() {
    super();
    connections.push(this);
    setTimeout(() => this.dispatchEvent(new Event('open')));
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code: number) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  receiveMessage(message: object) {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
  }
}

beforeEach(() => {
  connections = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function connectSocket() {
  let accessToken = 'access-1';
  const socket = createSocket('http://api.test', {
    getAccessToken: () => accessToken,
    refreshTokens: async () => void (accessToken = 'access-2'),
  });
  const disconnect = socket.connect();
  await jest.advanceTimersByTimeAsync(10);
  connections[0].receiveMessage({ type: 'ready' });
  return { socket, disconnect };
}

test('stays connected while heartbeats arrive', async () => {
  const { socket } = await connectSocket();

  for (let heartbeatCount = 0; heartbeatCount < 10; heartbeatCount += 1) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    connections[0].receiveMessage({ type: 'heartbeat' });
  }

  expect(socket.isConnected()).toBe(true);
});

test('reports a silent connection as lost within 10 s', async () => {
  const { socket } = await connectSocket();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(socket.isConnected()).toBe(false);
});

test('replaces a silent connection', async () => {
  const { socket } = await connectSocket();

  await jest.advanceTimersByTimeAsync(10_000);
  connections[1].receiveMessage({ type: 'ready' });

  expect(socket.isConnected()).toBe(true);
});

test('reconnects with a refreshed token after the server rejects the token', async () => {
  await connectSocket();

  connections[0].close(UNAUTHENTICATED_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(3000);

  expect(connections[1].sentMessages).toEqual([{ type: 'authenticate', accessToken: 'access-2' }]);
});

test('does not queue a message while disconnected', async () => {
  const { socket } = await connectSocket();
  connections[0].close(1006);

  socket.sendMessage({ type: 'leaveRoom', auctionId: 'auction-1' });
  await jest.advanceTimersByTimeAsync(3000);

  expect(connections[1].sentMessages).toEqual([{ type: 'authenticate', accessToken: 'access-1' }]);
});

test('does not reconnect after a disconnect', async () => {
  const { disconnect } = await connectSocket();

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections).toHaveLength(1);
});
