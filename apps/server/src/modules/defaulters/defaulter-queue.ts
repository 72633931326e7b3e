import {
  ARREARS_AGE_BANDS,
  getLatestOverdueDueDate,
  getRemovalStage,
  toBusinessDate,
  toInstant,
  type ArrearsAgeBand,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { readPage } from '../../http/pagination.ts';
import { buildTicketFilterCondition, type TicketFilter } from '../memberships/ticket-identity.ts';
import { selectRemovalFacts } from './get-defaulter.ts';
import type { DefaulterQuery } from './schemas.ts';

const AGE_BAND = sql<ArrearsAgeBand>`case
  when arrears.age_days <= 30 then 'UpTo30'
  when arrears.age_days <= 60 then 'UpTo60'
  when arrears.age_days <= 90 then 'UpTo90'
  else 'Over90'
end`;

/** Limits the aggregation itself. Unlike joins, the arrays drive indexes whatever the estimates. */
function buildBranchCondition({ branchId }: TicketFilter) {
  if (branchId === undefined) return sql<boolean>`true`;
  const groupIds = sql`array(select id from groups where branch_id = ${branchId} and ended_at is null)`;
  return sql<boolean>`membership_id = any(
    array(select id from memberships where group_id = any(${groupIds}) and not is_vacant)
  )`;
}

export function selectDefaulters(context: Context, filter: TicketFilter) {
  const today = toBusinessDate(context.clock.getTime());
  const arrears = context.database
    .selectFrom('instalments')
    .select(({ fn }) => [
      'membershipId',
      buildPaiseSum('outstandingPaise').as('overduePaise'),
      fn.min('dueDate').as('oldestDueDate'),
      sql<number>`${today}::date - min(due_date)`.as('ageDays'),
    ])
    .where('outstandingPaise', '>', 0)
    .where('dueDate', '<=', getLatestOverdueDueDate(today))
    .where(buildBranchCondition(filter))
    .groupBy('membershipId');
  return selectRemovalFacts(context)
    .innerJoin(arrears.as('arrears'), 'arrears.membershipId', 'memberships.id')
    .where(buildTicketFilterCondition(filter));
}

/** The oldest arrears come first, and the largest first among equals. */
export async function listDefaulters(context: Context, { ageBand, ...query }: DefaulterQuery) {
  let defaulters = selectDefaulters(context, query)
    .select(['overduePaise', 'ageDays'])
    .orderBy('ageDays', 'desc')
    .orderBy('overduePaise', 'desc')
    .orderBy('memberships.id');
  if (ageBand !== undefined) defaulters = defaulters.where(AGE_BAND, '=', ageBand);

  const page = await readPage(defaulters, query);
  const today = toBusinessDate(context.clock.getTime());
  const items = page.items.map((ticket) => ({ ...ticket, stage: getRemovalStage(ticket, today) }));
  return { ...page, items };
}

export async function getArrearsTotals(context: Context, filter: TicketFilter) {
  const totals = await selectDefaulters(context, filter)
    .clearSelect()
    .select(({ fn }) => [
      AGE_BAND.as('ageBand'),
      fn.countAll<number>().as('ticketCount'),
      buildPaiseSum('arrears.overduePaise').as('overduePaise'),
    ])
    .groupBy('ageBand')
    .execute();
  const bands = ARREARS_AGE_BANDS.map((ageBand) => {
    const bandTotal = totals.find((total) => total.ageBand === ageBand);
    return bandTotal ?? { ageBand, ticketCount: 0, overduePaise: 0 };
  });
  return { bands };
}

/** `oldestAt` is the start of the oldest unpaid due date. */
export async function getDefaulterQueueSummary(context: Context, filter: TicketFilter = {}) {
  const { count, dueDate } = await selectDefaulters(context, filter)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<string | null>('oldestDueDate').as('dueDate'),
    ])
    .executeTakeFirstOrThrow();
  return { count, oldestAt: dueDate === null ? null : toInstant(dueDate, '00:00') };
}
