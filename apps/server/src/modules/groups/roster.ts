import { getLatestOverdueDueDate, toBusinessDate } from '@chit/domain';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';

/** Memberships with their holder, dues and ledger balance. */
export function selectRosterEntries(context: Context) {
  const latestOverdueDueDate = getLatestOverdueDueDate(toBusinessDate(context.clock.getTime()));
  return context.database
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('ledgerAccounts', 'ledgerAccounts.ownerId', 'memberships.id')
    .selectAll('memberships')
    .select((builder) => {
      const dues = builder
        .selectFrom('instalments')
        .select(buildPaiseSum('outstandingPaise').as('totalPaise'))
        .whereRef('instalments.membershipId', '=', 'memberships.id')
        .where('outstandingPaise', '>', 0);
      return [
        'users.name as holderName',
        'users.phone as holderPhone',
        sql<number>`coalesce(ledger_accounts.balance_paise, 0)`.as('balancePaise'),
        dues.$asScalar().$notNull().as('outstandingPaise'),
        dues.where('dueDate', '<=', latestOverdueDueDate).$asScalar().$notNull().as('overduePaise'),
      ];
    });
}

/** Every membership of the group by ticket number, followed by the removed ones. */
export function listRoster(context: Context, groupId: string) {
  return selectRosterEntries(context)
    .where('memberships.groupId', '=', groupId)
    .orderBy('removedAt', (order) => order.asc().nullsFirst())
    .orderBy('ticketNumber')
    .execute();
}

/** The tickets that subscribers hold now. */
export function listSubscriberTickets(context: Context, groupId: string) {
  return context.database
    .selectFrom('memberships')
    .select(['id', 'userId', 'ticketNumber'])
    .where('groupId', '=', groupId)
    .where('userId', 'is not', null)
    .where('removedAt', 'is', null)
    .$narrowType<{ userId: NotNull }>()
    .execute();
}
