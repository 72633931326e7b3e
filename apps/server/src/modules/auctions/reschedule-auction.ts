import { calculateStartAfterOutage, hasAuctionEnded, type SuspensionCause } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { listOperators } from '../users/queries.ts';
import { buildAuctionAlert, listMemberIds } from './alerts.ts';
import { calculateEndTime, requireValidStarts } from './calendar.ts';
import { appendEvents } from './event-log.ts';
import { lockAuctionWithGroup, type Auction } from './get-auction.ts';
import { enqueueCurrentAuction } from './queues.ts';

/** The auction keeps its bids, its advance bids and its seed. */
async function changeStartTime(
  transaction: Transaction,
  auction: Auction,
  { startsAt, reason }: { startsAt: Date; reason: string | null },
): Promise<void> {
  const endsAt = calculateEndTime(startsAt, auction.durationSeconds).toISOString();
  await appendEvents(transaction, auction, [
    { type: 'rescheduled', startsAt: startsAt.toISOString(), endsAt, reason },
  ]);
  await enqueueCurrentAuction(transaction, auction.groupId);
}

export async function rescheduleAfterOutage(
  transaction: Transaction,
  auction: Auction,
): Promise<void> {
  const startsAt = calculateStartAfterOutage(auction.startsAt, transaction.clock.getTime());
  await changeStartTime(transaction, auction, { startsAt, reason: null });

  const memberIds = await listMemberIds(transaction, auction.groupId);
  const operators = await listOperators(transaction);
  const userIds = new Set([...memberIds, ...operators.map(({ id }) => id)]);
  await createAlerts(
    transaction,
    [...userIds].map((userId) =>
      buildAuctionAlert(userId, 'auctionInterrupted', { ...auction, startsAt }),
    ),
  );
}

/** Leaves the auction without a start time until an operator postpones it. */
export async function suspendAuction(
  transaction: Transaction,
  auction: Auction,
  cause: SuspensionCause,
): Promise<void> {
  await appendEvents(transaction, auction, [{ type: 'suspended', cause }]);

  const memberIds = await listMemberIds(transaction, auction.groupId);
  const operators = await listOperators(transaction);
  await createAlerts(transaction, [
    ...memberIds.map((userId) => buildAuctionAlert(userId, 'auctionSuspended', auction)),
    ...operators.map(({ id }) => ({
      ...buildAuctionAlert(id, 'auctionNeedsDate', auction),
      path: `/operator/groups/${auction.groupId}/schedule`,
    })),
  ]);
}

export function postponeAuction(
  context: Context,
  operator: Caller,
  auctionId: string,
  { startsAt, reason }: { startsAt: Date; reason: string },
) {
  return runInTransaction(context, async (transaction) => {
    const { group, auction } = await lockAuctionWithGroup(transaction, auctionId);
    const { groupCode, monthNumber, state } = auction;
    if (state !== 'Scheduled' && hasAuctionEnded(auction.endsAt, transaction.clock.getTime())) {
      throw new ApiError('AUCTION_ENDED', `auction ${auctionId} has ended`);
    }
    if (startsAt <= auction.startsAt) {
      throw new ApiError(
        'POSTPONEMENT_NOT_LATER',
        `startsAt (${startsAt.toISOString()}) must be after ${auction.startsAt.toISOString()}`,
        { startsAt: auction.startsAt.toISOString() },
      );
    }
    await requireValidStarts(transaction, group, [{ monthNumber, startsAt }]);

    await changeStartTime(transaction, auction, { startsAt, reason });
    await recordAuditEntry(transaction, operator, {
      action: 'auctionPostponed',
      groupId: group.id,
      parameters: { groupCode, monthNumber, startsAt: startsAt.toISOString(), reason },
    });
    const memberIds = await listMemberIds(transaction, group.id);
    await createAlerts(
      transaction,
      memberIds.map((userId) =>
        buildAuctionAlert(userId, 'auctionPostponed', { ...auction, startsAt }, { reason }),
      ),
    );
    return { id: auctionId };
  });
}
