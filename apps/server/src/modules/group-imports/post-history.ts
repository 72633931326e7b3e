import { calculatePayout, toInstant } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { getGroup, type Group } from '../groups/get-group.ts';
import { assignTicket } from '../memberships/assign-ticket.ts';
import { createTickets } from '../memberships/create-tickets.ts';
import { insertPayment } from '../payments/insert-payment.ts';
import { postPayment } from '../payments/post-payment.ts';
import { postPayout } from '../prizes/post-payout.ts';
import { settleMonth } from '../settlements/settle-month.ts';
import { findOrCreateHolder } from './holders/create-holder.ts';
import { listPastMonths } from './past-months.ts';
import type { GroupImport } from './read-import.ts';
import type { SheetTicket } from './sheet/parse-ticket-row.ts';

/** The start of the day is never in the future, even when `date` is today. */
function backdateTransaction(transaction: Transaction, date: string): Transaction {
  return { ...transaction, clock: { getTime: () => toInstant(date, '00:00') } };
}

function getTicketMembership(transaction: Transaction, group: Group, ticketNumber: number) {
  return transaction.database
    .selectFrom('memberships')
    .select(['id as membershipId', 'userId'])
    .where('groupId', '=', group.id)
    .where('ticketNumber', '=', ticketNumber)
    .executeTakeFirstOrThrow();
}

async function enrolHolders(transaction: Transaction, group: Group, tickets: SheetTicket[]) {
  const atStart = backdateTransaction(transaction, group.startDate);
  await createTickets(atStart, group);
  for (const { ticketNumber, holder } of tickets) {
    if (holder.kind !== 'subscriber') continue;
    const userId = await findOrCreateHolder(transaction, holder);
    const { membershipId } = await getTicketMembership(transaction, group, ticketNumber);
    await assignTicket(atStart, group, { membershipId, userId });
  }
}

/** The sheet has no dates or methods of payment, so a ticket's total is brought forward as one. */
async function postTotalPaid(
  transaction: Transaction,
  operator: Caller,
  group: Group,
  ticket: SheetTicket,
) {
  const amountPaise = ticket.totalPaidPaise;
  const membership = await getTicketMembership(transaction, group, ticket.ticketNumber);
  const payment = await insertPayment(transaction, {
    ...membership,
    groupId: group.id,
    payerType: ticket.holder.kind === 'foreman' ? 'Foreman' : 'Subscriber',
    method: 'Imported',
    amountPaise,
  });
  await postPayment(transaction, group, payment, {
    amountPaise,
    bankReference: null,
    confirmedBy: operator.userId,
  });
}

/**
 * Creates the tickets of a new group, settles each past month on its due date, and posts what each
 * ticket has paid on the last of those dates. None of these steps sends an alert.
 */
export async function postHistory(
  transaction: Transaction,
  operator: Caller,
  groupId: string,
  groupImport: GroupImport,
): Promise<void> {
  const { tickets, gstBasisPoints } = groupImport;
  await enrolHolders(transaction, await getGroup(transaction, groupId), tickets);

  const months = listPastMonths(groupImport);
  for (const month of months) {
    const atDueDate = backdateTransaction(transaction, month.dueDate);
    const settlement = await settleMonth(atDueDate, await getGroup(transaction, groupId), {
      method: month.isForemanMonth ? 'ForemanMonth' : 'Imported',
      winnerTicketNumber: month.winnerTicketNumber,
      discountPaise: month.discountPaise,
    });
    if (!month.isPrizePaid) continue;
    await postPayout(atDueDate, {
      ...calculatePayout({ ...settlement, gstBasisPoints, overduePaise: 0 }),
      membershipId: settlement.winnerMembershipId,
      paidBy: operator.userId,
    });
  }

  const group = await getGroup(transaction, groupId);
  const atLastMonth = backdateTransaction(transaction, months.at(-1)?.dueDate ?? group.startDate);
  for (const ticket of tickets) {
    if (ticket.totalPaidPaise > 0) await postTotalPaid(atLastMonth, operator, group, ticket);
  }
}
