import { UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { readPage } from '../../http/pagination.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { buildTicketNumberCondition } from '../search/ticket-search.ts';
import { listMatchingUserIds } from '../search/user-search.ts';
import type { TicketSearchQuery } from './input-schemas.ts';

/** A condition on `memberships`: one of `userIds` owns the ticket, or has it on hold. */
export function buildTicketHolderCondition(userIds: string[]) {
  return sql<boolean>`(
    memberships.user_id = any(${userIds})
    or memberships.id = any(array(
      select membership_id from payments
      where is_joining and state in ('Initiated', 'Pending') and user_id = any(${userIds})
    ))
  )`;
}

/** Selects the tickets that the branch can take money for: those with a holder, and those on hold. */
export function selectPayableTickets(context: Context) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .leftJoin('payments as holds', (join) =>
      join
        .onRef('holds.membershipId', '=', 'memberships.id')
        .on('holds.isJoining', '=', true)
        .on('holds.state', 'in', UNCONFIRMED_PAYMENT_STATES)
        .on('memberships.isVacant', '=', true),
    )
    .leftJoin('users', (join) =>
      join.on('users.id', '=', sql`coalesce(memberships.user_id, holds.user_id)`),
    )
    .select((builder) => [
      'memberships.id as membershipId',
      'memberships.ticketNumber',
      'groups.code as groupCode',
      'plans.name as planName',
      'users.id as userId',
      'users.name as userName',
      'users.phone',
      'holds.id as holdPaymentId',
      buildOverdueCondition(context.clock.getTime()).as('isOverdue'),
      builder
        .selectFrom('instalments')
        .select(buildPaiseSum('outstandingPaise').as('totalPaise'))
        .whereRef('instalments.membershipId', '=', 'memberships.id')
        .where('outstandingPaise', '>', 0)
        .$asScalar()
        .$notNull()
        .as('outstandingPaise'),
    ])
    .where('groups.endedAt', 'is', null)
    .where('memberships.removedAt', 'is', null)
    .where((builder) => builder('memberships.isVacant', '=', false).or('holds.id', 'is not', null))
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber');
}

export async function searchPayableTickets(context: Context, request: TicketSearchQuery) {
  const userIds = await listMatchingUserIds(context, request.search);
  const query = selectPayableTickets(context).where((builder) =>
    builder.or([buildTicketHolderCondition(userIds), buildTicketNumberCondition(request.search)]),
  );
  return readPage(query, request);
}
