import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { buildAuctionAlert } from './alerts.ts';
import { getAuction } from './get-auction.ts';
import type { Reminder } from './queues.ts';
import { calculateOverdueAmount, selectTicketsWithDues } from './tickets.ts';

/** Reminds each member of the auction, or warns her of each ticket that its dues will block. */
export function sendAuctionReminders(
  context: Context,
  { auctionId, startsAt, isWarningOnly }: Reminder,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const auction = await getAuction(transaction, auctionId);
    const isRescheduled = auction.startsAt.toISOString() !== startsAt;
    if (isRescheduled || auction.startsAt <= transaction.clock.getTime()) return;

    const tickets = await selectTicketsWithDues(transaction)
      .where('groupId', '=', auction.groupId)
      .execute();
    const deduplicationKey = `auction-reminder:${auctionId}:${startsAt}`;

    const warnings = tickets.flatMap((ticket) => {
      const { userId, ticketNumber } = ticket;
      const amountPaise = calculateOverdueAmount(ticket, auction.startsAt);
      if (ticket.status !== 'NPS' || amountPaise === 0) return [];
      const type = ticket.hasPendingPayment ? 'auctionPaymentPending' : 'auctionTicketOverdue';
      return {
        ...buildAuctionAlert(userId, type, auction, { ticketNumber, amountPaise }),
        deduplicationKey: `${deduplicationKey}:${ticketNumber}`,
      };
    });

    const remindedIds = new Set(isWarningOnly ? [] : tickets.map(({ userId }) => userId));
    for (const { userId } of warnings) remindedIds.delete(userId);
    const reminders = [...remindedIds].map((userId) => ({
      ...buildAuctionAlert(userId, 'auctionReminder', auction),
      deduplicationKey,
    }));
    await createAlerts(transaction, [...warnings, ...reminders]);
  });
}
