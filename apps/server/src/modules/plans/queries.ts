import type { GroupStatus } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildContainsPattern } from '../../database/search-pattern.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage } from '../../http/pagination.ts';
import type { PlanListQuery } from './schemas.ts';

/** The earliest stage among the plan's opened groups; `group_status` is in lifecycle order. */
const PLAN_STATUS = sql<GroupStatus>`(
  select coalesce(min(status), 'Draft') from groups
  where plan_id = plans.id and status not in ('Draft', 'Cancelled')
)`;
const GROUP_COUNT = sql<number>`(select count(*) from groups where plan_id = plans.id)`;

function selectPlans(context: Context) {
  return context.database
    .selectFrom('plans')
    .selectAll()
    .select([PLAN_STATUS.as('status'), GROUP_COUNT.as('groupCount')]);
}

export function listPlans(context: Context, { search, ...page }: PlanListQuery) {
  let query = selectPlans(context).orderBy('chitValuePaise').orderBy('name').orderBy('id');
  if (search !== undefined) query = query.where('name', 'ilike', buildContainsPattern(search));
  return readPage(query, page);
}

export function getPlan(context: Context, planId: string) {
  return selectPlans(context)
    .where('id', '=', planId)
    .executeTakeFirstOrThrow(() => createNotFoundError('plan', planId));
}

/** Serializes a change of the plan's terms with the creation of a group that copies them. */
export function lockPlan(transaction: Transaction, planId: string) {
  return transaction.database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('plan', planId));
}
