import {
  getBidIneligibility,
  getLatestOverdueDueDate,
  isOverdue,
  sumPaise,
  toBusinessDate,
} from '@chit/domain';
import type { Expression, NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import type { DatabaseContext } from '../../database/batch-calls.ts';
import { buildUnpaidCondition } from '../instalments/queries.ts';

/** Subscribers' current tickets, with the fields that `getBidIneligibility` needs. */
export function selectSubscriberTickets(context: Context) {
  return selectTicketsWithCutoff(context, getOverdueCutoffDate(context));
}

/** An unpaid instalment that was due on or before the returned date is Overdue now. */
export function getOverdueCutoffDate({ clock }: Context): string {
  return getLatestOverdueDueDate(toBusinessDate(clock.getTime()));
}

export function selectTicketsWithCutoff(
  context: DatabaseContext,
  overdueCutoffDate: string | Expression<string>,
) {
  return context.database
    .selectFrom('memberships')
    .select([
      'memberships.id as membershipId',
      'memberships.groupId',
      'memberships.userId',
      'memberships.ticketNumber',
      'memberships.status',
      'memberships.isPledged',
      buildUnpaidCondition(overdueCutoffDate).as('isOverdue'),
    ])
    .where('memberships.userId', 'is not', null)
    .where('memberships.removedAt', 'is', null)
    .$narrowType<{ userId: NotNull }>();
}

export function isEligibleTicket(ticket: Parameters<typeof getBidIneligibility>[0]): boolean {
  return getBidIneligibility(ticket) === null;
}

/** Adds what a subscriber needs in order to clear a ticket's dues before an auction. */
export function selectTicketsWithDues(context: Context) {
  return selectSubscriberTickets(context)
    .select(({ exists, selectFrom }) => [
      jsonArrayFrom(
        selectFrom('instalments')
          .select(['dueDate', 'outstandingPaise'])
          .whereRef('instalments.membershipId', '=', 'memberships.id')
          .where('outstandingPaise', '>', 0),
      ).as('openInstalments'),
      exists(
        selectFrom('payments')
          .whereRef('payments.membershipId', '=', 'memberships.id')
          .where('payments.state', '=', 'Pending'),
      )
        .$castTo<boolean>()
        .as('hasPendingPayment'),
    ])
    .orderBy('memberships.ticketNumber');
}

/** Returns the amount that is Overdue at `time` if nothing more is paid. */
export function calculateOverdueAmount(
  ticket: { openInstalments: { dueDate: string; outstandingPaise: number }[] },
  time: Date,
): number {
  return sumPaise(
    ticket.openInstalments
      .filter(({ dueDate }) => isOverdue(dueDate, toBusinessDate(time)))
      .map(({ outstandingPaise }) => outstandingPaise),
  );
}
