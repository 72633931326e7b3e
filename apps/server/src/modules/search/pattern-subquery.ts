import { sql } from 'kysely';

import { buildContainsPattern } from '../../database/search-pattern.ts';

/**
 * A subquery, so that the planner cannot see the text. It then reuses one plan; otherwise it plans
 * each search of a large table again, which takes several times longer than running it.
 */
export function buildPatternSubquery(text: string) {
  return sql<string>`(select ${buildContainsPattern(text)}::text)`;
}
