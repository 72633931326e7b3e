import type { Context } from '../../context.ts';
import { TICKET_IDENTITY_COLUMNS } from '../memberships/ticket-identity.ts';

/** The stage is not selected: it comes from `unpaid_prizes`, or is Paid. */
export function selectPrizes(context: Context) {
  return context.database
    .selectFrom('settlements')
    .innerJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
    .innerJoin('groups', 'groups.id', 'settlements.groupId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select([
      ...TICKET_IDENTITY_COLUMNS,
      'settlements.monthNumber',
      'settlements.prizePaise',
      'settlements.settledAt as wonAt',
    ]);
}
