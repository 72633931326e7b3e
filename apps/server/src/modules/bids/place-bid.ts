import {
  calculateBidLimits,
  calculateTimerReset,
  getBidIneligibility,
  hasAuctionEnded,
  listTopBids,
  validateBid,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import { CONNECTION_TIMEOUT_MS } from '../../database/connect-database.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { appendEvents, LockRequiredError, type NewEvent } from '../auctions/event-log.ts';
import { lockAuction, type Auction } from '../auctions/get-auction.ts';
import { createSessionEndedError, requireSession } from '../auth/authenticate-caller.ts';
import {
  buildAdvanceBidEvents,
  createAmountError,
  getAuctionWithBidders,
  type AuctionWithBidders,
} from './bidders.ts';
import type { BidInput } from './schemas.ts';

interface BidRequest extends BidInput {
  idempotencyKey: string;
  /** The session of an HTTP request. The bid is refused if it has ended. */
  sessionId?: string;
}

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

/** Throws an `ApiError` if a rule refuses the bid. */
function buildBidEvents(
  auction: AuctionWithBidders,
  { userId }: Caller,
  { membershipId, discountPaise, idempotencyKey }: BidRequest,
  now: Date,
): NewEvent[] {
  const ticket = auction.bidders.find((bidder) => bidder.membershipId === membershipId);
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

  return [
    { type: 'bid', ...bid, membershipId, userId, idempotencyKey },
    ...buildAdvanceBidEvents(auction, [...topBids, bid]),
    ...buildTimerEvents(auction, now),
  ];
}

/** One read and one write. Outside a transaction, it may throw `LockRequiredError` instead. */
async function acceptBid(context: Context, caller: Caller, auctionId: string, request: BidRequest) {
  const auction = await getAuctionWithBidders(context, auctionId, request);
  if (request.sessionId !== undefined && !auction.hasSession) {
    throw createSessionEndedError(request.sessionId);
  }
  const now = context.clock.getTime();
  // The write may wait this long for a connection. After the end, a retry would already be refused.
  const isNearEnd = auction.endsAt.getTime() - now.getTime() <= CONNECTION_TIMEOUT_MS;
  if (isNearEnd && !context.database.isTransaction) {
    throw new LockRequiredError(`auction ${auctionId} ends within ${CONNECTION_TIMEOUT_MS} ms`);
  }
  await appendEvents(context, auction, buildBidEvents(auction, caller, request, now), now);
  return { sequence: auction.lastSequence + 1 };
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError || isUniqueViolation(error, 'bids_placed_once');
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

async function placeBidUnderLock(
  context: Context,
  caller: Caller,
  auctionId: string,
  request: BidRequest,
) {
  // An ended session must learn neither of another refusal nor of an earlier bid.
  if (request.sessionId !== undefined) await requireSession(context, request.sessionId);
  try {
    return await runInTransaction(context, async (transaction) => {
      await lockAuction(transaction, auctionId);
      return acceptBid(transaction, caller, auctionId, request);
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The rules never accept the same bid twice, so only a refused request can be a retry.
    const originalBid = await findOriginalBid(context, caller, auctionId, request);
    if (originalBid === null) throw error;
    return originalBid;
  }
}

/**
 * Returns the sequence number of the bid's event. A retry gets that of the original bid.
 * The first attempt has no transaction, so it shares its statements with other rooms' bids.
 */
export async function placeBid(
  context: Context,
  caller: Caller,
  auctionId: string,
  request: BidRequest,
): Promise<{ sequence: number }> {
  try {
    return await acceptBid(context, caller, auctionId, request);
  } catch (error) {
    // A refusal is final only under the lock: an uncommitted event may be extending the auction.
    if (!(error instanceof LockRequiredError || isRefusal(error))) throw error;
    return placeBidUnderLock(context, caller, auctionId, request);
  }
}
