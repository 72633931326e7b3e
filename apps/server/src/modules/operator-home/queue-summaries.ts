import type { ServiceRequestType } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { selectUnscheduledGroups } from '../auctions/operator-queries.ts';
import { selectWaitingBankAccounts } from '../bank-accounts/queries.ts';
import { buildTicketFilterCondition } from '../memberships/ticket-identity.ts';
import type { BranchFilter } from '../search/schemas.ts';

export interface QueueSummary {
  count: number;
  oldestAt: Date | null;
  /** Payments that keep a ticket from bidding in one of today's auctions. */
  blockingCount?: number;
  /** Prizes that have waited for longer than the payout period. */
  lateCount?: number;
  countsByRequestType?: Record<ServiceRequestType, number>;
}

/** `timeColumn` holds the time since which a row has waited. */
function buildSummaryColumns(timeColumn: string) {
  return [
    sql<number>`count(*)`.as('count'),
    sql<Date | null>`min(${sql.ref(timeColumn)})`.as('oldestAt'),
  ] as const;
}

/** A credit under review has no payer yet, so it belongs to no branch. */
export function getBankCreditQueueSummary(context: Context) {
  return context.database
    .selectFrom('bankCredits')
    .select(buildSummaryColumns('createdAt'))
    .where('state', '=', sql.lit('Review'))
    .executeTakeFirstOrThrow();
}

export function getSuspendedAuctionQueueSummary(context: Context, filter: BranchFilter) {
  return context.database
    .selectFrom('auctions')
    .innerJoin('groups', 'groups.id', 'auctions.groupId')
    .select(buildSummaryColumns('auctions.startsAt'))
    .where('suspensionCause', 'is not', null)
    .where(buildTicketFilterCondition(filter))
    .executeTakeFirstOrThrow();
}

/** A group has waited since its latest settlement, so one in month 1 has no waiting time. */
export function getUnscheduledGroupQueueSummary(context: Context, filter: BranchFilter) {
  return selectUnscheduledGroups(context)
    .leftJoin('settlements', (join) =>
      join
        .onRef('settlements.groupId', '=', 'groups.id')
        .onRef('settlements.monthNumber', '=', 'groups.settledMonthCount'),
    )
    .select(buildSummaryColumns('settlements.settledAt'))
    .where(buildTicketFilterCondition(filter))
    .executeTakeFirstOrThrow();
}

/** A Full group has waited for its start since its last ticket was sold. */
export function getFullGroupQueueSummary(context: Context, filter: BranchFilter) {
  const fullGroups = context.database
    .selectFrom('groups')
    .innerJoin('memberships', 'memberships.groupId', 'groups.id')
    .select(({ fn }) => fn.max('memberships.joinedAt').as('filledAt'))
    .where('groups.status', '=', 'Full')
    .where(buildTicketFilterCondition(filter))
    .groupBy('groups.id');
  return context.database
    .selectFrom(fullGroups.as('fullGroups'))
    .select(buildSummaryColumns('filledAt'))
    .executeTakeFirstOrThrow();
}

/** KYC precedes a first ticket, so a submission belongs to no branch. */
export function getKycQueueSummary(context: Context) {
  return context.database
    .selectFrom('kycRecords')
    .select(buildSummaryColumns('submittedAt'))
    .where('reviewedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export function getBankAccountQueueSummary(context: Context, { branchId }: BranchFilter) {
  return selectWaitingBankAccounts(context, branchId)
    .select(buildSummaryColumns('bankAccounts.createdAt'))
    .executeTakeFirstOrThrow();
}
