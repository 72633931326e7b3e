import type { Translator } from '@chit/locales';

import type { Context } from '../../../context.ts';
import { selectDefaulters } from '../../defaulters/defaulter-queue.ts';
import { listTicketColumns, toAmountCell, toDateCell, toPhoneCell } from './cells.ts';
import { renderQueryAsCsv } from './render-query.ts';
import { buildGroupCondition, type ExportScope } from './scope.ts';

/** One row for each subscriber's ticket that is Overdue today. */
export function renderArrears(context: Context, t: Translator, scope: ExportScope) {
  const defaulters = selectDefaulters(context, { branchId: scope.branchId })
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .select(['branches.name as branchName', 'memberships.isForeman'])
    .select(['overduePaise', 'oldestDueDate', 'ageDays'])
    .where(buildGroupCondition(scope))
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber');

  return renderQueryAsCsv(context, defaulters, [
    ...listTicketColumns(t),
    [t('records.columns.phone'), (row) => toPhoneCell(row.phone)],
    [t('groups.status'), (row) => row.status],
    [t('ui.instalmentState.Overdue'), (row) => toAmountCell(row.overduePaise)],
    [t('records.columns.oldestDueDate'), (row) => row.oldestDueDate],
    [t('records.columns.ageDays'), (row) => row.ageDays],
    [t('records.columns.noticeSentOn'), (row) => toDateCell(row.removalNoticeAt)],
  ]);
}
