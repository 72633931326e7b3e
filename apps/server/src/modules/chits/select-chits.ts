import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';

export type ChitRow = Awaited<ReturnType<typeof getOwnChit>>;

const DIVIDEND_EARNED_PAISE = sql<number>`(
  select coalesce(sum(amount_paise), 0)::int8 from ledger_entries
  where owner_id = memberships.id and type = 'Dividend'
)`;

const REFUNDED_PAISE = sql<number>`(
  select coalesce(sum(amount_paise), 0)::int8 from refunds where source_id = memberships.id
)`;

const UNPAID_PRIZE_PAISE = sql<number>`coalesce((
  select prize_paise from settlements
  where winner_membership_id = memberships.id and not is_paid_out
), 0)`;

/** An Agreement certificate that an operator uploaded is one that she signed on paper. */
const IS_AGREEMENT_DUE = sql<boolean>`
  memberships.removed_at is null and groups.ended_at is null
  and not exists (
    select from agreements
    where membership_id = memberships.id and user_id = memberships.user_id
  )
  and not exists (
    select from certificates
    where group_id = groups.id and membership_id = memberships.id
      and user_id = memberships.user_id and type = 'Agreement'
  )`;

/** Selects the user's memberships, past ones too, each with its group's terms. */
export function selectChits(context: Context, userId: string) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .leftJoin('ledgerAccounts', 'ledgerAccounts.ownerId', 'memberships.id')
    .select(({ fn, lit }) => [
      'memberships.id as membershipId',
      'memberships.groupId',
      'memberships.ticketNumber',
      'memberships.status',
      'memberships.isPledged',
      'memberships.excessPaise',
      'memberships.removalNoticeAt',
      'memberships.removedAt',
      'groups.code as groupCode',
      'groups.status as groupStatus',
      'groups.registrationNumber',
      'groups.startDate',
      'groups.chitValuePaise',
      'groups.memberCount',
      'groups.commissionBasisPoints',
      'groups.capBasisPoints',
      'groups.foremanMonthNumber',
      'groups.settledMonthCount',
      'plans.name as planName',
      'plans.byeLawsFileId',
      'plans.draftAgreementFileId',
      'branches.name as branchName',
      fn.coalesce('memberships.removedAt', 'groups.endedAt').as('endedAt'),
      fn.coalesce('ledgerAccounts.balancePaise', lit(0)).as('balancePaise'),
      DIVIDEND_EARNED_PAISE.as('dividendEarnedPaise'),
      REFUNDED_PAISE.as('refundedPaise'),
      UNPAID_PRIZE_PAISE.as('unpaidPrizePaise'),
      IS_AGREEMENT_DUE.as('isAgreementDue'),
    ])
    .where('memberships.userId', '=', userId);
}

/** Throws NOT_FOUND for everyone but the holder, operators included. */
export function getOwnChit(context: Context, userId: string, membershipId: string) {
  return selectChits(context, userId)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(() => createNotFoundError('membership', membershipId));
}
