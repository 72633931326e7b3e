import { getMonthRange } from '@chit/domain';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import type { BranchFilter } from '../search/schemas.ts';

/** Sums the instalments that fall due in the calendar month of `date`, and what is paid of them. */
export function getMonthCollection(context: Context, date: string, { branchId }: BranchFilter) {
  const { fromDate, toDate } = getMonthRange(date);
  let query = context.database
    .selectFrom('storedCollections')
    .select([
      buildPaiseSum('paidPaise').as('collectedPaise'),
      buildPaiseSum('netPaise').as('duePaise'),
    ])
    .where('dueDate', '>=', fromDate)
    .where('dueDate', '<=', toDate);
  if (branchId !== undefined) query = query.where('branchId', '=', branchId);
  return query.executeTakeFirstOrThrow();
}
