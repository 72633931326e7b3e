import { sql } from 'kysely';

import { buildContainsPattern } from '../../database/search-pattern.ts';

export interface GroupFilter {
  search?: string;
  branchId?: string;
}

function buildSearchCondition(search: string) {
  const pattern = buildContainsPattern(search);
  return sql`groups.code ilike ${pattern}
    or groups.registration_number ilike ${pattern}
    or plans.name ilike ${pattern}`;
}

/** A condition on `groups`. With `search`, the query must also join `plans`. */
export function buildGroupFilterCondition({ search, branchId }: GroupFilter) {
  const branchCondition = branchId === undefined ? sql`true` : sql`groups.branch_id = ${branchId}`;
  const searchCondition = search === undefined ? sql`true` : buildSearchCondition(search);
  return sql<boolean>`${branchCondition} and (${searchCondition})`;
}
