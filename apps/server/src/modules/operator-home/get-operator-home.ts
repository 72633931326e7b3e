import { toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { listTodaysAuctions } from '../auctions/operator-queries.ts';
import { getMonthCollection } from './collection.ts';
import type { OperatorHomeQuery } from './schemas.ts';
import { listWorkQueues } from './work-queues.ts';

function getSetupProgress(context: Context) {
  return context.database
    .selectNoFrom([
      sql<boolean>`exists (select from company_settings)`.as('hasCompany'),
      sql<boolean>`exists (select from branches)`.as('hasBranch'),
      sql<boolean>`(select count(*) > 1 from users where role = 'operator')`.as(
        'hasSecondOperator',
      ),
      sql<boolean>`exists (select from plans)`.as('hasPlan'),
      sql<boolean>`exists (select from groups)`.as('hasGroup'),
    ])
    .executeTakeFirstOrThrow();
}

/** Undefined, which selects every branch, for a company without a Running group. */
async function findDefaultBranchId(context: Context): Promise<string | undefined> {
  const oldestGroup = await context.database
    .selectFrom('groups')
    .select('branchId')
    .where('status', '=', 'Running')
    .orderBy('startDate')
    .orderBy('code')
    .limit(1)
    .executeTakeFirst();
  return oldestGroup?.branchId;
}

export async function getOperatorHome(context: Context, { branch }: OperatorHomeQuery) {
  const today = toBusinessDate(context.clock.getTime());
  const branchId = branch === 'all' ? undefined : (branch ?? (await findDefaultBranchId(context)));
  return {
    today,
    branchId: branchId ?? null,
    setup: await getSetupProgress(context),
    collection: await getMonthCollection(context, today, { branchId }),
    queues: await listWorkQueues(context, { branchId }),
    auctions: await listTodaysAuctions(context, { branchId }),
  };
}
