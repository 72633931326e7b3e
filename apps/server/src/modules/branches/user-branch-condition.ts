import { sql } from 'kysely';

/** A user without a ticket belongs to no branch yet, so she matches every branch. */
export function buildUserBranchCondition(userIdColumn: string, branchId: string) {
  return sql<boolean>`(
    select coalesce(bool_or(groups.branch_id = ${branchId}), true)
    from memberships join groups on groups.id = memberships.group_id
    where memberships.user_id = ${sql.ref(userIdColumn)}
  )`;
}
