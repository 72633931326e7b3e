import {
  calculateEarliestStart,
  calculateStartAfterOutage,
  hasAuctionEnded,
  type SuspensionCause,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { listOperators } from '../users/queries.ts';
import { buildAuctionAlert, listMemberIds } from './alerts.ts';
import { calculateEndTime, requireValidStarts } from './calendar.ts';
import { appendEvents, hasAuctionOpened } from './event-log.ts';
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

/** Leaves the auction without a start time until an operator reschedules it. */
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

async function requireMovableAuction(context: Context, auction: Auction, startsAt: Date) {
  const now = context.clock.getTime();
  if (auction.state !== 'Scheduled' && hasAuctionEnded(auction.endsAt, now)) {
    throw new ApiError('AUCTION_ENDED', `auction ${auction.id} has ended`);
  }
  if (startsAt.getTime() === auction.startsAt.getTime()) {
    throw new ApiError(
      'AUCTION_START_UNCHANGED',
      `auction ${auction.id} already has this startsAt`,
    );
  }

  const hasOpened = await hasAuctionOpened(context, auction.id);
  const earliestStart = calculateEarliestStart({ ...auction, hasOpened }, now);
  if (startsAt < earliestStart) {
    throw new ApiError(
      'AUCTION_START_TOO_EARLY',
      `startsAt (${startsAt.toISOString()}) must not precede ${earliestStart.toISOString()}`,
      { startsAt: earliestStart.toISOString() },
    );
  }
}

export function rescheduleAuction(
  context: Context,
  operator: Caller,
  auctionId: string,
  { startsAt, reason }: { startsAt: Date; reason: string },
) {
  return runInTransaction(context, async (transaction) => {
    const { group, auction } = await lockAuctionWithGroup(transaction, auctionId);
    const { groupCode, monthNumber } = auction;
    await requireMovableAuction(transaction, auction, startsAt);
    await requireValidStarts(transaction, group, [{ monthNumber, startsAt }]);

    await changeStartTime(transaction, auction, { startsAt, reason });
    await recordAuditEntry(transaction, operator, {
      action: 'auctionRescheduled',
      groupId: group.id,
      parameters: { groupCode, monthNumber, startsAt: startsAt.toISOString(), reason },
    });
    const memberIds = await listMemberIds(transaction, group.id);
    await createAlerts(
      transaction,
      memberIds.map((userId) =>
        buildAuctionAlert(userId, 'auctionRescheduled', { ...auction, startsAt }, { reason }),
      ),
    );
    return { id: auctionId };
  });
}
