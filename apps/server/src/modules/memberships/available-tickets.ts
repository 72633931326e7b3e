import { UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../context.ts';

/** The tickets that can be joined now: vacant, without a hold, and in an Open or Running group. */
export function selectAvailableTickets(context: Context) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups as ticketGroups', 'ticketGroups.id', 'memberships.groupId')
    .leftJoin('payments as holds', (join) =>
      join
        .onRef('holds.membershipId', '=', 'memberships.id')
        .on('holds.isJoining', '=', true)
        .on('holds.state', 'in', UNCONFIRMED_PAYMENT_STATES),
    )
    .where('memberships.isVacant', '=', true)
    .where('ticketGroups.status', 'in', ['Open', 'Running'])
    .where('holds.membershipId', 'is', null);
}
