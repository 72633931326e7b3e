import {
  addDays,
  DUE_NOTICE_DAYS,
  getDueAlertType,
  getNextInstalment,
  isPayable,
  toBusinessDate,
  UNCONFIRMED_PAYMENT_STATES,
} from '@chit/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { createAlerts, type NewAlert } from './create-alerts.ts';

/** About 500 tickets, which keeps each transaction short. */
const GROUPS_PER_BATCH = 10;

type OwingTicket = Awaited<ReturnType<typeof listOwingTickets>>[number];

/** Tickets with an unpaid instalment that is due soon or was due, whose holder can sign in. */
function listOwingTickets(context: Context, groupIds: string[], today: string) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(({ selectFrom }) => [
      'memberships.id as membershipId',
      'memberships.ticketNumber',
      'users.id as userId',
      'plans.name as planName',
      'groups.startDate',
      'groups.memberCount',
      jsonArrayFrom(
        selectFrom('instalments')
          .select(['monthNumber', 'dueDate', 'grossPaise', 'outstandingPaise'])
          .whereRef('instalments.membershipId', '=', 'memberships.id')
          .where('outstandingPaise', '>', 0)
          .orderBy('monthNumber'),
      ).as('instalments'),
      selectFrom('payments')
        .select(buildPaiseSum('amountPaise').as('amountPaise'))
        .whereRef('payments.membershipId', '=', 'memberships.id')
        .whereRef('payments.userId', '=', 'memberships.userId')
        .where('payments.state', 'in', UNCONFIRMED_PAYMENT_STATES)
        .$asScalar()
        .$notNull()
        .as('unconfirmedPaise'),
    ])
    .where('memberships.groupId', 'in', groupIds)
    .where('users.isImported', '=', false)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('instalments')
          .select('monthNumber')
          .whereRef('instalments.membershipId', '=', 'memberships.id')
          .where('outstandingPaise', '>', 0)
          .where('dueDate', '<=', addDays(today, DUE_NOTICE_DAYS)),
      ),
    )
    .execute();
}

function buildDueAlert(ticket: OwingTicket, today: string): NewAlert | null {
  const instalment = getNextInstalment(ticket, today);
  if (instalment === null || !isPayable(instalment)) return null;
  const { amountPaise, dueDate } = instalment;
  const type = getDueAlertType(dueDate, today);
  if (type === null) return null;

  const { userId, membershipId, planName, ticketNumber } = ticket;
  return {
    userId,
    kind: 'Due',
    type,
    parameters: { planName, ticketNumber, amountPaise, dueDate },
    path: `/chits/${membershipId}/pay`,
    deduplicationKey: `${type}:${membershipId}:${type === 'instalmentOverdue' ? today : dueDate}`,
  };
}

/** Alerts each ticket's holder once before the due date, once on it, and daily while Overdue. */
export async function sendDueAlerts(context: Context): Promise<void> {
  const today = toBusinessDate(context.clock.getTime());
  const groups = await context.database
    .selectFrom('groups')
    .select('id')
    .where('endedAt', 'is', null)
    .execute();

  const remainingIds = groups.map(({ id }) => id);
  while (remainingIds.length > 0) {
    const groupIds = remainingIds.splice(0, GROUPS_PER_BATCH);
    const tickets = await listOwingTickets(context, groupIds, today);
    const alerts = tickets.flatMap((ticket) => buildDueAlert(ticket, today) ?? []);
    await runInTransaction(context, (transaction) => createAlerts(transaction, alerts));
  }
}
