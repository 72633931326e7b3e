import { DAY_MS } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob, type Queue } from '../../jobs/job.ts';

const REMINDER_LEAD_MS = DAY_MS;

export interface Reminder {
  auctionId: string;
  /** The reminder is obsolete if the auction's start time has changed from this ISO 8601 instant. */
  startsAt: string;
  /** The members have just been alerted, so only those who cannot bid get another alert. */
  isWarningOnly: boolean;
}

export const TRANSITION_QUEUE: Queue<{ auctionId: string }> = {
  name: 'transition-auction',
  isUrgent: true,
};

export const REMINDER_QUEUE: Queue<Reminder> = {
  name: 'send-auction-reminders',
  timeoutSeconds: 60,
};

/**
 * Queues the reminder and the opening of the auction of the group's current month, if it has one.
 * A later month gets its jobs when the month before it is settled.
 */
export async function enqueueCurrentAuction(
  transaction: Transaction,
  groupId: string,
): Promise<void> {
  const auction = await transaction.database
    .selectFrom('auctions')
    .innerJoin('groups', 'groups.id', 'auctions.groupId')
    .select(['auctions.id as auctionId', 'startsAt'])
    .where('groupId', '=', groupId)
    .where('monthNumber', '=', (builder) => builder('settledMonthCount', '+', 1))
    .where('state', '=', 'Scheduled')
    .executeTakeFirst();
  if (auction === undefined) return;

  const { auctionId, startsAt } = auction;
  const remindAt = new Date(startsAt.getTime() - REMINDER_LEAD_MS);
  const isWarningOnly = remindAt <= transaction.clock.getTime();
  const reminder = { auctionId, startsAt: startsAt.toISOString(), isWarningOnly };
  await enqueueJob(transaction, REMINDER_QUEUE, reminder, { startAfter: remindAt });
  await enqueueJob(transaction, TRANSITION_QUEUE, { auctionId }, { startAfter: startsAt });
}
