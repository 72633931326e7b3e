import type { Translator } from '@chit/locales';

import type { Context } from '../../../context.ts';
import { buildPaiseSum } from '../../../database/paise-sum.ts';
import {
  listTicketColumns,
  TICKET_SELECTION,
  toAmountCell,
  toDateCell,
  toPhoneCell,
} from './cells.ts';
import { renderQueryAsCsv } from './render-query.ts';
import { buildGroupCondition, type ExportScope } from './scope.ts';

function selectMemberships(context: Context, scope: ExportScope) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('settlements', 'settlements.winnerMembershipId', 'memberships.id')
    .leftJoin('agreements', (join) =>
      join
        .onRef('agreements.membershipId', '=', 'memberships.id')
        .onRef('agreements.userId', '=', 'memberships.userId'),
    )
    .select(({ selectFrom }) => [
      ...TICKET_SELECTION,
      'users.phone',
      'agreements.address',
      'agreements.nomineeName',
      'memberships.status',
      'memberships.joinedAt',
      'memberships.removedAt',
      'memberships.excessPaise',
      'settlements.monthNumber as prizedMonthNumber',
      'settlements.prizePaise',
      selectFrom('instalments')
        .select(buildPaiseSum('paidPaise').as('paidPaise'))
        .whereRef('instalments.membershipId', '=', 'memberships.id')
        .$asScalar()
        .$notNull()
        .as('allocatedPaise'),
    ])
    .where(buildGroupCondition(scope))
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber')
    .orderBy('memberships.removedAt');
}

/** One row a membership. A removed holder precedes the ticket's next holder. */
export function renderRegister(context: Context, t: Translator, scope: ExportScope) {
  return renderQueryAsCsv(context, selectMemberships(context, scope), [
    ...listTicketColumns(t),
    [t('records.columns.phone'), (row) => toPhoneCell(row.phone)],
    [t('records.columns.address'), (row) => row.address],
    [t('records.columns.nominee'), (row) => row.nomineeName],
    [t('records.columns.joinedOn'), (row) => toDateCell(row.joinedAt)],
    [t('groups.status'), (row) => row.status],
    [t('records.columns.prizedMonth'), (row) => row.prizedMonthNumber],
    [t('ui.ledgerEntryType.Prize'), (row) => toAmountCell(row.prizePaise)],
    [t('records.columns.totalPaid'), (row) => toAmountCell(row.allocatedPaise + row.excessPaise)],
    [t('records.columns.removedOn'), (row) => toDateCell(row.removedAt)],
  ]);
}
