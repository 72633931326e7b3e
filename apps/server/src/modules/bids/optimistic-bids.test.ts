import { createLiveAuction, readRoom, submitBid } from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test, vi } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { appendEvents, LockRequiredError } from '../auctions/event-log.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { prepareTicketChange } from '../memberships/prepare-ticket-change.ts';
import { placeBid } from './place-bid.ts';

const server = await setUpTestServer();

async function createRoom() {
  const group = await createRunningGroup(server, { vacantCount: 3 });
  const [bidder, otherBidder] = group.members;
  return { auction: await createLiveAuction(server, group), bidder, otherBidder };
}

/** Calls the command directly, so that concurrent calls always fall into one batch. */
function placeBidDirectly(
  { auction, bidder },
  discountPaise,
  idempotencyKey = crypto.randomUUID(),
) {
  const { membershipId } = bidder;
  return placeBid(server.context, bidder, auction.id, {
    membershipId,
    discountPaise,
    idempotencyKey,
  });
}

/** Writes a bid that was checked against `auction` as it was when the room opened. */
function writeCheckedBid({ auction, bidder: { membershipId, userId } }) {
  const bid = { membershipId, userId, ticketNumber: 1, discountPaise: 40_000_00 };
  return appendEvents(server.context, auction, [
    { type: 'bid', ...bid, idempotencyKey: crypto.randomUUID() },
  ]);
}

describe('a bid that was checked without the lock', () => {
  test('is written when nothing has changed', async () => {
    const room = await createRoom();

    await writeCheckedBid(room);

    expect((await readRoom(room.bidder, room.auction)).topDiscountPaise).toBe(40_000_00);
  });

  test('is not written after another bid', async () => {
    const room = await createRoom();
    await submitBid(room.otherBidder, room.auction, 50_000_00);

    await expect(writeCheckedBid(room)).rejects.toThrow(LockRequiredError);
  });

  test('is not written after a change of its ticket', async () => {
    const room = await createRoom();
    await runInTransaction(server.context, async (transaction) => {
      const { membership } = await lockMembership(
        transaction,
        room.bidder,
        room.bidder.membershipId,
      );
      await prepareTicketChange(transaction, membership);
    });

    await expect(writeCheckedBid(room)).rejects.toThrow(LockRequiredError);
  });
});

describe('bids in one batch', () => {
  test('each reach their own room', async () => {
    const rooms = [await createRoom(), await createRoom()];

    await Promise.all([
      placeBidDirectly(rooms[0], 40_000_00),
      placeBidDirectly(rooms[1], 50_000_00),
    ]);

    const auctions = await Promise.all(
      rooms.map(({ bidder, auction }) => readRoom(bidder, auction)),
    );
    expect(auctions).toMatchObject([
      { topDiscountPaise: 40_000_00 },
      { topDiscountPaise: 50_000_00 },
    ]);
  });

  test('are accepted in their order of arrival within a room', async () => {
    const room = await createRoom();

    const results = await Promise.all([
      placeBidDirectly(room, 40_000_00),
      placeBidDirectly({ ...room, bidder: room.otherBidder }, 50_000_00),
    ]);

    expect(results).toEqual([{ sequence: 2 }, { sequence: 3 }]);
  });

  test('are accepted although another bidder reuses her idempotency key', async () => {
    const rooms = [await createRoom(), await createRoom()];
    const idempotencyKey = crypto.randomUUID();
    await placeBidDirectly(rooms[0], 40_000_00, idempotencyKey);

    const results = await Promise.allSettled([
      placeBidDirectly(rooms[0], 50_000_00, idempotencyKey),
      placeBidDirectly(rooms[1], 40_000_00),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'IDEMPOTENCY_KEY_REUSED' } },
      { value: { sequence: 2 } },
    ]);
  });
});

test.each([
  { remainingMs: 10_001, transactionCount: 0 },
  { remainingMs: 10_000, transactionCount: 1 },
])(
  'opens $transactionCount transactions for a bid with $remainingMs ms left',
  async ({ remainingMs, transactionCount }) => {
    const { auction, bidder } = await createRoom();
    server.clock.setTime(new Date(auction.endsAt.getTime() - remainingMs));
    // A copy, so that the transactions of the server's periodic tasks are not counted.
    const database = server.database.withSchema('public');
    const openTransaction = vi.spyOn(database, 'transaction');

    await placeBid({ ...server.context, database }, bidder, auction.id, {
      membershipId: bidder.membershipId,
      discountPaise: 40_000_00,
      idempotencyKey: crypto.randomUUID(),
    });

    expect(openTransaction).toHaveBeenCalledTimes(transactionCount);
  },
);
