import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import {
  openAuction,
  readEvents,
  readRoom,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function createScheduledRoom(groupOptions = {}) {
  const group = await createRunningGroup(server, { vacantCount: 3, ...groupOptions });
  return { members: group.members, auction: await scheduleAuction(server, group) };
}

async function readBids(auction) {
  const events = await readEvents(operator, auction);
  return events.filter(({ type }) => type === 'bid');
}

test('bids the lowest valid amount when the room opens', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);

  await openAuction(server, auction);

  const expectedBid = { ticketNumber: 1, discountPaise: 25_000_00, isAdvance: true };
  expect(await readBids(auction)).toMatchObject([expectedBid]);
});

test('outbids a live bid by one step', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);
  await openAuction(server, auction);

  await submitBid(members[1], auction, 40_000_00);

  const room = await readRoom(operator, auction);
  expect(room).toMatchObject({ topTicketNumbers: [1], topDiscountPaise: 40_500_00 });
});

test('never exceeds its maximum', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);
  await openAuction(server, auction);

  await submitBid(members[1], auction, 59_600_00);

  expect((await readRoom(operator, auction)).topTicketNumbers).toEqual([2]);
});

test('prefers the earlier of two equal maximums', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 50_000_00);
  await submitAdvanceBid(members[1], auction, 60_000_00);
  await submitAdvanceBid(members[0], auction, 60_000_00);

  await openAuction(server, auction);

  expect(await readBids(auction)).toMatchObject([{ ticketNumber: 2, discountPaise: 60_000_00 }]);
});

test('accepts a maximum on an Overdue ticket, but does not bid it', async () => {
  const overdueGroup = { startDate: '2026-12-01', pastMonths: [{}] };
  const { auction, members } = await createScheduledRoom(overdueGroup);
  const { status } = await submitAdvanceBid(members[0], auction, 60_000_00);

  await openAuction(server, auction);

  expect(status).toBe(200);
  expect(await readBids(auction)).toEqual([]);
});

test('moves to her other ticket instead of competing with itself', async () => {
  const subscriber = await createSubscriber(server);
  const { auction, members } = await createScheduledRoom({ subscribers: [subscriber, subscriber] });
  await submitAdvanceBid(members[0], auction, 60_000_00);
  await submitAdvanceBid(members[1], auction, 70_000_00);

  await openAuction(server, auction);

  expect(await readBids(auction)).toMatchObject([{ ticketNumber: 2, discountPaise: 25_000_00 }]);
});

test("withdraws only the caller's advance bid", async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 70_000_00);
  await submitAdvanceBid(members[1], auction, 60_000_00);

  await members[0].api.delete(`/auctions/${auction.id}/advance-bid`);

  await openAuction(server, auction);
  expect(await readBids(auction)).toMatchObject([{ ticketNumber: 2 }]);
});

test('cannot be changed once the room is open', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);
  await openAuction(server, auction);

  const { error } = await submitAdvanceBid(members[0], auction, 70_000_00);

  expect(error.code).toBe('ADVANCE_BIDS_CLOSED');
});

test('cannot be withdrawn once the room is open', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);
  await openAuction(server, auction);

  const { error } = await members[0].api.delete(`/auctions/${auction.id}/advance-bid`);

  expect(error.code).toBe('ADVANCE_BIDS_CLOSED');
});

test('keeps the earlier maximum when a change is refused', async () => {
  const { auction, members } = await createScheduledRoom();
  await submitAdvanceBid(members[0], auction, 60_000_00);

  const { error } = await submitAdvanceBid(members[0], auction, 60_200_00);

  expect(error.code).toBe('ADVANCE_BID_NOT_STEP_MULTIPLE');
  expect((await readRoom(members[0], auction)).advanceBid.maximumDiscountPaise).toBe(60_000_00);
});

test("refuses another member's ticket", async () => {
  const { auction, members } = await createScheduledRoom();
  const bidder = { ...members[0], membershipId: members[1].membershipId };

  const { status } = await submitAdvanceBid(bidder, auction, 60_000_00);

  expect(status).toBe(404);
});

test('refuses a ticket of another group', async () => {
  const { auction } = await createScheduledRoom();
  const otherGroup = await createRunningGroup(server, { vacantCount: 4 });

  const { status } = await submitAdvanceBid(otherGroup.members[0], auction, 60_000_00);

  expect(status).toBe(404);
});

test('refuses a ticket that has won', async () => {
  const { auction, members } = await createScheduledRoom({
    pastMonths: [{ winnerTicketNumber: 1 }],
  });

  const { error } = await submitAdvanceBid(members[0], auction, 60_000_00);

  expect(error.code).toBe('TICKET_PRIZED');
});

describe('on written authority', () => {
  const MAXIMUM_PAISE = 61_500_00;

  async function enterAdvanceBid(
    auction,
    { membershipId },
    { caller = operator, purpose = 'BidAuthority' } = {},
  ) {
    return caller.api.post(`/operator/auctions/${auction.id}/advance-bids`, {
      membershipId,
      maximumDiscountPaise: MAXIMUM_PAISE,
      authorityFileId: await createPdfFile(server, caller, purpose),
    });
  }

  test('alerts the subscriber with the maximum', async () => {
    const { auction, members } = await createScheduledRoom();

    await enterAdvanceBid(auction, members[0]);

    expect(await getLatestAlert(server, members[0])).toMatchObject({
      type: 'advanceBidEntered',
      parameters: { maximumDiscountPaise: MAXIMUM_PAISE },
    });
  });

  test('shows the maximum in her room only', async () => {
    const { auction, members } = await createScheduledRoom();

    await enterAdvanceBid(auction, members[0]);

    const rooms = await Promise.all([...members, operator].map((user) => readRoom(user, auction)));
    expect(rooms.map(({ advanceBid }) => advanceBid)).toMatchObject([
      { maximumDiscountPaise: MAXIMUM_PAISE, isEnteredByOperator: true },
      null,
      null,
    ]);
  });

  test('is audited without the maximum', async () => {
    const { auction, members } = await createScheduledRoom();

    await enterAdvanceBid(auction, members[0]);

    const [entry] = await listAuditEntries(server, { userId: members[0].userId });
    expect(entry.parameters).toEqual({
      groupCode: auction.groupCode,
      monthNumber: 1,
      ticketNumber: 1,
    });
  });

  test('requires an upload made for this purpose', async () => {
    const { auction, members } = await createScheduledRoom();

    const { error } = await enterAdvanceBid(auction, members[0], { purpose: 'Certificate' });

    expect(error.code).toBe('FILE_MISSING');
  });

  test('refuses an operator who holds a ticket in the group', async () => {
    const caller = await createSubscriber(server, { role: 'operator' });
    const { auction, members } = await createScheduledRoom({ subscribers: [caller] });

    const { error } = await enterAdvanceBid(auction, members[1], { caller });

    expect(error.code).toBe('OPERATOR_HOLDS_TICKET');
  });
});
