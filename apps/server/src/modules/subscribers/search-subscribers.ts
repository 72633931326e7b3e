import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { buildTicketNumberCondition } from '../search/ticket-search.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';
import type { UserSearchQuery } from '../users/schemas.ts';

function buildSearchCondition(search: string) {
  return sql<boolean>`users.id = any(
    ${buildMatchingUserIds(search)}
    || array(select user_id from memberships where ${buildTicketNumberCondition(search)})
  )`;
}

/** Users who have a profile, by name, each with her open tickets. */
export function searchSubscribers(context: Context, { search, ...page }: UserSearchQuery) {
  let query = context.database
    .selectFrom('users')
    .select(['users.id', 'name', 'phone', 'kycState', 'isImported', 'deletedAt'])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('memberships')
          .innerJoin('groups', 'groups.id', 'memberships.groupId')
          .select(['groups.code as groupCode', 'memberships.ticketNumber'])
          .whereRef('memberships.userId', '=', 'users.id')
          .where('memberships.removedAt', 'is', null)
          .where('groups.endedAt', 'is', null)
          .orderBy('groups.code')
          .orderBy('memberships.ticketNumber'),
      ).as('tickets'),
    )
    .where('name', 'is not', null)
    .where('matchedUserId', 'is', null)
    .$narrowType<{ name: NotNull }>();
  if (search !== undefined) query = query.where(buildSearchCondition(search));
  return readPage(query.orderBy('name').orderBy('users.id'), page);
}
