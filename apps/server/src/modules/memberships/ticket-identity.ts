import { sql } from 'kysely';
import { Type } from 'typebox';

import { createNullableSchema, Id } from '../../http/schemas.ts';
import type { QueueFilter } from '../search/schemas.ts';
import { buildTicketNumberCondition } from '../search/ticket-search.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';

/** Names a ticket and its holder in a response. The holder's fields are null for the foreman. */
export const TICKET_IDENTITY_PROPERTIES = {
  membershipId: Id,
  ticketNumber: Type.Integer(),
  groupId: Id,
  groupCode: Type.String(),
  userId: createNullableSchema(Id),
  userName: createNullableSchema(Type.String()),
  phone: createNullableSchema(Type.String()),
};

/** For a query that joins `memberships`, `groups` and `users`. */
export const TICKET_IDENTITY_COLUMNS = [
  'memberships.id as membershipId',
  'memberships.ticketNumber',
  'memberships.groupId',
  'groups.code as groupCode',
  'users.id as userId',
  'users.name as userName',
  'users.phone',
  'users.language',
] as const;

/** `branchId` is a condition on `groups`, and `search` one on `memberships`. */
export function buildTicketFilterCondition({ search, branchId }: QueueFilter) {
  const branchCondition = branchId === undefined ? sql`true` : sql`groups.branch_id = ${branchId}`;
  const searchCondition =
    search === undefined
      ? sql`true`
      : sql`memberships.user_id = any(${buildMatchingUserIds(search)})
          or ${buildTicketNumberCondition(search)}`;
  return sql<boolean>`${branchCondition} and (${searchCondition})`;
}
