import {
  addDays,
  getLatestOverdueDueDate,
  toBusinessDate,
  type ArrearsAgeBand,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';

export interface ArrearsFilter {
  branchId?: string;
  ageBand?: ArrearsAgeBand;
}

/** An aggregate of the rows of `selectArrears`. */
export const DEFAULTER_COUNT = sql<number>`coalesce(sum(ticket_count), 0)`;

const AGE_RANGES_BY_BAND: Record<ArrearsAgeBand, { minimumDays?: number; maximumDays?: number }> = {
  UpTo30: { maximumDays: 30 },
  UpTo60: { minimumDays: 31, maximumDays: 60 },
  UpTo90: { minimumDays: 61, maximumDays: 90 },
  Over90: { minimumDays: 91 },
};

/** Each row is a group's subscribers' tickets that are Overdue today by one amount, since one date. */
export function selectArrears(context: Context, { branchId, ageBand }: ArrearsFilter = {}) {
  const today = toBusinessDate(context.clock.getTime());
  const cutoffDate = getLatestOverdueDueDate(today);
  const { minimumDays, maximumDays } = ageBand === undefined ? {} : AGE_RANGES_BY_BAND[ageBand];
  let query = context.database
    .selectFrom('storedArrears')
    .where('dueDate', '<=', cutoffDate)
    .where('nextDueDate', '>', cutoffDate)
    .where(
      'oldestDueDate',
      '<=',
      minimumDays === undefined ? cutoffDate : addDays(today, -minimumDays),
    );
  if (maximumDays !== undefined) {
    query = query.where('oldestDueDate', '>=', addDays(today, -maximumDays));
  }
  return branchId === undefined ? query : query.where('branchId', '=', branchId);
}
