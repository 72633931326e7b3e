import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';
import { createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { connectSocket } from '@chit/test/server/socket-client.ts';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { buildServer } from '../../build-server.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { appendEvents, EVENT_PAGE_SIZE } from '../auctions/event-log.ts';
import { lockAuction } from '../auctions/get-auction.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { prepareTicketChange } from '../memberships/prepare-ticket-change.ts';
import { LISTENER_APPLICATION_NAME } from './event-listener.ts';

const server = await setUpTestServer();
// With intervals stopped, no periodic replay can hide a lost notification.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const secondApp = buildServer(server.context);
const secondUrl = await secondApp.listen({ host: '127.0.0.1', port: 0 });
const secondServer = { listen: async () => secondUrl };
let auction, bidder, watcher;

beforeEach(async () => {
  const group = await createRunningGroup(server, { vacantCount: 3 });
  [bidder, watcher] = group.members;
  auction = await createLiveAuction(server, group);
});

afterAll(async () => {
  await secondApp.close();
  vi.useRealTimers();
});

async function enterRoom(user, targetServer = server) {
  const client = await connectSocket(targetServer, user);
  await client.joinRoom(auction.id);
  return client;
}

function listSequences(client) {
  return client.listEvents().map(({ sequence }) => sequence);
}

function createRange(lastNumber) {
  return Array.from({ length: lastNumber }, (_, index) => index + 1);
}

function appendEventBatch(eventCount) {
  const event = { type: 'timerReset', endsAt: auction.endsAt.toISOString(), resetCount: 1 };
  return runInTransaction(server.context, async (transaction) =>
    appendEvents(
      transaction,
      await lockAuction(transaction, auction.id),
      Array(eventCount).fill(event),
    ),
  );
}

function changeTicket(member, fields) {
  return runInTransaction(server.context, async (transaction) => {
    const { membership } = await lockMembership(transaction, member, member.membershipId);
    await prepareTicketChange(transaction, membership);
    await transaction.database
      .updateTable('memberships')
      .set(fields)
      .where('id', '=', membership.id)
      .execute();
  });
}

test('delivers a bid to a member on another process, with only its ticket number', async () => {
  const client = await enterRoom(watcher, secondServer);

  await submitBid(bidder, auction, 40_000_00);

  expect(await client.waitForSequence(2)).toEqual({
    type: 'bid',
    sequence: 2,
    createdAt: server.clock.getTime().toISOString(),
    ticketNumber: 1,
    discountPaise: 40_000_00,
    isAdvance: false,
  });
});

test('replays only the events after afterSequence', async () => {
  await submitBid(bidder, auction, 40_000_00);
  await submitBid(bidder, auction, 41_000_00);
  const client = await connectSocket(server, watcher);

  const response = await client.joinRoom(auction.id, 2);

  expect(response).toMatchObject({ type: 'roomJoined', lastSequence: 3 });
  expect(listSequences(client)).toEqual([3]);
});

test('gives clients that join during bidding every event once, in order', async () => {
  const joins = [];
  for (const bidNumber of createRange(8)) {
    joins.push(enterRoom(watcher));
    await submitBid(bidder, auction, 40_000_00 + bidNumber * 500_00);
  }

  for (const client of await Promise.all(joins)) {
    await client.waitForSequence(9);
    expect(listSequences(client)).toEqual(createRange(9));
  }
});

test('delivers a batch that exceeds a notification and a page', async () => {
  const client = await enterRoom(watcher);
  const eventCount = EVENT_PAGE_SIZE + 100;

  await appendEventBatch(eventCount);

  await client.waitForSequence(eventCount + 1);
  expect(listSequences(client)).toEqual(createRange(eventCount + 1));
});

test('replays the bids made while the database listener was reconnecting', async () => {
  const client = await enterRoom(watcher);
  const { rows: terminatedListeners } = await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(server.database);

  await submitBid(bidder, auction, 40_000_00);
  await submitBid(bidder, auction, 41_000_00);

  await client.waitForSequence(3);
  expect(terminatedListeners).toHaveLength(2);
  expect(listSequences(client)).toEqual([1, 2, 3]);
});

test('refuses a subscriber outside the group', async () => {
  const client = await connectSocket(server, await createSubscriber(server));

  const response = await client.joinRoom(auction.id);

  expect(response.type).toBe('roomRefused');
  expect(client.listEvents()).toEqual([]);
});

test('stops delivering to a member whose ticket is transferred', async () => {
  const [formerMember, member] = [await enterRoom(watcher), await enterRoom(bidder)];
  const refusal = formerMember.waitForMessage('roomRefused');

  await changeTicket(watcher, { userId: bidder.userId });
  await refusal;
  await submitBid(bidder, auction, 40_000_00);

  await member.waitForSequence(2);
  expect(listSequences(formerMember)).toEqual([1]);
});

test('keeps delivering to a member whose ticket is pledged', async () => {
  const client = await enterRoom(watcher);

  await changeTicket(watcher, { isPledged: true });
  await submitBid(bidder, auction, 40_000_00);

  expect((await client.waitForSequence(2)).type).toBe('bid');
});

test('reports the last sequence and the members on all processes in heartbeats', async () => {
  const client = await enterRoom(watcher);
  await enterRoom(watcher, secondServer);
  await enterRoom(bidder, secondServer);
  await enterRoom(await getDefaultOperator(server));

  function readRoomsAfterInterval() {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    return client.listMessages('heartbeat').at(-1)?.rooms;
  }

  await expect
    .poll(readRoomsAfterInterval)
    .toEqual([{ auctionId: auction.id, lastSequence: 1, presentCount: 2 }]);
});

test('records a watching member as present for the minutes', async () => {
  await enterRoom(watcher);

  function readAttendanceAfterInterval() {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    return server.database
      .selectFrom('auctionAttendance')
      .select('ticketNumber')
      .where('auctionId', '=', auction.id)
      .execute();
  }

  await expect.poll(readAttendanceAfterInterval).toEqual([{ ticketNumber: 2 }]);
});

test('sends a heartbeat that is due soon together with an event', async () => {
  const client = await enterRoom(watcher);
  const heartbeat = client.waitForMessage('heartbeat');
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS / 2);

  await submitBid(bidder, auction, 40_000_00);

  expect((await heartbeat).rooms).toMatchObject([{ auctionId: auction.id, lastSequence: 2 }]);
});
