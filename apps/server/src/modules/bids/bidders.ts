import {
  calculateBidLimits,
  calculateMinimumBid,
  resolveAdvanceBids,
  type Bid,
} from '@chit/domain';
import type { ErrorCode } from '@chit/locales';
import { sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import type { DatabaseContext } from '../../database/batch-calls.ts';
import { batchLookups } from '../../database/batch-lookups.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { NewEvent } from '../auctions/event-log.ts';
import { selectAuction, type Auction } from '../auctions/get-auction.ts';
import {
  getOverdueCutoffDate,
  isEligibleTicket,
  selectTicketsWithCutoff,
} from '../auctions/tickets.ts';

export type AuctionWithBidders = Awaited<ReturnType<typeof getAuctionWithBidders>>;

const FILTER_TYPES = {
  auctionId: 'uuid',
  liveMembershipId: 'uuid',
  sessionId: 'uuid',
  overdueCutoffDate: 'date',
} as const;

type BidderFilter = Record<keyof typeof FILTER_TYPES, Expression<string>>;

function selectBidders(context: DatabaseContext, filter: BidderFilter) {
  const membershipIds = sql`array(
    select membership_id from advance_bids where auction_id = ${filter.auctionId}
  ) || ${filter.liveMembershipId}`;
  return selectTicketsWithCutoff(context, filter.overdueCutoffDate)
    .leftJoin('advanceBids', (join) =>
      join
        .onRef('advanceBids.membershipId', '=', 'memberships.id')
        .on('advanceBids.auctionId', '=', filter.auctionId),
    )
    .select('maximumDiscountPaise')
    .where('memberships.id', '=', sql<string>`any(${membershipIds})`)
    .orderBy('advanceBids.id');
}

const findAuctionWithBidders = batchLookups(FILTER_TYPES, (context, filter) =>
  selectAuction(context, filter.auctionId).select([
    jsonArrayFrom(selectBidders(context, filter)).as('bidders'),
    sql<boolean>`exists (select from sessions where id = ${filter.sessionId})`.as('hasSession'),
  ]),
);

/**
 * `bidders` holds the tickets that have an advance bid, earliest first, and that of a live bidder.
 * One statement reads both, so they are consistent without a lock. It also reads whether her session
 * exists, which saves a bid one round trip of three.
 */
export async function getAuctionWithBidders(
  context: Context,
  auctionId: string,
  liveBidder?: { membershipId: string; sessionId?: string },
) {
  const filter = {
    auctionId,
    liveMembershipId: liveBidder?.membershipId ?? null,
    sessionId: liveBidder?.sessionId ?? null,
    overdueCutoffDate: getOverdueCutoffDate(context),
  };
  const auction = await findAuctionWithBidders(context, filter);
  if (auction === undefined) throw createNotFoundError('auction', auctionId);
  return auction;
}

/** Returns the bids that the eligible advance bids place against `topBids`. */
export function buildAdvanceBidEvents(auction: AuctionWithBidders, topBids: Bid[]): NewEvent[] {
  const advanceBids = auction.bidders
    .filter(isEligibleTicket)
    .flatMap(({ membershipId, userId, ticketNumber, maximumDiscountPaise }) =>
      maximumDiscountPaise === null
        ? []
        : { membershipId, userId, ticketNumber, maximumDiscountPaise },
    );
  return resolveAdvanceBids(calculateBidLimits(auction), topBids, advanceBids).map((bid) => {
    const bidder = advanceBids.find(({ ticketNumber }) => ticketNumber === bid.ticketNumber);
    if (bidder === undefined) {
      throw new RangeError(`ticketNumber (${bid.ticketNumber}) has no advance bid`);
    }
    const { membershipId, userId } = bidder;
    return { type: 'bid', ...bid, membershipId, userId, idempotencyKey: null };
  });
}

/** The details let the app tell her which amounts are valid now. */
export function createAmountError(code: ErrorCode, auction: Auction, amountPaise: number) {
  const limits = calculateBidLimits(auction);
  const minimumBidPaise = calculateMinimumBid(limits, auction.topDiscountPaise);
  return new ApiError(
    code,
    `${amountPaise} paise is refused; minimumBidPaise is ${minimumBidPaise} and capPaise is ${limits.capPaise}`,
    { minimumBidPaise, capPaise: limits.capPaise },
  );
}
