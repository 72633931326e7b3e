import { calculateCommission, FOREMAN_TICKET_NUMBER, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { lockGroup, type Group } from '../groups/get-group.ts';
import { concludeMonth } from './conclude-month.ts';
import type { MonthOutcome } from './settle-month.ts';

/** Returns the Running groups whose current month has no auction, and has fallen due. */
function listDueGroups({ clock, database }: Context) {
  const currentMonthNumber = sql<number>`groups.settled_month_count + 1`;
  return database
    .selectFrom('groups')
    .select(['id', 'settledMonthCount'])
    .where('status', '=', 'Running')
    .where(sql<boolean>`${currentMonthNumber} in (foreman_month_number, member_count)`)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('memberships')
          .innerJoin('instalments', 'instalments.membershipId', 'memberships.id')
          .whereRef('memberships.groupId', '=', 'groups.id')
          .where('instalments.monthNumber', '=', currentMonthNumber)
          .where('instalments.dueDate', '<=', toBusinessDate(clock.getTime())),
      ),
    )
    .execute();
}

async function getOutcome(transaction: Transaction, group: Group): Promise<MonthOutcome> {
  if (group.settledMonthCount + 1 === group.foremanMonthNumber) {
    return { method: 'ForemanMonth', winnerTicketNumber: FOREMAN_TICKET_NUMBER, discountPaise: 0 };
  }
  const { ticketNumber } = await transaction.database
    .selectFrom('memberships')
    .select('ticketNumber')
    .where('groupId', '=', group.id)
    .where('status', '=', 'NPS')
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const discountPaise = calculateCommission(group);
  return { method: 'LastMonth', winnerTicketNumber: ticketNumber, discountPaise };
}

/** Settles each foreman's month and last month that is due, each in a transaction of its own. */
export async function settleDueMonths(context: Context): Promise<void> {
  const errors: unknown[] = [];
  for (const { id, settledMonthCount } of await listDueGroups(context)) {
    await runInTransaction(context, async (transaction) => {
      const group = await lockGroup(transaction, id);
      const isSettledByAnotherRun = group.settledMonthCount !== settledMonthCount;
      if (isSettledByAnotherRun) return;
      await concludeMonth(transaction, group, await getOutcome(transaction, group));
    }).catch((error: unknown) => errors.push(error));
  }
  // Thrown last, so that one group's failure does not delay the others.
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} groups failed to settle`);
  }
}
