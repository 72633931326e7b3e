import type { AuctionState } from '../vocabulary.ts';
import type { Bid } from './bid.ts';
import type { AuctionOutcome } from './outcome.ts';

/** Why an auction waits for an operator to give it a new start time. */
export const SUSPENSION_CAUSES = ['NoEligibleTicket', 'EarlierMonthUnsettled'] as const;
export type SuspensionCause = (typeof SUSPENSION_CAUSES)[number];

export type AuctionResult = AuctionOutcome & {
  commissionPaise: number;
  prizePaise: number;
  dividendPaise: number;
  nextInstalmentPaise: number;
  /** The revealed seed, whose hash was published before the first bid. */
  seedHex: string;
};

/** Every member of the group receives these, so they identify tickets and never users. */
export type AuctionChange =
  | { type: 'opened'; endsAt: string }
  | { type: 'bid'; ticketNumber: number; discountPaise: number; isAdvance: boolean }
  | { type: 'timerReset'; endsAt: string; resetCount: number }
  /** `reason` is the operator's, or null after an outage. */
  | { type: 'rescheduled'; startsAt: string; endsAt: string; reason: string | null }
  | { type: 'suspended'; cause: SuspensionCause }
  | { type: 'tied'; ticketNumbers: number[] }
  | { type: 'closed'; result: AuctionResult };

/** `sequence` counts from 1 in each auction, without gaps. Times are ISO 8601 instants. */
export type AuctionEvent = AuctionChange & { sequence: number; createdAt: string };

/** The part of an auction that its events change. */
export type AuctionProgress = {
  state: AuctionState;
  suspensionCause: SuspensionCause | null;
  startsAt: string;
  endsAt: string;
  resetCount: number;
  bidCount: number;
  topDiscountPaise: number | null;
  topTicketNumbers: number[];
  lastSequence: number;
};

function getChangedFields(auction: AuctionProgress, event: AuctionEvent): Partial<AuctionProgress> {
  switch (event.type) {
    case 'opened':
      return { state: 'Live', endsAt: event.endsAt };
    case 'bid': {
      const isTie = event.discountPaise === auction.topDiscountPaise;
      return {
        bidCount: auction.bidCount + 1,
        topDiscountPaise: event.discountPaise,
        topTicketNumbers: [...(isTie ? auction.topTicketNumbers : []), event.ticketNumber],
      };
    }
    case 'timerReset':
      return { endsAt: event.endsAt, resetCount: event.resetCount };
    case 'rescheduled': {
      const { startsAt, endsAt } = event;
      return { state: 'Scheduled', suspensionCause: null, startsAt, endsAt, resetCount: 0 };
    }
    case 'suspended':
      return { state: 'Scheduled', suspensionCause: event.cause };
    case 'tied':
      return { state: 'Tie' };
    case 'closed':
      return { state: 'Closed' };
  }
}

/** The server and the phone both derive an auction's state with this function. */
export function applyAuctionEvent<Auction extends AuctionProgress>(
  auction: Auction,
  event: AuctionEvent,
): Auction {
  return { ...auction, ...getChangedFields(auction, event), lastSequence: event.sequence };
}

/** Returns the bids at the top discount, which are all that the bidding rules need. */
export function listTopBids(
  auction: Pick<AuctionProgress, 'topDiscountPaise' | 'topTicketNumbers'>,
): Bid[] {
  const discountPaise = auction.topDiscountPaise;
  if (discountPaise === null) return [];
  return auction.topTicketNumbers.map((ticketNumber) => ({ ticketNumber, discountPaise }));
}
