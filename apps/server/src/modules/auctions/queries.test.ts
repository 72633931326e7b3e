import { addDays, buildAuctionCalendar, toBusinessDate, toInstant } from '@chit/domain';
import {
  closeAuction,
  createLiveAuction,
  readEvents,
  readRoom,
  scheduleAuction,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { updateMembership } from '@chit/test/factories/groups.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { beforeAll, describe, expect, test } from 'vitest';

import { findNextGroupAuction, findNextUserAuction } from './summaries.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

describe('a group with a Closed, a Live and a Scheduled auction', () => {
  let group, winner, observer, closedAuction, liveAuction, upcomingAuction;

  beforeAll(async () => {
    group = await createRunningGroup(server, { vacantCount: 2 });
    [winner, observer] = group.members;
    closedAuction = await createLiveAuction(server, group);
    await submitBid(winner, closedAuction, 75_000_00);
    await readEvents(observer, closedAuction);
    await closeAuction(server, closedAuction);
    liveAuction = await createLiveAuction(server, group);
    const startsAt = toInstant('2027-03-09', '18:00');
    upcomingAuction = await scheduleAuction(server, group, { monthNumber: 3, startsAt });
  });

  async function listAuctionIds(user, filter) {
    const { data } = await user.api.get(`/auctions?filter=${filter}`);
    return data.items.map(({ id }) => id);
  }

  async function readMinutes(user) {
    return readPdfText((await user.api.get(`/auctions/${closedAuction.id}/minutes`)).data);
  }

  test('lists each auction under its filter', async () => {
    expect(await listAuctionIds(observer, 'closed')).toEqual([closedAuction.id]);
    expect(await listAuctionIds(observer, 'live')).toEqual([liveAuction.id]);
    expect(await listAuctionIds(observer, 'upcoming')).toEqual([upcomingAuction.id]);
  });

  test('lists nothing for a subscriber outside the group', async () => {
    expect(await listAuctionIds(await createSubscriber(server), 'live')).toEqual([]);
  });

  test('finds the Live auction as the next one', async () => {
    expect((await findNextUserAuction(server.context, observer.userId)).id).toBe(liveAuction.id);
    expect((await findNextGroupAuction(server.context, group.id)).id).toBe(liveAuction.id);
  });

  test("shows the group's past results", async () => {
    expect((await readRoom(observer, liveAuction)).pastResults).toMatchObject([
      {
        monthNumber: 1,
        auctionId: closedAuction.id,
        winnerTicketNumber: 1,
        dividendPaise: 10_000_00,
      },
    ]);
  });

  test('gives the reason why her ticket cannot bid', async () => {
    const { tickets } = await readRoom(winner, liveAuction);

    expect(tickets).toMatchObject([{ ticketNumber: 1, ineligibility: 'TICKET_PRIZED' }]);
  });

  test('flags a ticket that will be Overdue by the start', async () => {
    const { tickets } = await readRoom(observer, upcomingAuction);

    expect(tickets).toMatchObject([{ ineligibility: null, overduePaise: 0, willBeOverdue: true }]);
  });

  test('returns the events after a sequence number', async () => {
    const { data } = await observer.api.get(`/auctions/${closedAuction.id}/events?afterSequence=1`);

    expect(data).toMatchObject({ lastSequence: 3, events: [{ sequence: 2 }, { sequence: 3 }] });
  });

  test('reveals nothing about a bidder but her ticket number', async () => {
    const responseText = JSON.stringify([
      await readRoom(observer, closedAuction),
      await readEvents(observer, closedAuction),
      await readMinutes(observer),
      (await observer.api.get('/auctions?filter=closed')).data,
    ]);

    for (const identifier of [winner.name, winner.phone, winner.userId, winner.membershipId]) {
      expect(responseText).not.toContain(identifier);
    }
  });

  test('lists as present in the minutes the tickets that bid or watched', async () => {
    expect(await readMinutes(observer)).toMatch(/Tickets present 01, 02(?!,)/);
  });

  test("names the winner in the operator's minutes", async () => {
    expect(await readMinutes(operator)).toMatch(
      new RegExp(`Winning ticket\\s+01 \\(${winner.name}`),
    );
  });

  test('has no minutes before the result', async () => {
    const { error } = await observer.api.get(`/auctions/${liveAuction.id}/minutes`);

    expect(error.code).toBe('MINUTES_NOT_READY');
  });
});

test('hides the room from a removed member', async () => {
  const group = await createRunningGroup(server, { vacantCount: 4 });
  const auction = await createLiveAuction(server, group);
  await updateMembership(server, group.members[0].membershipId, {
    removedAt: server.clock.getTime(),
  });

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

test("lists only the next auction of each group's calendar as upcoming", async () => {
  const user = await createSubscriber(server);
  const date = addDays(toBusinessDate(server.clock.getTime()), 3);
  const auctions = buildAuctionCalendar([1, 2, 3], { date, time: '18:00' });
  const firstGroup = await createRunningGroup(server, { subscribers: [user] });
  const secondGroup = await createRunningGroup(server, { subscribers: [user] });
  await operator.api.post(`/operator/groups/${firstGroup.id}/auctions`, { auctions });
  await operator.api.post(`/operator/groups/${secondGroup.id}/auctions`, { auctions });

  const { data } = await user.api.get('/auctions?filter=upcoming');

  expect(data.items).toMatchObject([{ monthNumber: 1 }, { monthNumber: 1 }]);
});
