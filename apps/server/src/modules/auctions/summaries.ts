import { sql, type Expression, type ExpressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import type { DB } from '../../database/schema.generated.ts';
import { MONTH_RESULT_COLUMNS } from '../settlements/queries.ts';
import { buildMemberCondition } from './get-auction.ts';

export const AUCTION_FILTERS = ['upcoming', 'live', 'closed'] as const;
export type AuctionFilter = (typeof AUCTION_FILTERS)[number];

function selectResult(builder: ExpressionBuilder<DB, 'auctions'>) {
  return jsonObjectFrom(
    builder
      .selectFrom('settlements')
      .innerJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
      .select(MONTH_RESULT_COLUMNS)
      .whereRef('settlements.auctionId', '=', 'auctions.id'),
  ).as('result');
}

/** Selects the fields of the `AuctionSummary` schema. */
export function selectSummaries(context: Context) {
  return context.database
    .selectFrom('auctions')
    .select(selectResult)
    .innerJoin('groups', 'groups.id', 'auctions.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .select([
      'auctions.id',
      'auctions.groupId',
      'groups.code as groupCode',
      'plans.name as planName',
      'groups.chitValuePaise',
      'groups.memberCount',
      'auctions.monthNumber',
      'auctions.state',
      'auctions.suspensionCause',
      'auctions.startsAt',
      'auctions.endsAt',
      'auctions.bidCount',
      'auctions.topDiscountPaise',
    ]);
}

/**
 * Omits a calendar's later months: it keeps each group's auctions up to the first after the month
 * `afterMonthNumber`, and the suspended ones. The foreman's month has no auction.
 */
export function buildNextAuctionCondition(afterMonthNumber: Expression<number>) {
  return sql<boolean>`(
    auctions.suspension_cause is not null
    or auctions.month_number <= ${afterMonthNumber} +
      case when foreman_month_number = ${afterMonthNumber} + 1 then 2 else 1 end
  )`;
}

/** Closed auctions come latest first, and the others earliest first. */
export function selectFilteredSummaries(context: Context, filter: AuctionFilter) {
  const state = ({ upcoming: 'Scheduled', live: 'Live', closed: 'Closed' } as const)[filter];
  const direction = filter === 'closed' ? 'desc' : 'asc';
  return selectSummaries(context)
    .where('auctions.state', '=', state)
    .orderBy('auctions.startsAt', direction)
    .orderBy('auctions.id', direction);
}

/**
 * Live auctions come first, as `auction_state` sorts Live after Scheduled. Closed sorts last, so `<`
 * starts the index scan after the Closed auctions, all of which `<>` would read.
 */
export function selectUnsettledSummaries(context: Context) {
  return selectSummaries(context)
    .where('auctions.state', '<', 'Closed')
    .orderBy('auctions.state', 'desc')
    .orderBy('auctions.startsAt')
    .orderBy('auctions.id');
}

/** Returns a Live auction of one of her groups, or else the next to start. */
export async function findNextUserAuction(context: Context, userId: string) {
  const auction = await selectUnsettledSummaries(context)
    .where(buildMemberCondition(userId))
    .where('auctions.suspensionCause', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return auction ?? null;
}

/** Returns the group's earliest unsettled auction, which may be suspended. */
export async function findNextGroupAuction(context: Context, groupId: string) {
  const auction = await selectSummaries(context)
    .where('auctions.groupId', '=', groupId)
    .where('auctions.state', '<>', 'Closed')
    .orderBy('auctions.monthNumber')
    .limit(1)
    .executeTakeFirst();
  return auction ?? null;
}
