import { randomUUID } from 'node:crypto';

import { CAP_PAISE } from '@chit/test/factories/auction-rooms.ts';
import {
  closeAuction,
  createLiveAuction,
  readEvents,
  readRoom,
  scheduleAuction,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { updateMembership } from '@chit/test/factories/groups.ts';
import { createPendingPayment } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();

async function createRoom(groupOptions = {}) {
  const group = await createRunningGroup(server, { vacantCount: 3, ...groupOptions });
  return { members: group.members, auction: await createLiveAuction(server, group) };
}

function setRemainingTime({ endsAt }, remainingMs) {
  server.clock.setTime(new Date(new Date(endsAt).getTime() - remainingMs));
}

describe('amounts', () => {
  test('accepts a first bid equal to the commission', async () => {
    const { auction, members } = await createRoom();

    await submitBid(members[0], auction, 25_000_00);

    const room = await readRoom(members[1], auction);
    expect(room).toMatchObject({ topDiscountPaise: 25_000_00, topTicketNumbers: [1], bidCount: 1 });
  });

  test.each([
    [40_200_00, 'BID_STEP_TOO_SMALL'],
    [41_000_50, 'BID_NOT_WHOLE_RUPEES'],
    [24_999_00, 'BID_BELOW_COMMISSION'],
    [CAP_PAISE + 1_00, 'BID_ABOVE_CAP'],
  ])('refuses %i paise after ₹40,000 with %s and the valid range', async (discountPaise, code) => {
    const { auction, members } = await createRoom();
    await submitBid(members[0], auction, 40_000_00);

    const { error } = await submitBid(members[1], auction, discountPaise);

    const details = { minimumBidPaise: 40_500_00, capPaise: CAP_PAISE };
    expect(error).toMatchObject({ code, details });
  });

  test("refuses a bid above the group's own lower cap", async () => {
    const { auction, members } = await createRoom({ capBasisPoints: 3000 });

    const { error } = await submitBid(members[0], auction, 1_50_001_00);

    expect(error.code).toBe('BID_ABOVE_CAP');
  });

  test('accepts the cap only once from a ticket', async () => {
    const { auction, members } = await createRoom();
    await submitBid(members[0], auction, CAP_PAISE);
    await submitBid(members[1], auction, CAP_PAISE);

    const { error } = await submitBid(members[0], auction, CAP_PAISE);

    expect(error.code).toBe('BID_CAP_ALREADY_PLACED');
  });
});

describe('eligibility', () => {
  test('refuses a ticket that has won', async () => {
    const { auction, members } = await createRoom({ pastMonths: [{ winnerTicketNumber: 1 }] });

    const { error } = await submitBid(members[0], auction, 40_000_00);

    expect(error.code).toBe('TICKET_PRIZED');
  });

  test('refuses an Overdue ticket', async () => {
    const { auction, members } = await createRoom({ startDate: '2026-12-03', pastMonths: [{}] });

    const { error } = await submitBid(members[0], auction, 40_000_00);

    expect(error.code).toBe('TICKET_OVERDUE');
  });

  test('refuses an Overdue ticket whose payment is Pending', async () => {
    const { auction, members } = await createRoom({ startDate: '2026-12-03', pastMonths: [{}] });
    await createPendingPayment(server, members[0]);

    const { error } = await submitBid(members[0], auction, 40_000_00);

    expect(error.code).toBe('TICKET_OVERDUE');
  });

  test('accepts an unpaid ticket on the last day of grace', async () => {
    const { auction, members } = await createRoom({ startDate: '2026-12-04', pastMonths: [{}] });

    const { status } = await submitBid(members[0], auction, 40_000_00);

    expect(status).toBe(200);
  });

  test('refuses a pledged ticket', async () => {
    const { auction, members } = await createRoom();
    await updateMembership(server, members[0].membershipId, { isPledged: true });

    const { error } = await submitBid(members[0], auction, 40_000_00);

    expect(error.code).toBe('TICKET_PLEDGED');
  });

  test("refuses another member's ticket", async () => {
    const { auction, members } = await createRoom();
    const bidder = { ...members[0], membershipId: members[1].membershipId };

    const { status } = await submitBid(bidder, auction, 40_000_00);

    expect(status).toBe(404);
  });

  test('refuses a ticket from which she was removed', async () => {
    const { auction, members } = await createRoom();
    await updateMembership(server, members[0].membershipId, { removedAt: server.clock.getTime() });

    const { status } = await submitBid(members[0], auction, 40_000_00);

    expect(status).toBe(404);
  });

  test('refuses a ticket of another group', async () => {
    const { auction } = await createRoom();
    const otherGroup = await createRunningGroup(server, { vacantCount: 4 });

    const { status } = await submitBid(otherGroup.members[0], auction, 40_000_00);

    expect(status).toBe(404);
  });
});

describe('timer', () => {
  test('refuses a bid before the room opens', async () => {
    const group = await createRunningGroup(server, { vacantCount: 4 });
    const auction = await scheduleAuction(server, group);

    const { error } = await submitBid(group.members[0], auction, 40_000_00);

    expect(error.code).toBe('AUCTION_NOT_OPEN');
  });

  test.each([0, 1])(
    'refuses a bid %i ms after the end, before the closing job',
    async (delayMs) => {
      const { auction, members } = await createRoom();
      setRemainingTime(auction, -delayMs);

      const { error } = await submitBid(members[0], auction, 40_000_00);

      expect(error.code).toBe('AUCTION_ENDED');
    },
  );

  test('resets the timer to 30 s on a bid with 20 s left', async () => {
    const { auction, members } = await createRoom();
    setRemainingTime(auction, 20_000);

    await submitBid(members[0], auction, 40_000_00);

    const { endsAt, serverTime } = await readRoom(members[0], auction);
    expect(Date.parse(endsAt) - Date.parse(serverTime)).toBe(30_000);
  });

  test('accepts a bid after the tenth reset without resetting again', async () => {
    const { auction, members } = await createRoom();

    for (let index = 0; index < 11; index += 1) {
      setRemainingTime(await readRoom(members[0], auction), 5000);
      await submitBid(members[0], auction, 40_000_00 + index * 500_00);
    }

    const room = await readRoom(members[0], auction);
    expect(room).toMatchObject({ bidCount: 11, resetCount: 10 });
    expect(Date.parse(room.endsAt) - Date.parse(room.serverTime)).toBe(5000);
  });
});

describe('idempotency', () => {
  test('places one bid for simultaneous requests with one key', async () => {
    const { auction, members } = await createRoom();
    const key = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => submitBid(members[0], auction, 40_000_00, key)),
    );

    expect(responses.map(({ data }) => data)).toEqual(Array(4).fill({ sequence: 2 }));
    expect(await readEvents(members[0], auction)).toMatchObject([
      { type: 'opened' },
      { type: 'bid' },
    ]);
  });

  test('returns the first result to a retry after the close', async () => {
    const { auction, members } = await createRoom();
    const key = randomUUID();
    await submitBid(members[0], auction, 40_000_00, key);
    await closeAuction(server, auction);

    const { data } = await submitBid(members[0], auction, 40_000_00, key);

    expect(data).toEqual({ sequence: 2 });
  });

  test('refuses a key that is reused with another amount', async () => {
    const { auction, members } = await createRoom();
    const key = randomUUID();
    await submitBid(members[0], auction, 40_000_00, key);

    const { error } = await submitBid(members[0], auction, 50_000_00, key);

    expect(error.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });
});

test.each([
  'update bids set discount_paise = 0',
  'delete from bids',
  'truncate bids',
  "update auction_events set event = '{}'",
  'delete from auction_events',
])('the database rejects "%s"', async (statement) => {
  await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append_only');
});

describe('after a sign-out', () => {
  test('stores no bid', async () => {
    const { auction, members } = await createRoom();
    await members[0].api.delete('/auth/session');

    const response = await submitBid(members[0], auction, 25_000_00);

    expect(response.error.code).toBe('UNAUTHENTICATED');
    expect(await readRoom(members[1], auction)).toMatchObject({ bidCount: 0 });
  });

  test('refuses the retry of an accepted bid', async () => {
    const { auction, members } = await createRoom();
    const idempotencyKey = randomUUID();
    await submitBid(members[0], auction, 25_000_00, idempotencyKey);
    await members[0].api.delete('/auth/session');

    const response = await submitBid(members[0], auction, 25_000_00, idempotencyKey);

    expect(response.error.code).toBe('UNAUTHENTICATED');
  });
});
