import { parsePhoneNumber } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { compactIdentifier } from './compact-identifier.ts';
import { buildPatternSubquery } from './pattern-subquery.ts';

/** An array of the ids of users whose name or phone matches. Unlike a join, it can drive an index. */
export function buildMatchingUserIds(search: string) {
  const phone = parsePhoneNumber(search);
  const phoneCondition =
    phone === null
      ? sql`phone like ${buildPatternSubquery(compactIdentifier(search))}`
      : sql`phone = ${phone}`;
  return sql<string[]>`array(
    select id from users where name ilike ${buildPatternSubquery(search)} or ${phoneCondition}
  )`;
}

/** With the ids as a parameter, the planner sees how many there are: a short text matches thousands. */
export async function listMatchingUserIds(context: Context, search: string): Promise<string[]> {
  const { userIds } = await context.database
    .selectNoFrom(buildMatchingUserIds(search).as('userIds'))
    .executeTakeFirstOrThrow();
  return userIds;
}
