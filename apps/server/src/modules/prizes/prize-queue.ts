import { isPrizeLate, toBusinessDate, type PrizeStage } from '@chit/domain';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { buildTicketFilterCondition, type TicketFilter } from '../memberships/ticket-identity.ts';
import type { PrizeQueueQuery } from './schemas.ts';
import { PRIZE_STAGE, selectPrizes } from './select-prizes.ts';

/** Prizes that wait for the company come first, the longest wait first. Paid ones come newest first. */
function selectPrizeQueue(context: Context, { stage, ...filter }: PrizeQueueQuery) {
  const prizes = selectPrizes(context).where(buildTicketFilterCondition(filter));
  if (stage === 'Paid') {
    return prizes.where('payouts.id', 'is not', null).orderBy('payouts.voucherNumber', 'desc');
  }
  const unpaidPrizes = prizes
    .where('settlements.isPaidOut', '=', false)
    .orderBy((builder) => builder(PRIZE_STAGE, '=', 'SuretyNeeded'))
    .orderBy('stageStartedAt')
    .orderBy('memberships.id');
  return stage === undefined ? unpaidPrizes : unpaidPrizes.where(PRIZE_STAGE, '=', stage);
}

async function flagLatePrizes<Prize extends { stage: PrizeStage; stageStartedAt: Date }>(
  context: Context,
  prizes: Prize[],
) {
  // A new installation has no company settings yet.
  if (prizes.length === 0) return [];
  const { payoutPeriodDays } = await getCompanySettings(context);
  const today = toBusinessDate(context.clock.getTime());
  return prizes.map((prize) => ({ ...prize, isLate: isPrizeLate(prize, payoutPeriodDays, today) }));
}

export async function listPrizeQueue(context: Context, query: PrizeQueueQuery) {
  const { items, nextCursor } = await readPage(selectPrizeQueue(context, query), query);
  return { items: await flagLatePrizes(context, items), nextCursor };
}

export async function getPrizeQueueSummary(
  context: Context,
  stage: 'SuretyReview' | 'Payable',
  filter: TicketFilter = {},
) {
  const rows = await selectPrizeQueue(context, { ...filter, stage }).execute();
  const prizes = await flagLatePrizes(context, rows);
  return {
    count: prizes.length,
    oldestAt: prizes[0]?.stageStartedAt ?? null,
    lateCount: prizes.filter(({ isLate }) => isLate).length,
  };
}
