import { sql } from 'kysely';

import { buildTicketNumberCondition } from '../search/ticket-search.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';

/** A condition on the `user_id` and `membership_id` of `table`, which needs no join. */
export function buildQueueSearchCondition(table: string, search: string | undefined) {
  if (search === undefined) return sql<boolean>`true`;
  return sql<boolean>`(
    ${sql.table(table)}.user_id = any(${buildMatchingUserIds(search)})
    or ${sql.table(table)}.membership_id = any(
      array(select id from memberships where ${buildTicketNumberCondition(search)})
    )
  )`;
}

/** A condition on a summary with the alias `queue`. It filters rows before any join reads them. */
export function buildQueueBranchCondition(branchId: string | undefined) {
  return branchId === undefined ? sql<boolean>`true` : sql<boolean>`queue.branch_id = ${branchId}`;
}
