import {
  calculateBidLimits,
  calculateTimerReset,
  getBidIneligibility,
  hasAuctionEnded,
  listTopBids,
  validateBid,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { appendEvents, type NewEvent } from '../auctions/event-log.ts';
import { lockAuction, type Auction } from '../auctions/get-auction.ts';
import { buildAdvanceBidEvents, createAmountError, listBidders } from './bidders.ts';
import type { BidInput } from './schemas.ts';

type BidRequest = BidInput & { idempotencyKey: string };

/** A bid at or after the end is refused even if the closing job has not run yet. */
function requireOpenRoom({ id, state, endsAt }: Auction, now: Date): void {
  if (state === 'Scheduled') throw new ApiError('AUCTION_NOT_OPEN', `auction ${id} is Scheduled`);
  if (state !== 'Live' || hasAuctionEnded(endsAt, now)) {
    throw new ApiError('AUCTION_ENDED', `auction ${id} ended at ${endsAt.toISOString()}`);
  }
}

function buildTimerEvents(auction: Auction, bidAt: Date): NewEvent[] {
  const endsAt = calculateTimerReset(auction, bidAt);
  if (endsAt === null) return [];
  return [{ type: 'timerReset', endsAt: endsAt.toISOString(), resetCount: auction.resetCount + 1 }];
}

/** Three statements (lock, read, write), none of which reads the earlier bids. */
async function acceptBid(
  transaction: Transaction,
  { userId }: Caller,
  auctionId: string,
  { membershipId, discountPaise, idempotencyKey }: BidRequest,
) {
  const auction = await lockAuction(transaction, auctionId);
  const now = transaction.clock.getTime();
  const bidders = await listBidders(transaction, auction, membershipId);

  const ticket = bidders.find((bidder) => bidder.membershipId === membershipId);
  if (ticket?.userId !== userId || ticket.groupId !== auction.groupId) {
    throw createNotFoundError('membership', membershipId);
  }
  requireOpenRoom(auction, now);
  const ineligibility = getBidIneligibility(ticket);
  if (ineligibility !== null) {
    throw new ApiError(ineligibility, `membership ${membershipId} is not eligible to bid`);
  }
  const bid = { ticketNumber: ticket.ticketNumber, discountPaise };
  const topBids = listTopBids(auction);
  const refusal = validateBid(calculateBidLimits(auction), topBids, bid);
  if (refusal !== null) throw createAmountError(refusal, auction, discountPaise);

  const events: NewEvent[] = [
    { type: 'bid', ...bid, membershipId, userId, idempotencyKey },
    ...buildAdvanceBidEvents(auction, [...topBids, bid], bidders),
    ...buildTimerEvents(auction, now),
  ];
  await appendEvents(transaction, auction, events, now);
  return { sequence: auction.lastSequence + 1 };
}

async function findOriginalBid(
  context: Context,
  caller: Caller,
  auctionId: string,
  { membershipId, discountPaise, idempotencyKey }: BidRequest,
) {
  const bid = await context.database
    .selectFrom('bids')
    .selectAll()
    .where('userId', '=', caller.userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (bid === undefined) return null;

  const hasSameInput =
    bid.auctionId === auctionId &&
    bid.membershipId === membershipId &&
    bid.discountPaise === discountPaise;
  if (!hasSameInput) {
    throw new ApiError('IDEMPOTENCY_KEY_REUSED', `another bid has the key ${idempotencyKey}`);
  }
  return { sequence: bid.sequence };
}

/** Returns the sequence number of the bid's event. A retry gets that of the original bid. */
export async function placeBid(
  context: Context,
  caller: Caller,
  auctionId: string,
  request: BidRequest,
): Promise<{ sequence: number }> {
  try {
    return await runInTransaction(context, (transaction) =>
      acceptBid(transaction, caller, auctionId, request),
    );
  } catch (error) {
    if (!(error instanceof ApiError || isUniqueViolation(error, 'bids_placed_once'))) throw error;
    // The rules never accept the same bid twice, so only a refused request can be a retry.
    const originalBid = await findOriginalBid(context, caller, auctionId, request);
    if (originalBid === null) throw error;
    return originalBid;
  }
}
