import {
  calculateLatePrizeCutoff,
  isPrizeLate,
  toBusinessDate,
  type PrizeStage,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { findCompanySettings } from '../company/get-company-settings.ts';
import { buildTicketFilterCondition } from '../memberships/ticket-identity.ts';
import type { QueueFilter } from '../search/schemas.ts';
import { buildQueueBranchCondition } from '../summaries/queue-filter.ts';
import type { PrizeQueueQuery } from './schemas.ts';
import { selectPrizes } from './select-prizes.ts';

/** A condition on `stored_unpaid_prizes as queue`. */
function buildFilterCondition({ search, branchId }: QueueFilter) {
  if (search === undefined) return buildQueueBranchCondition(branchId);
  return sql<boolean>`${buildQueueBranchCondition(branchId)} and queue.membership_id in (
    select id from memberships where ${buildTicketFilterCondition({ search })}
  )`;
}

/** Prizes that wait for the company come first, the longest wait first. */
function selectUnpaidPrizes(context: Context, { stage, ...filter }: PrizeQueueQuery) {
  const prizes = selectPrizes(context)
    .innerJoin('storedUnpaidPrizes as queue', 'queue.membershipId', 'memberships.id')
    .select(['stage', 'stageStartedAt'])
    .where(buildFilterCondition(filter))
    .orderBy(sql`stage = 'SuretyNeeded'`)
    .orderBy('stageStartedAt')
    .orderBy('queue.membershipId');
  return stage === undefined ? prizes : prizes.where('stage', '=', stage);
}

function selectPaidPrizes(context: Context, filter: QueueFilter) {
  return selectPrizes(context)
    .innerJoin('payouts', 'payouts.membershipId', 'memberships.id')
    .select([sql.lit<PrizeStage>('Paid').as('stage'), 'paidAt as stageStartedAt'])
    .where(buildTicketFilterCondition(filter))
    .orderBy('voucherNumber', 'desc');
}

async function getPayoutPeriodDays(context: Context): Promise<number> {
  const settings = await findCompanySettings(context);
  // A new installation has no settings yet, and no prize to which the period could apply.
  return settings?.payoutPeriodDays ?? 0;
}

export async function listPrizeQueue(context: Context, query: PrizeQueueQuery) {
  const page =
    query.stage === 'Paid'
      ? await readPage(selectPaidPrizes(context, query), query)
      : await readPage(selectUnpaidPrizes(context, query), query);
  const payoutPeriodDays = await getPayoutPeriodDays(context);
  const today = toBusinessDate(context.clock.getTime());
  const items = page.items.map((prize) => ({
    ...prize,
    isLate: isPrizeLate(prize, payoutPeriodDays, today),
  }));
  return { ...page, items };
}

/** A prize without a surety waits for its winner, not for an operator, so it is not counted. */
export async function getPrizeQueueSummary(context: Context, filter: QueueFilter = {}) {
  const today = toBusinessDate(context.clock.getTime());
  const lateCutoff = calculateLatePrizeCutoff(await getPayoutPeriodDays(context), today);
  return context.database
    .selectFrom('storedUnpaidPrizes as queue')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('stageStartedAt').as('oldestAt'),
      fn.countAll<number>().filterWhere('stageStartedAt', '<', lateCutoff).as('lateCount'),
    ])
    .where('stage', '<>', 'SuretyNeeded')
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow();
}
