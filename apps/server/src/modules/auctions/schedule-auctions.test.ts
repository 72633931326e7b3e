import { buildAuctionCalendar, toInstant } from '@chit/domain';
import { getLatestAlert, listAlerts } from '@chit/test/factories/alerts.ts';
import {
  closeAuction,
  createLiveAuction,
  openAuction,
  readRoom,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

function createGroup(options = {}) {
  return createRunningGroup(server, { vacantCount: 3, ...options });
}

describe('scheduling', () => {
  function submitCalendar(group, monthNumbers, date = '2027-01-12') {
    const auctions = buildAuctionCalendar(monthNumbers, { date, time: '18:00' });
    return operator.api.post(`/operator/groups/${group.id}/auctions`, { auctions });
  }

  async function readCalendar(group) {
    return (await operator.api.get(`/operator/groups/${group.id}/auctions`)).data.auctions;
  }

  test('gives an auction 5 minutes by default', async () => {
    const group = await createGroup();

    await submitCalendar(group, [1]);

    expect(await readCalendar(group)).toMatchObject([
      { startsAt: '2027-01-12T12:30:00.000Z', endsAt: '2027-01-12T12:35:00.000Z' },
    ]);
  });

  test('gives each auction of a calendar its own seed', async () => {
    const group = await createGroup();

    await submitCalendar(group, [1, 2, 3, 4]);

    const auctions = await readCalendar(group);
    const rooms = await Promise.all(auctions.map((auction) => readRoom(operator, auction)));
    expect(new Set(rooms.map(({ seedHash }) => seedHash)).size).toBe(4);
  });

  test('alerts a member once for a whole calendar', async () => {
    const group = await createGroup();

    const { data } = await submitCalendar(group, [1, 2, 3, 4]);

    expect(await listAlerts(server, group.members[0])).toMatchObject([
      { type: 'auctionScheduled', path: `/auctions/${data.id}` },
    ]);
  });

  test('schedules nothing when one of the months already has an auction', async () => {
    const group = await createGroup();
    await submitCalendar(group, [1]);

    const { error } = await submitCalendar(group, [1, 2]);

    expect(error.code).toBe('ALREADY_HANDLED');
    expect(await readCalendar(group)).toHaveLength(1);
  });

  test('refuses a start before the stored auction of an earlier month', async () => {
    const group = await createGroup();
    await submitCalendar(group, [1]);

    const { error } = await submitCalendar(group, [2], '2027-01-11');

    expect(error.code).toBe('AUCTION_BEFORE_EARLIER_MONTH');
  });

  test('refuses a group that has not started', async () => {
    const { error } = await submitCalendar(await createOpenGroup(server), [1]);

    expect(error.code).toBe('AUCTION_GROUP_NOT_RUNNING');
  });

  test.each(['2027-01-12T23:59:60Z', '2027-02-30T10:00:00Z', '2027-01-12T18:00:00'])(
    'refuses the malformed start %s',
    async (startsAt) => {
      const path = `/operator/groups/${crypto.randomUUID()}/auctions`;

      const { status } = await operator.api.post(path, {
        auctions: [{ monthNumber: 1, startsAt }],
      });

      expect(status).toBe(400);
    },
  );
});

describe('rescheduling', () => {
  const LATE_START = toInstant('2027-03-10', '18:00');

  function submitNewStart(auction, startsAt = toInstant('2027-01-16', '18:00')) {
    const path = `/operator/auctions/${auction.id}/reschedule`;
    return operator.api.post(path, { startsAt, reason: 'Pongal holiday' });
  }

  test('alerts the members with the new time and the reason', async () => {
    const group = await createGroup();

    await submitNewStart(await scheduleAuction(server, group));

    expect(await getLatestAlert(server, group.members[0])).toMatchObject({
      type: 'auctionRescheduled',
      parameters: { startsAt: '2027-01-16T12:30:00.000Z', reason: 'Pongal holiday' },
    });
  });

  test('does not open the room at the original time', async () => {
    const auction = await scheduleAuction(server, await createGroup());
    await submitNewStart(auction);

    server.clock.setTime(auction.startsAt);
    await server.runDueJobs();

    expect((await readRoom(operator, auction)).state).toBe('Scheduled');
  });

  test('keeps the bids and the seed of a Live auction', async () => {
    const group = await createGroup();
    const auction = await createLiveAuction(server, group);
    await submitBid(group.members[0], auction, 40_000_00);

    await submitNewStart(auction);

    expect(await readRoom(operator, auction)).toMatchObject({
      state: 'Scheduled',
      topDiscountPaise: 40_000_00,
      seedHash: auction.seedHash,
    });
  });

  test('refuses an advance bid that cannot beat the kept bids', async () => {
    const group = await createGroup();
    const auction = await createLiveAuction(server, group);
    await submitBid(group.members[0], auction, 40_000_00);
    await submitNewStart(auction);

    const { error } = await submitAdvanceBid(group.members[1], auction, 40_000_00);

    expect(error.code).toBe('ADVANCE_BID_BELOW_TOP');
  });

  test('is refused from the end, before the closing job', async () => {
    const auction = await createLiveAuction(server, await createGroup());
    server.clock.setTime(auction.endsAt);

    const { error } = await submitNewStart(auction);

    expect(error.code).toBe('AUCTION_ENDED');
  });

  test("opens at an earlier time that gives 24 hours' notice", async () => {
    const auction = await scheduleAuction(server, await createGroup(), { startsAt: LATE_START });
    const startsAt = toInstant('2027-01-10', '10:00');
    await submitNewStart(auction, startsAt);

    server.clock.setTime(startsAt);
    await server.runDueJobs();

    expect((await readRoom(operator, auction)).state).toBe('Live');
  });

  test('refuses an earlier time that gives less notice', async () => {
    const auction = await scheduleAuction(server, await createGroup(), { startsAt: LATE_START });

    const { error } = await submitNewStart(auction, toInstant('2027-01-10', '09:59'));

    expect(error.code).toBe('AUCTION_START_TOO_EARLY');
  });

  test('refuses an earlier time for an auction that has opened before', async () => {
    const auction = await createLiveAuction(server, await createGroup());
    await submitNewStart(auction, LATE_START);

    const { error } = await submitNewStart(auction, toInstant('2027-01-16', '18:00'));

    expect(error.code).toBe('AUCTION_START_TOO_EARLY');
  });

  test('refuses the time that the auction already has', async () => {
    const auction = await scheduleAuction(server, await createGroup());

    const { error } = await submitNewStart(auction, auction.startsAt);

    expect(error.code).toBe('AUCTION_START_UNCHANGED');
  });

  test('lets a suspended auction open again', async () => {
    const group = await createGroup({ startDate: '2026-12-01', pastMonths: [{}], vacantCount: 0 });
    const auction = await closeAuction(server, await createLiveAuction(server, group));

    await submitNewStart(auction);

    expect(await openAuction(server, auction)).toMatchObject({
      state: 'Live',
      suspensionCause: null,
    });
  });
});
