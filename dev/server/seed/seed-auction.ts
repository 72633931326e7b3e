import { randomUUID } from 'node:crypto';

import { applyBasisPoints } from '@chit/domain';
import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';
import { recordHeartbeat } from '@chit/server/modules/auctions/heartbeats.ts';
import { scheduleAuctions } from '@chit/server/modules/auctions/schedule-auctions.ts';
import {
  isEligibleTicket,
  selectSubscriberTickets,
} from '@chit/server/modules/auctions/tickets.ts';
import { transitionAuction } from '@chit/server/modules/auctions/transition-auction.ts';
import { placeBid } from '@chit/server/modules/bids/place-bid.ts';
import type { Group } from '@chit/server/modules/groups/get-group.ts';

import type { Seeder } from './seeder.ts';

const BID_COUNT = 4;
const BID_STEP_BASIS_POINTS = 50;
const BID_INTERVAL_MS = 47_000;

/** Falls from about 30% to 7% over the term, as early money is worth more. */
function calculateWinningBasisPoints({ memberCount, settledMonthCount }: Group): number {
  const stepCount = Math.floor((46 * (memberCount - settledMonthCount - 2)) / memberCount);
  return 700 + stepCount * BID_STEP_BASIS_POINTS;
}

/** Holds the group's next auction at the clock's time, and leaves the clock at its end. */
export async function seedAuction(seeder: Seeder, group: Group, isDemoWin: boolean): Promise<void> {
  const { context, clock, operator, demoSubscriber } = seeder;
  const auctions = [{ monthNumber: group.settledMonthCount + 1, startsAt: clock.getTime() }];
  const { id: auctionId } = await scheduleAuctions(context, operator, group.id, { auctions });
  await transitionAuction(context, { auctionId });

  const tickets = await selectSubscriberTickets(context)
    .where('groupId', '=', group.id)
    .orderBy('memberships.id')
    .execute();
  const eligibleTickets = tickets.filter(isEligibleTicket);
  const demoTickets = eligibleTickets.filter(({ userId }) => userId === demoSubscriber.userId);
  const otherTickets = eligibleTickets.filter(
    ({ userId }) => userId !== demoSubscriber.userId && !seeder.defaulterIds.includes(userId),
  );
  const bidders = [...otherTickets, ...(isDemoWin ? demoTickets : [])].slice(-BID_COUNT);

  for (const [index, { userId, membershipId }] of bidders.entries()) {
    const laterBidCount = bidders.length - 1 - index;
    const basisPoints = calculateWinningBasisPoints(group) - laterBidCount * BID_STEP_BASIS_POINTS;
    clock.advanceTime(BID_INTERVAL_MS);
    await placeBid(context, { userId, role: 'subscriber' }, auctionId, {
      membershipId,
      discountPaise: applyBasisPoints(group.chitValuePaise, basisPoints),
      idempotencyKey: randomUUID(),
    });
  }

  clock.setTime((await getAuction(context, auctionId)).endsAt);
  await recordHeartbeat(context);
  await transitionAuction(context, { auctionId });
}
