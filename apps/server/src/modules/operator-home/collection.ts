import { getMonthRange, toInstant } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { buildTicketFilterCondition } from '../memberships/ticket-identity.ts';
import type { BranchFilter } from './queue-summaries.ts';

/**
 * Sums the instalments that fall due in the calendar month of `date`, and what is paid of them.
 * Nobody owes a vacant ticket's instalment, so it is left out.
 */
export function getMonthCollection(context: Context, date: string, filter: BranchFilter) {
  const { fromDate, toDate } = getMonthRange(date);
  // A group's tickets share their due dates. Reading the month numbers from ticket 1 lets the
  // primary key find the others' instalments, without their history.
  const groupTotals = sql<{ paidPaise: number; netPaise: number }>`(
    select sum(paid_paise) as paid_paise, sum(net_paise) as net_paise
    from (
      select distinct month_number
      from memberships join instalments on membership_id = memberships.id
      where group_id = groups.id and removed_at is null and ticket_number = 1
        and due_date between ${fromDate} and ${toDate}
    ) as due_months
    join instalments using (month_number)
    join memberships on memberships.id = membership_id
    where group_id = groups.id and removed_at is null and not is_vacant
  )`;
  return context.database
    .selectFrom('groups')
    .crossJoinLateral(groupTotals.as('totals'))
    .select([
      buildPaiseSum('totals.paidPaise').as('collectedPaise'),
      buildPaiseSum('totals.netPaise').as('duePaise'),
    ])
    .where(buildTicketFilterCondition(filter))
    .where(
      sql<boolean>`(groups.ended_at is null
        or (groups.status = 'Closed' and groups.ended_at >= ${toInstant(fromDate, '00:00')}))`,
    )
    .executeTakeFirstOrThrow();
}
