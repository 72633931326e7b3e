import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';

export type ServiceRequest = Awaited<ReturnType<typeof getRequest>>;

export function selectRequests(context: Context) {
  return context.database
    .selectFrom('serviceRequests as requests')
    .innerJoin('users', 'users.id', 'requests.userId')
    .leftJoin('users as recipients', (join) =>
      join
        .onRef('recipients.id', '=', 'requests.recipientId')
        .on('requests.acceptedAt', 'is not', null),
    )
    .leftJoin('memberships', 'memberships.id', 'requests.membershipId')
    .leftJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('plans', 'plans.id', 'groups.planId')
    .selectAll('requests')
    .select([
      'users.name as userName',
      'users.phone as userPhone',
      'users.language as userLanguage',
      'recipients.name as recipientName',
      'memberships.ticketNumber',
      'groups.code as groupCode',
      'plans.name as planName',
      sql<boolean>`requests.started_by is not null`.as('isStartedByOperator'),
    ]);
}

/** A condition on `requests`: a transfer offered to the user, or to her number before she registered. */
export function buildRecipientCondition(userId: string) {
  return sql<boolean>`(
    requests.recipient_id = ${userId}
    or (
      requests.type = 'Transfer'
      and requests.recipient_id is null
      and requests.closed_at is null
      and requests.user_id <> ${userId}
      and requests.target_phone = (select phone from users where id = ${userId})
    )
  )`;
}

export function buildOwnerCondition(userId: string) {
  return sql<boolean>`requests.user_id = ${userId}`;
}

/** Throws NOT_FOUND unless the request meets `accessCondition`. The default admits any request. */
export function getRequest(
  context: Context,
  requestId: string,
  accessCondition = sql<boolean>`true`,
) {
  return selectRequests(context)
    .where('requests.id', '=', requestId)
    .where(accessCondition)
    .executeTakeFirstOrThrow(() => createNotFoundError('service request', requestId));
}

/** Whether the operator made the request, receives its ticket, or started it for a lost SIM. */
export function isOwnRequest(operator: Caller, request: ServiceRequest): boolean {
  return [request.userId, request.recipientId, request.startedBy].includes(operator.userId);
}
