import { toInstant } from '@chit/domain';
import {
  closeAuction,
  createLiveAuction,
  readEvents,
  readRoom,
  scheduleAuction,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { beforeAll, describe, expect, test } from 'vitest';

import { findNextGroupAuction, findNextUserAuction } from './summaries.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

describe('a group with a Closed, a Live and a Scheduled auction', () => {
  let group, winner, watcher, closed, live, upcoming;

  beforeAll(async () => {
    group = await createRunningGroup(server, { vacantCount: 2 });
    [winner, watcher] = group.members;
    closed = await createLiveAuction(server, group);
    await submitBid(winner, closed, 75_000_00);
    await readEvents(watcher, closed);
    await closeAuction(server, closed);
    live = await createLiveAuction(server, group);
    const startsAt = toInstant('2027-03-09', '18:00');
    upcoming = await scheduleAuction(server, group, { monthNumber: 3, startsAt });
  });

  async function listAuctionIds(user, filter) {
    const { data } = await user.api.get(`/auctions?filter=${filter}`);
    return data.items.map(({ id }) => id);
  }

  async function readMinutes(user) {
    return readPdfText((await user.api.get(`/auctions/${closed.id}/minutes`)).data);
  }

  test('lists each auction under its filter', async () => {
    expect(await listAuctionIds(watcher, 'closed')).toEqual([closed.id]);
    expect(await listAuctionIds(watcher, 'live')).toEqual([live.id]);
    expect(await listAuctionIds(watcher, 'upcoming')).toEqual([upcoming.id]);
  });

  test('lists nothing for a subscriber outside the group', async () => {
    expect(await listAuctionIds(await createSubscriber(server), 'live')).toEqual([]);
  });

  test('finds the Live auction as the next one', async () => {
    expect((await findNextUserAuction(server.context, watcher.userId)).id).toBe(live.id);
    expect((await findNextGroupAuction(server.context, group.id)).id).toBe(live.id);
  });

  test("shows the group's past results", async () => {
    expect((await readRoom(watcher, live)).pastResults).toMatchObject([
      { monthNumber: 1, auctionId: closed.id, winnerTicketNumber: 1, dividendPaise: 10_000_00 },
    ]);
  });

  test('gives the reason why her ticket cannot bid', async () => {
    const { tickets } = await readRoom(winner, live);

    expect(tickets).toMatchObject([{ ticketNumber: 1, ineligibility: 'TICKET_PRIZED' }]);
  });

  test('flags a ticket that will be Overdue by the start', async () => {
    const { tickets } = await readRoom(watcher, upcoming);

    expect(tickets).toMatchObject([{ ineligibility: null, overduePaise: 0, willBeOverdue: true }]);
  });

  test('returns the events after a sequence number', async () => {
    const { data } = await watcher.api.get(`/auctions/${closed.id}/events?afterSequence=1`);

    expect(data).toMatchObject({ lastSequence: 3, events: [{ sequence: 2 }, { sequence: 3 }] });
  });

  test('reveals nothing about a bidder but her ticket number', async () => {
    const responseText = JSON.stringify([
      await readRoom(watcher, closed),
      await readEvents(watcher, closed),
      await readMinutes(watcher),
      (await watcher.api.get('/auctions?filter=closed')).data,
    ]);

    for (const identifier of [winner.name, winner.phone, winner.userId, winner.membershipId]) {
      expect(responseText).not.toContain(identifier);
    }
  });

  test('lists as present in the minutes the tickets that bid or watched', async () => {
    expect(await readMinutes(watcher)).toMatch(/Tickets present\s+01, 02\s+Bids/);
  });

  test("names the winner in the operator's minutes", async () => {
    expect(await readMinutes(operator)).toMatch(
      new RegExp(`Winning ticket\\s+01 \\(${winner.name}`),
    );
  });

  test('has no minutes before the result', async () => {
    const { error } = await watcher.api.get(`/auctions/${live.id}/minutes`);

    expect(error.code).toBe('MINUTES_NOT_READY');
  });
});

test('hides the room from a removed member', async () => {
  const group = await createRunningGroup(server, { vacantCount: 4 });
  const auction = await createLiveAuction(server, group);
  await server.database
    .updateTable('memberships')
    .set({ removedAt: server.clock.getTime() })
    .where('id', '=', group.members[0].membershipId)
    .execute();

  const { status } = await group.members[0].api.get(`/auctions/${auction.id}`);

  expect(status).toBe(404);
});

test('counts a polling member as present until she stops', async () => {
  const group = await createRunningGroup(server, { vacantCount: 4 });
  const auction = await createLiveAuction(server, group);
  await readEvents(group.members[0], auction);
  await readEvents(operator, auction);

  const whilePolling = await readRoom(operator, auction);
  server.clock.advanceTime(10_000);
  const afterPolling = await readRoom(operator, auction);

  expect([whilePolling.presentCount, afterPolling.presentCount]).toEqual([1, 0]);
});
