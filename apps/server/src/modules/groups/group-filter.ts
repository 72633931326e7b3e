import { sql } from 'kysely';

import { buildPatternSubquery } from '../search/pattern-subquery.ts';
import type { QueueFilter } from '../search/schemas.ts';

/** A union, because no index can serve an `or` across two tables. */
function buildSearchCondition(search: string) {
  const pattern = buildPatternSubquery(search);
  return sql`groups.id = any(array(
    select id from groups where code ilike ${pattern} or registration_number ilike ${pattern}
    union all
    select groups.id from plans join groups on plan_id = plans.id where name ilike ${pattern}
  ))`;
}

/** A condition on `groups`. */
export function buildGroupFilterCondition({ search, branchId }: QueueFilter) {
  const branchCondition = branchId === undefined ? sql`true` : sql`groups.branch_id = ${branchId}`;
  const searchCondition = search === undefined ? sql`true` : buildSearchCondition(search);
  return sql<boolean>`${branchCondition} and (${searchCondition})`;
}
