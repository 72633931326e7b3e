import { getLatestOverdueDueDate, isOverdue, sumPaise, toBusinessDate } from '@chit/domain';
import { sql, type Expression } from 'kysely';

import type { Context } from '../../context.ts';

/** Oldest first. */
export async function listInstalments(context: Context, membershipIds: string[]) {
  if (membershipIds.length === 0) return [];
  return context.database
    .selectFrom('instalments')
    .selectAll()
    .where('membershipId', 'in', membershipIds)
    .orderBy('monthNumber')
    .execute();
}

/** What a membership still owes, with its open instalments, oldest first. */
export async function getDues(context: Context, membershipId: string) {
  const instalments = await context.database
    .selectFrom('instalments')
    .selectAll()
    .where('membershipId', '=', membershipId)
    .where('outstandingPaise', '>', sql.lit(0))
    .orderBy('monthNumber')
    .execute();
  const today = toBusinessDate(context.clock.getTime());
  const overdueInstalments = instalments.filter(({ dueDate }) => isOverdue(dueDate, today));
  return {
    instalments,
    outstandingPaise: sumPaise(instalments.map(({ outstandingPaise }) => outstandingPaise)),
    overduePaise: sumPaise(overdueInstalments.map(({ outstandingPaise }) => outstandingPaise)),
  };
}

/** A condition for a query that joins `memberships`: the ticket is Overdue at `time`. */
export function buildOverdueCondition(time: Date) {
  return buildUnpaidCondition(getLatestOverdueDueDate(toBusinessDate(time)));
}

/** A condition on `memberships`: an instalment due on or before `latestDueDate` is unpaid. */
export function buildUnpaidCondition(latestDueDate: string | Expression<string>) {
  return sql<boolean>`exists (
    select from instalments
    where instalments.membership_id = memberships.id
      and instalments.outstanding_paise > 0
      and instalments.due_date <= ${latestDueDate}
  )`;
}
