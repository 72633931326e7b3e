import {
  calculatePayout,
  calculateRemainingLiability,
  isPrizeLate,
  toBusinessDate,
  type PrizeStage,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { isOwnerOrOperator, type Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getDues } from '../instalments/queries.ts';
import { getPayee } from '../payees/get-payee.ts';
import { listPledgeableTickets } from './pledges.ts';
import { selectPrizes } from './select-prizes.ts';
import { findLatestSurety } from './sureties.ts';

export type Prize = Awaited<ReturnType<typeof getPrize>>;

async function findPayout(context: Context, membershipId: string) {
  const payout = await context.database
    .selectFrom('payouts')
    .selectAll()
    .where('membershipId', '=', membershipId)
    .executeTakeFirst();
  if (payout === undefined) return null;
  return { ...payout, transferPaise: payout.payoutPaise - payout.setOffPaise };
}

/** The prize of a ticket that the caller holds, or of any ticket for an operator. */
export async function getPrize(context: Context, caller: Caller, membershipId: string) {
  const prize = await selectPrizes(context)
    .leftJoin('unpaidPrizes', 'unpaidPrizes.membershipId', 'memberships.id')
    .leftJoin('payouts', 'payouts.membershipId', 'memberships.id')
    .select([
      sql<PrizeStage>`coalesce(stage, 'Paid')`.as('stage'),
      sql<Date>`coalesce(stage_started_at, paid_at)`.as('stageStartedAt'),
    ])
    .select(['groups.chitValuePaise', 'groups.memberCount', 'groups.settledMonthCount'])
    .select(['settlements.discountPaise', 'settlements.commissionPaise'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirst();
  if (prize === undefined || !isOwnerOrOperator(caller, prize.userId)) {
    throw createNotFoundError('prize of membership', membershipId);
  }

  const { gstBasisPoints, payoutPeriodDays } = await getCompanySettings(context);
  const { overduePaise, outstandingPaise } = await getDues(context, membershipId);
  const payout = await findPayout(context, membershipId);
  const { gstPaise, payoutPaise, setOffPaise, transferPaise } =
    payout ?? calculatePayout({ ...prize, gstBasisPoints, overduePaise });
  const { userId, stage } = prize;
  const canPledge = stage === 'SuretyNeeded' && userId !== null;
  return {
    ...prize,
    gstPaise,
    payoutPaise,
    setOffPaise,
    transferPaise,
    payout,
    payoutPeriodDays,
    remainingLiabilityPaise: calculateRemainingLiability(prize, outstandingPaise),
    isLate: isPrizeLate(prize, payoutPeriodDays, toBusinessDate(context.clock.getTime())),
    payee: await getPayee(context, userId),
    surety: await findLatestSurety(context, membershipId),
    pledgeableTickets: canPledge ? await listPledgeableTickets(context, userId) : [],
  };
}
