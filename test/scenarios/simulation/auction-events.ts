import { randomUUID } from 'node:crypto';

import { calculateBidLimits, calculateMinimumBid, getBidIneligibility } from '@chit/domain';
import { findResult } from '@chit/server/modules/auctions/event-log.ts';
import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';
import { rescheduleAuction } from '@chit/server/modules/auctions/reschedule-auction.ts';
import { placeBid } from '@chit/server/modules/bids/place-bid.ts';

import { closeAuction, createLiveAuction, openAuction } from '../../factories/auctions.ts';
import { collectAllDues } from './money-events.ts';
import { listTickets, type Term } from './term.ts';

async function placeRandomBids(term: Term, auctionId: string) {
  const { server, random } = term;
  const capPercent = random.pickItem([0, 80]);
  for (const ticket of await listTickets(term)) {
    const isEligible = ticket.member && getBidIneligibility(ticket) === null;
    if (!isEligible || random.pickBoolean(35)) continue;

    const auction = await getAuction(server.context, auctionId);
    const limits = calculateBidLimits(auction);
    const raisePaise = random.pickBoolean(capPercent)
      ? Infinity
      : random.pickInteger(0, 9999) * 100;
    const minimumPaise = calculateMinimumBid(limits, auction.topDiscountPaise);
    await placeBid(server.context, ticket.member, auctionId, {
      membershipId: ticket.id,
      discountPaise: Math.min(minimumPaise + raisePaise, limits.capPaise),
      idempotencyKey: randomUUID(),
    });
  }
}

/** When nobody is eligible, the arrears are collected and the auction is held an hour later. */
export async function runRandomAuction(term: Term) {
  const { server, operator, groupId, eventNames } = term;
  let auction = await createLiveAuction(server, { id: groupId });
  await placeRandomBids(term, auction.id);
  auction = await closeAuction(server, auction);

  if (auction.suspensionCause !== null) {
    eventNames.push(auction.suspensionCause);
    await collectAllDues(term);
    const startsAt = new Date(server.clock.getTime().getTime() + 3_600_000);
    await rescheduleAuction(server.context, operator, auction.id, { startsAt, reason: 'Arrears' });
    auction = await closeAuction(server, await openAuction(server, auction));
  }
  eventNames.push((await findResult(server.context, auction)).method);
}
