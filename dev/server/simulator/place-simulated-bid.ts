import { randomInt, randomUUID } from 'node:crypto';

import { applyBasisPoints, calculateBidLimits, calculateMinimumBid } from '@chit/domain';
import type { Context } from '@chit/server/context.ts';
import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';
import {
  isEligibleTicket,
  selectSubscriberTickets,
} from '@chit/server/modules/auctions/tickets.ts';
import { placeBid } from '@chit/server/modules/bids/place-bid.ts';

import { SIMULATED_PHONE_PREFIX } from '../seed/demo-users.ts';

/** Simulated members stop at this discount and before the last seconds, so a person can win. */
const MAXIMUM_DISCOUNT_BASIS_POINTS = 2000;
const QUIET_PERIOD_MS = 40_000;
const RAISE_STEP_PAISE = 500_00;

export async function placeSimulatedBid(context: Context, auctionId: string): Promise<void> {
  const auction = await getAuction(context, auctionId);
  const minimumPaise = calculateMinimumBid(calculateBidLimits(auction), auction.topDiscountPaise);
  const discountPaise = minimumPaise + randomInt(6) * RAISE_STEP_PAISE;
  const maximumPaise = applyBasisPoints(auction.chitValuePaise, MAXIMUM_DISCOUNT_BASIS_POINTS);
  const remainingMs = auction.endsAt.getTime() - context.clock.getTime().getTime();
  if (discountPaise > maximumPaise || remainingMs < QUIET_PERIOD_MS) return;

  const tickets = await selectSubscriberTickets(context)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('groupId', '=', auction.groupId)
    .where('phone', 'like', `${SIMULATED_PHONE_PREFIX}%`)
    .execute();
  const bidders = tickets
    .filter(isEligibleTicket)
    .filter(({ ticketNumber }) => !auction.topTicketNumbers.includes(ticketNumber));
  const bidder = bidders[Math.floor(Math.random() * bidders.length)];
  if (bidder === undefined) return;

  await placeBid(context, { userId: bidder.userId, role: 'subscriber' }, auctionId, {
    membershipId: bidder.membershipId,
    discountPaise,
    idempotencyKey: randomUUID(),
  });
}
