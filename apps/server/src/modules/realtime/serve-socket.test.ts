import { once } from 'node:events';

import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@chit/domain';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { connectSocket, openSocket } from '@chit/test/server/socket-client.ts';
import { afterAll, expect, test, vi } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { publishEvent } from './publish-event.ts';
import { PING_INTERVAL_MS } from './start-pings.ts';

const ABNORMAL_CLOSE_CODE = 1006;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const server = await setUpTestServer();
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => vi.useRealTimers());

function commitEvent(event) {
  return runInTransaction(server.context, (transaction) => publishEvent(transaction, event));
}

/** Waits for a response, which arrives after everything that either side had already sent. */
function waitForRoundTrip(client) {
  return client.joinRoom(crypto.randomUUID());
}

test.each([
  { type: 'authenticate', accessToken: 'invalid' },
  { type: 'joinRoom', auctionId: crypto.randomUUID(), afterSequence: 0 },
])('closes a socket that sends $type without a valid token', async (message) => {
  const client = await openSocket(server);

  client.sendMessage(message);

  expect(await client.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('closes a socket that sends a malformed message', async () => {
  const client = await connectSocket(server, await createUser(server));

  client.socket.send('{');

  expect(await client.closeCode).toBe(POLICY_VIOLATION_CLOSE_CODE);
});

test("carries the server's time in each heartbeat", async () => {
  const client = await connectSocket(server, await createUser(server));
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await waitForRoundTrip(client);
  expect(client.listMessages('heartbeat')).toMatchObject([
    { serverTime: '2027-01-09T04:30:00.000Z' },
    { serverTime: '2027-01-09T04:30:03.000Z' },
  ]);
});

test('invalidates the queries of the named user and of operators only', async () => {
  const users = [await createUser(server), await createOperator(server), await createUser(server)];
  const clients = await Promise.all(users.map((user) => connectSocket(server, user)));
  const invalidation = clients[0].waitForMessage('invalidate');

  await commitEvent({ type: 'dataChanged', userIds: [users[0].userId] });

  await invalidation;
  await Promise.all(clients.map(waitForRoundTrip));
  expect(clients.map((client) => client.listMessages('invalidate').length)).toEqual([1, 1, 0]);
});

test('closes the socket of a session that signs out', async () => {
  const user = await createUser(server);
  const client = await connectSocket(server, user);

  await user.api.delete('/auth/session');

  expect(await client.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('closes the socket of an operator who loses the role', async () => {
  const operator = await createOperator(server);
  const client = await connectSocket(server, operator);
  const { userId } = operator;
  await server.database
    .updateTable('users')
    .set({ role: 'subscriber' })
    .where('id', '=', userId)
    .execute();

  await commitEvent({ type: 'sessionsChanged', userId });

  expect(await client.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('closes a socket whose token has expired', async () => {
  const client = await connectSocket(server, await createUser(server));
  server.clock.advanceTime(24 * 3_600_000);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await client.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('drops a socket that does not respond to a ping', async () => {
  const client = await connectSocket(server, await createUser(server), { autoPong: false });

  vi.advanceTimersByTime(2 * PING_INTERVAL_MS);

  expect(await client.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});

test('keeps a socket that responds to pings', async () => {
  const client = await connectSocket(server, await createUser(server));
  vi.advanceTimersByTime(PING_INTERVAL_MS);
  await once(client.socket, 'ping');
  await waitForRoundTrip(client);

  vi.advanceTimersByTime(PING_INTERVAL_MS);

  await waitForRoundTrip(client);
  expect(client.socket.readyState).toBe(client.socket.OPEN);
});
