import { verifyDraw } from '@chit/domain';
import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import { CAP_PAISE } from '@chit/test/factories/auction-rooms.ts';
import {
  closeAuction,
  createLiveAuction,
  readEvents,
  readRoom,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

/** Every holder is Overdue in month 2, and ticket 1 has won month 1. */
const OVERDUE_GROUP = { startDate: '2026-12-01', pastMonths: [{ winnerTicketNumber: 1 }] };
const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function createRoom(groupOptions = {}) {
  const group = await createRunningGroup(server, { vacantCount: 2, ...groupOptions });
  return { members: group.members, auction: await createLiveAuction(server, group) };
}

async function closeAndReadResult(auction) {
  await closeAuction(server, auction);
  return (await readRoom(operator, auction)).result;
}

test('awards the prize to the highest bid', async () => {
  const { auction, members } = await createRoom({ memberCount: 50, vacantCount: 48 });
  await submitBid(members[0], auction, 40_000_00);
  await submitBid(members[1], auction, 75_000_00);

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({
    method: 'HighestBid',
    winnerTicketNumber: 2,
    prizePaise: 4_25_000_00,
    dividendPaise: 1_000_00,
    nextInstalmentPaise: 9_000_00,
  });
});

test('alerts the winner and the other members', async () => {
  const { auction, members } = await createRoom();
  await submitBid(members[0], auction, 40_000_00);

  await closeAuction(server, auction);

  expect((await getLatestAlert(server, members[0])).type).toBe('auctionWon');
  expect((await getLatestAlert(server, members[1])).type).toBe('auctionSettled');
});

test('settles a tie by a draw that matches the hash published before bidding', async () => {
  const { auction, members } = await createRoom();
  const { seedHash } = await readRoom(members[0], auction);
  await submitBid(members[2], auction, CAP_PAISE);
  await submitBid(members[0], auction, CAP_PAISE);

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({ method: 'TieDraw', candidateTicketNumbers: [1, 3] });
  expect(verifyDraw({ ...result, seedHash, auctionId: auction.id, ticketNumbers: [1, 3] })).toBe(
    true,
  );
});

test('announces a tie before its result', async () => {
  const { auction, members } = await createRoom();
  await submitBid(members[0], auction, CAP_PAISE);
  await submitBid(members[1], auction, CAP_PAISE);

  await closeAuction(server, auction);

  const events = await readEvents(members[0], auction);
  expect(events.slice(-2)).toMatchObject([
    { type: 'tied', ticketNumbers: [1, 2] },
    { type: 'closed' },
  ]);
});

test('keeps the seed secret until the close', async () => {
  const { auction } = await createRoom();
  const responses = [await readRoom(operator, auction), await readEvents(operator, auction)];

  const { seedHex } = await closeAndReadResult(auction);

  expect(JSON.stringify(responses)).not.toContain(seedHex);
  expect(auction.encryptedSeed.toString('hex')).not.toContain(seedHex);
});

test('lets a bid stand when its ticket becomes Overdue before the close', async () => {
  server.clock.setTime('2027-01-06T23:58:00+05:30');
  const { auction, members } = await createRoom(OVERDUE_GROUP);
  await submitBid(members[1], auction, 40_000_00);

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({ method: 'HighestBid', winnerTicketNumber: 2 });
});

test('draws among the eligible tickets, at the commission, when nobody bids', async () => {
  const { auction, members } = await createRoom({ ...OVERDUE_GROUP, vacantCount: 1 });
  for (const { membershipId } of members.slice(0, 3)) {
    await createConfirmedPayment(server, membershipId);
  }

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({
    method: 'NoBidDraw',
    candidateTicketNumbers: [2, 3],
    discountPaise: 25_000_00,
  });
});

test("draws neither a vacant ticket nor the foreman's while a subscriber is eligible", async () => {
  const { auction } = await createRoom({ foremanMonthNumber: 3 });

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({ method: 'NoBidDraw', candidateTicketNumbers: [2, 3] });
});

test("draws a vacant ticket, never the foreman's, when nobody is eligible", async () => {
  const { auction } = await createRoom({
    startDate: '2026-12-01',
    pastMonths: [{}],
    foremanMonthNumber: 3,
  });

  const result = await closeAndReadResult(auction);

  expect(result).toMatchObject({ method: 'VacantTicket', candidateTicketNumbers: [4, 5] });
});

test('waits for an operator when no ticket is eligible or vacant', async () => {
  const { auction } = await createRoom({ ...OVERDUE_GROUP, vacantCount: 0 });

  await closeAuction(server, auction);

  expect(await readRoom(operator, auction)).toMatchObject({
    state: 'Scheduled',
    suspensionCause: 'NoEligibleTicket',
    result: null,
  });
});

test('alerts the operators when no ticket can win', async () => {
  const { auction } = await createRoom({ ...OVERDUE_GROUP, vacantCount: 0 });

  await closeAuction(server, auction);

  expect((await getLatestAlert(server, operator)).type).toBe('auctionNeedsDate');
});

test('leaves a suspended auction unchanged when its job runs again', async () => {
  const { auction } = await createRoom({ ...OVERDUE_GROUP, vacantCount: 0 });
  const suspendedAuction = await closeAuction(server, auction);

  expect(await closeAuction(server, auction)).toEqual(suspendedAuction);
});
