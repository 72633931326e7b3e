import {
  calculateMinimumBid,
  getTopDiscount,
  getTopTicketNumbers,
  MINIMUM_STEP_PAISE,
  validateBid,
  type Bid,
  type BidLimits,
} from './bid.ts';

type AdvanceBid = { ticketNumber: number; maximumDiscountPaise: number };

type AdvanceBidRefusal = 'BID_BELOW_COMMISSION' | 'BID_ABOVE_CAP' | 'ADVANCE_BID_NOT_STEP_MULTIPLE';

/** A maximum is a multiple of the step or the cap, so the higher of two can always outbid the lower. */
export function validateAdvanceBid(
  limits: BidLimits,
  maximumDiscountPaise: number,
): AdvanceBidRefusal | null {
  if (maximumDiscountPaise > limits.capPaise) return 'BID_ABOVE_CAP';
  if (maximumDiscountPaise < limits.commissionPaise) return 'BID_BELOW_COMMISSION';
  if (maximumDiscountPaise === limits.capPaise) return null;
  return maximumDiscountPaise % MINIMUM_STEP_PAISE === 0 ? null : 'ADVANCE_BID_NOT_STEP_MULTIPLE';
}

/**
 * Returns the bids to place, in order, when the room opens and after each accepted live bid.
 * `advanceBids` holds those of eligible tickets, earliest first.
 */
export function resolveAdvanceBids(
  limits: BidLimits,
  acceptedBids: readonly Bid[],
  advanceBids: readonly AdvanceBid[],
): Bid[] {
  // The sort is stable, so the earliest stays first among equal maximums.
  const maximumBids = advanceBids
    .map((bid) => ({ ticketNumber: bid.ticketNumber, discountPaise: bid.maximumDiscountPaise }))
    .filter((bid) => validateBid(limits, acceptedBids, bid) === null)
    .sort((left, right) => right.discountPaise - left.discountPaise);
  const [highestBid, secondHighestBid] = maximumBids;
  if (!highestBid) return [];

  if (!secondHighestBid) {
    if (getTopTicketNumbers(acceptedBids).includes(highestBid.ticketNumber)) return [];
    return [
      { ...highestBid, discountPaise: calculateMinimumBid(limits, getTopDiscount(acceptedBids)) },
    ];
  }
  if (highestBid.discountPaise > secondHighestBid.discountPaise) {
    return [
      secondHighestBid,
      { ...highestBid, discountPaise: calculateMinimumBid(limits, secondHighestBid.discountPaise) },
    ];
  }
  if (highestBid.discountPaise === limits.capPaise) {
    return maximumBids.filter((bid) => bid.discountPaise === limits.capPaise);
  }
  return [highestBid];
}
