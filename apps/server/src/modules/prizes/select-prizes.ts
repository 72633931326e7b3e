import type { PrizeStage } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { TICKET_IDENTITY_COLUMNS } from '../memberships/ticket-identity.ts';

export const PRIZE_STAGE = sql<PrizeStage>`case
  when settlements.is_paid_out then 'Paid'
  when memberships.status = 'PS' then 'Payable'
  when sureties.id is not null then 'SuretyReview'
  else 'SuretyNeeded'
end`;

/** A subscriber's prize is Payable once her surety is accepted, or else the last month is settled. */
const STAGE_STARTED_AT = sql<Date>`coalesce(
  payouts.paid_at,
  sureties.reviewed_at,
  (
    select last_month.settled_at from settlements as last_month
    where last_month.group_id = groups.id and last_month.month_number = groups.member_count
      and not memberships.is_foreman
  ),
  sureties.submitted_at,
  settlements.settled_at
)`;

export function selectPrizes(context: Context) {
  return context.database
    .selectFrom('settlements')
    .innerJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
    .innerJoin('groups', 'groups.id', 'settlements.groupId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('payouts', 'payouts.membershipId', 'memberships.id')
    .leftJoin('sureties', (join) =>
      join
        .onRef('sureties.membershipId', '=', 'memberships.id')
        .on('sureties.state', '<>', 'Rejected'),
    )
    .select([
      ...TICKET_IDENTITY_COLUMNS,
      'settlements.monthNumber',
      'settlements.prizePaise',
      'settlements.settledAt as wonAt',
      PRIZE_STAGE.as('stage'),
      STAGE_STARTED_AT.as('stageStartedAt'),
    ]);
}
