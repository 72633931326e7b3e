import { hasMissedOpening, listTopBids } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { buildAdvanceBidEvents, getAuctionWithBidders } from '../bids/bidders.ts';
import type { Group } from '../groups/get-group.ts';
import { buildAuctionAlert, listMemberIds } from './alerts.ts';
import { calculateEndTime } from './calendar.ts';
import { appendEvents } from './event-log.ts';
import type { Auction } from './get-auction.ts';
import { TRANSITION_QUEUE } from './queues.ts';
import { rescheduleAfterOutage, suspendAuction } from './reschedule-auction.ts';

/** Opens a Scheduled auction whose start time has passed. The caller holds both locks. */
export async function openAuction(
  transaction: Transaction,
  group: Group,
  auction: Auction,
): Promise<void> {
  const now = transaction.clock.getTime();
  if (auction.monthNumber !== group.settledMonthCount + 1) {
    return suspendAuction(transaction, auction, 'EarlierMonthUnsettled');
  }
  if (hasMissedOpening(auction.startsAt, now)) return rescheduleAfterOutage(transaction, auction);

  // The duration counts from now, so that a late opening costs the bidders no time.
  const endsAt = calculateEndTime(now, auction.durationSeconds);
  const auctionWithBidders = await getAuctionWithBidders(transaction, auction.id);
  await appendEvents(transaction, auction, [
    { type: 'opened', endsAt: endsAt.toISOString() },
    ...buildAdvanceBidEvents(auctionWithBidders, listTopBids(auction)),
  ]);
  await enqueueJob(
    transaction,
    TRANSITION_QUEUE,
    { auctionId: auction.id },
    { startAfter: endsAt },
  );

  const memberIds = await listMemberIds(transaction, group.id);
  await createAlerts(
    transaction,
    memberIds.map((userId) => buildAuctionAlert(userId, 'auctionStarted', auction)),
  );
}
