import type { Translator } from '@chit/locales';

import type { Context } from '../../../context.ts';
import { buildDateRangeCondition } from '../../../database/date-range.ts';
import { formatVoucherNumber } from '../../payees/render-voucher.ts';
import { listTicketColumns, TICKET_SELECTION, toAmountCell, toDateCell } from './cells.ts';
import { renderQueryAsCsv } from './render-query.ts';
import { buildGroupCondition, type ExportScope } from './scope.ts';

/** One row a payout, because the GST on a month's commission is deducted when its prize is paid. */
export function renderGstList(context: Context, t: Translator, scope: ExportScope) {
  const payouts = context.database
    .selectFrom('payouts')
    .innerJoin('settlements', 'settlements.winnerMembershipId', 'payouts.membershipId')
    .innerJoin('memberships', 'memberships.id', 'payouts.membershipId')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(TICKET_SELECTION)
    .select(['paidAt', 'voucherNumber', 'monthNumber', 'commissionPaise', 'gstPaise'])
    .where(buildGroupCondition(scope))
    .where(buildDateRangeCondition('payouts.paidAt', scope))
    .orderBy('paidAt')
    .orderBy('voucherNumber');

  return renderQueryAsCsv(context, payouts, [
    [t('records.columns.date'), (row) => toDateCell(row.paidAt)],
    [t('records.columns.documentNumber'), (row) => formatVoucherNumber('PV', row.voucherNumber)],
    ...listTicketColumns(t),
    [t('records.columns.prizedMonth'), (row) => row.monthNumber],
    [t('plans.terms.commission'), (row) => toAmountCell(row.commissionPaise)],
    [t('records.columns.gst'), (row) => toAmountCell(row.gstPaise)],
  ]);
}
