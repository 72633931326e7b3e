import { getBidIneligibility, listAuctionMonths, toBusinessDate, toInstant } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { getGroup } from '../groups/get-group.ts';
import { buildGroupFilterCondition } from '../groups/group-filter.ts';
import type { BranchFilter, QueueQuery } from '../search/schemas.ts';
import { listMonthResults } from '../settlements/queries.ts';
import { selectArrears } from '../summaries/select-arrears.ts';
import { getAuction } from './get-auction.ts';
import { buildPresentCount } from './presence.ts';
import {
  buildNextAuctionCondition,
  selectFilteredSummaries,
  selectSummaries,
  selectUnsettledSummaries,
} from './summaries.ts';
import { isEligibleTicket, selectSubscriberTickets } from './tickets.ts';

const MAXIMUM_TODAYS_AUCTION_COUNT = 10;

export const MONITOR_FILTERS = ['unsettled', 'closed'] as const;
type MonitorFilter = (typeof MONITOR_FILTERS)[number];

async function addEligibleCounts<Item extends { groupId: string }>(
  context: Context,
  auctions: Item[],
) {
  if (auctions.length === 0) return [];
  const groupIds = auctions.map(({ groupId }) => groupId);
  const overdueIds = selectArrears(context)
    .select(sql<string>`unnest(membership_ids)`.as('id'))
    .where(sql<boolean>`group_id = any(${groupIds})`);
  // The summary replaces a lookup of each ticket's instalments, and a page has up to thousands.
  const tickets = await selectSubscriberTickets(context)
    .clearSelect()
    .select((builder) => [
      'groupId',
      'status',
      'isPledged',
      builder('id', 'in', overdueIds).$castTo<boolean>().as('isOverdue'),
    ])
    .where(sql<boolean>`group_id = any(${groupIds})`)
    .execute();
  const ticketsByGroupId = Map.groupBy(tickets.filter(isEligibleTicket), ({ groupId }) => groupId);
  return auctions.map((auction) => ({
    ...auction,
    eligibleCount: ticketsByGroupId.get(auction.groupId)?.length ?? 0,
  }));
}

export async function listMonitoredAuctions(
  context: Context,
  { filter, ...request }: QueueQuery & { filter: MonitorFilter },
) {
  const query =
    filter === 'closed'
      ? selectFilteredSummaries(context, filter)
      : selectUnsettledSummaries(context).where(
          buildNextAuctionCondition(sql`settled_month_count`),
        );
  const { items, nextCursor } = await readPage(
    query.select(buildPresentCount(context)).where(buildGroupFilterCondition(request)),
    request,
  );
  return { items: await addEligibleCounts(context, items), nextCursor };
}

/** Returns the first few of today's auctions, with the Closed ones last. */
export async function listTodaysAuctions(context: Context, filter: BranchFilter = {}) {
  const today = toBusinessDate(context.clock.getTime());
  // A subquery hides the date from the planner, which would otherwise plan each request again.
  const dayStartsAt = sql`(select ${toInstant(today, '00:00')}::timestamptz)`;
  const auctions = await selectSummaries(context)
    .select(buildPresentCount(context))
    .where(buildGroupFilterCondition(filter))
    .where(sql<boolean>`starts_at >= ${dayStartsAt} and starts_at < ${dayStartsAt} + '24 hours'`)
    .orderBy((builder) => builder('auctions.state', '=', 'Closed'))
    .orderBy('auctions.startsAt')
    .orderBy('auctions.id')
    .limit(MAXIMUM_TODAYS_AUCTION_COUNT)
    .execute();
  return addEligibleCounts(context, auctions);
}

/** Running groups for which `listAuctionMonths` is not empty, and no auction is scheduled. */
export function selectUnscheduledGroups(context: Context) {
  return context.database
    .selectFrom('groups')
    .where(
      sql<boolean>`groups.id in (select group_id from stored_running_groups where not has_unsettled_auction)`,
    )
    .where(
      sql<boolean>`settled_month_count < groups.member_count
        - case when foreman_month_number = groups.member_count - 1 then 2 else 1 end`,
    );
}

/** The group whose month fell due first comes first. */
export async function listUnscheduledGroups(context: Context, request: QueueQuery) {
  const query = selectUnscheduledGroups(context)
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .selectAll('groups')
    .select('plans.name as planName')
    .where(buildGroupFilterCondition(request))
    .orderBy(sql`start_date + make_interval(months => settled_month_count)`)
    .orderBy('groups.code');
  const { items, nextCursor } = await readPage(query, request);
  return {
    items: items.map((group) => ({ ...group, monthNumber: Math.min(...listAuctionMonths(group)) })),
    nextCursor,
  };
}

export function getMonitorCounts(context: Context, branchId: string | undefined) {
  const isInBranch = buildGroupFilterCondition({ branchId });
  const rowCount = context.database.fn.countAll<number>().as('count');
  const auctionCount = context.database
    .selectFrom('auctions')
    .innerJoin('groups', 'groups.id', 'auctions.groupId')
    .where(isInBranch)
    .select(rowCount);
  return context.database
    .selectNoFrom([
      auctionCount.where('state', '=', 'Live').$asScalar().$notNull().as('liveCount'),
      auctionCount
        .where('suspensionCause', 'is not', null)
        .$asScalar()
        .$notNull()
        .as('suspendedCount'),
      selectUnscheduledGroups(context)
        .where(isInBranch)
        .select(rowCount)
        .$asScalar()
        .$notNull()
        .as('unscheduledGroupCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getGroupSchedule(context: Context, groupId: string) {
  const [group, auctions, pastResults] = await Promise.all([
    getGroup(context, groupId),
    selectSummaries(context)
      .select(buildPresentCount(context))
      .where('auctions.groupId', '=', groupId)
      .where('auctions.state', '<>', 'Closed')
      .orderBy('auctions.monthNumber')
      .execute(),
    listMonthResults(context, groupId),
  ]);
  return { group, auctions: await addEligibleCounts(context, auctions), pastResults };
}

/** Lists the group's tickets with their holders. It must not reveal who has an advance bid. */
export async function listAuctionTickets(context: Context, auctionId: string) {
  const { groupId } = await getAuction(context, auctionId);
  const tickets = await selectSubscriberTickets(context)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('users.name')
    .where('groupId', '=', groupId)
    .orderBy('ticketNumber')
    .execute();
  return tickets.map((ticket) => ({ ...ticket, ineligibility: getBidIneligibility(ticket) }));
}
