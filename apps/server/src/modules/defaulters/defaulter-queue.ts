import { ARREARS_AGE_BANDS, getRemovalStage, toBusinessDate, toInstant } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { countRowsToRead, readPage } from '../../http/pagination.ts';
import { buildTicketFilterCondition } from '../memberships/ticket-identity.ts';
import { DEFAULTER_COUNT, selectArrears, type ArrearsFilter } from '../summaries/select-arrears.ts';
import { selectRemovalFacts } from './get-defaulter.ts';
import type { DefaulterQuery } from './schemas.ts';

function selectArrearsRows(context: Context, filter: ArrearsFilter) {
  const today = toBusinessDate(context.clock.getTime());
  return selectArrears(context, filter).select([
    'groupId',
    'membershipIds',
    'amountPaise as overduePaise',
    'oldestDueDate',
    sql<number>`${today}::date - oldest_due_date`.as('ageDays'),
  ]);
}

function selectRowTickets(context: Context, rows: ReturnType<typeof selectArrearsRows>) {
  return selectRemovalFacts(context).innerJoin(rows.as('arrears'), (join) =>
    join.on(sql<boolean>`memberships.id = any(arrears.membership_ids)`),
  );
}

/** The subscribers' tickets that are Overdue today. */
export function selectDefaulters(context: Context, { search, ...filter }: DefaulterQuery) {
  return selectRowTickets(context, selectArrearsRows(context, filter))
    .whereRef('arrears.groupId', '=', 'groups.id')
    .where(buildTicketFilterCondition({ search }));
}

/** At least the queue's first `ticketCount` tickets, because each row sorts as its first ticket. */
function selectFirstDefaulters(context: Context, filter: ArrearsFilter, ticketCount: number) {
  const rows = selectArrearsRows(context, filter)
    .orderBy('oldestDueDate')
    .orderBy('overduePaise', 'desc')
    .orderBy(sql`membership_ids[1]`)
    .limit(sql.lit(ticketCount));
  return selectRowTickets(context, rows);
}

/** The oldest arrears come first, and the largest first among equals. */
export async function listDefaulters(context: Context, query: DefaulterQuery) {
  const candidates =
    query.search === undefined
      ? selectFirstDefaulters(context, query, countRowsToRead(query))
      : selectDefaulters(context, query);
  const defaulters = candidates
    .select(['overduePaise', 'ageDays'])
    .orderBy('oldestDueDate')
    .orderBy('overduePaise', 'desc')
    .orderBy('memberships.id');

  const page = await readPage(defaulters, query);
  const today = toBusinessDate(context.clock.getTime());
  const items = page.items.map((ticket) => ({ ...ticket, stage: getRemovalStage(ticket, today) }));
  return { ...page, items };
}

export async function getArrearsTotals(context: Context, { branchId }: ArrearsFilter) {
  const bandQueries = ARREARS_AGE_BANDS.map((ageBand, bandIndex) =>
    selectArrears(context, { branchId, ageBand }).select([
      sql.lit(bandIndex).as('bandIndex'),
      sql.lit(ageBand).as('ageBand'),
      DEFAULTER_COUNT.as('ticketCount'),
      sql<number>`coalesce(sum(amount_paise * ticket_count), 0)::int8`.as('overduePaise'),
    ]),
  );
  const allBands = bandQueries.reduce((union, bandQuery) => union.unionAll(bandQuery));
  return { bands: await allBands.orderBy('bandIndex').execute() };
}

/** `oldestAt` is the start of the oldest unpaid due date. */
export async function getDefaulterQueueSummary(context: Context, filter: ArrearsFilter = {}) {
  const { count, dueDate } = await selectArrears(context, filter)
    .select(({ fn }) => [
      DEFAULTER_COUNT.as('count'),
      fn.min<string | null>('oldestDueDate').as('dueDate'),
    ])
    .executeTakeFirstOrThrow();
  return { count, oldestAt: dueDate === null ? null : toInstant(dueDate, '00:00') };
}
