import {
  calculateBidLimits,
  calculateMinimumBid,
  resolveAdvanceBids,
  type Bid,
} from '@chit/domain';
import type { ErrorCode } from '@chit/locales';
import { sql } from 'kysely';

import { precompileQuery } from '../../database/precompile-query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { NewEvent } from '../auctions/event-log.ts';
import type { Auction } from '../auctions/get-auction.ts';
import {
  getOverdueCutoffDate,
  isEligibleTicket,
  selectTicketsWithCutoff,
} from '../auctions/tickets.ts';

type Bidder = Awaited<ReturnType<typeof listBidders>>[number];

type BidderFilter = {
  auctionId: string;
  liveMembershipId: string | null;
  overdueCutoffDate: string;
};

const readBidders = precompileQuery((context, filter: BidderFilter) => {
  const membershipIds = sql`array(
    select membership_id from advance_bids where auction_id = ${filter.auctionId}
  ) || ${filter.liveMembershipId}::uuid`;
  return selectTicketsWithCutoff(context, filter.overdueCutoffDate)
    .leftJoin('advanceBids', (join) =>
      join
        .onRef('advanceBids.membershipId', '=', 'memberships.id')
        .on('advanceBids.auctionId', '=', filter.auctionId),
    )
    .select('maximumDiscountPaise')
    .where('memberships.id', '=', sql<string>`any(${membershipIds})`)
    .orderBy('advanceBids.id');
});

/** Returns the tickets that have an advance bid, earliest first, and that of a live bidder. */
export function listBidders(
  transaction: Transaction,
  auction: Auction,
  liveMembershipId: string | null = null,
) {
  const overdueCutoffDate = getOverdueCutoffDate(transaction);
  return readBidders(transaction, { auctionId: auction.id, liveMembershipId, overdueCutoffDate });
}

/** Returns the bids with which the eligible advance bids answer `topBids`. */
export function buildAdvanceBidEvents(
  auction: Auction,
  topBids: Bid[],
  bidders: Bidder[],
): NewEvent[] {
  const advanceBids = bidders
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
