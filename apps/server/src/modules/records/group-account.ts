import { sumPaise } from '@chit/domain';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { readSnapshot } from '../../database/transaction.ts';
import { getGroup } from '../groups/get-group.ts';
import { getBalance } from '../ledger/balances.ts';

function sumAmounts(rows: { amountPaise: number }[]): number {
  return sumPaise(rows.map(({ amountPaise }) => amountPaise));
}

/** A set-off moves no money, so it counts neither as a collection nor as a prize paid. */
async function getCashMovements({ database }: Context, groupId: string) {
  const payments = await database
    .selectFrom('memberships')
    .innerJoin('payments', 'payments.membershipId', 'memberships.id')
    .select(['method', 'isRefundable', buildPaiseSum('amountPaise').as('amountPaise')])
    .where('memberships.groupId', '=', groupId)
    .where('payments.state', '=', 'Confirmed')
    .groupBy(['method', 'isRefundable'])
    .execute();
  const refunds = await database
    .selectFrom('refunds')
    .select(['cause', 'amountPaise'])
    .where('groupId', '=', groupId)
    .execute();
  const { payoutPaise, setOffPaise } = await database
    .selectFrom('settlements')
    .innerJoin('payouts', 'payouts.membershipId', 'settlements.winnerMembershipId')
    .select([
      buildPaiseSum('payoutPaise').as('payoutPaise'),
      buildPaiseSum('setOffPaise').as('setOffPaise'),
    ])
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();

  return {
    collectedPaise: sumAmounts(payments.filter(({ method }) => method !== 'SetOff')),
    prizesPaidPaise: payoutPaise - setOffPaise,
    refundsPaidPaise: sumAmounts(refunds),
    setOffPaise,
    // A user's account spans groups, so this group's share of it is not a ledger balance.
    unappliedPaise:
      sumAmounts(payments.filter(({ isRefundable }) => isRefundable)) -
      sumAmounts(refunds.filter(({ cause }) => cause === 'UnappliedPayment')),
  };
}

async function getLedgerClaims(context: Context, groupId: string) {
  const { membershipBalancePaise } = await context.database
    .selectFrom('memberships')
    .innerJoin('ledgerAccounts', 'ledgerAccounts.ownerId', 'memberships.id')
    .select(buildPaiseSum('balancePaise').as('membershipBalancePaise'))
    .where('memberships.groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  return {
    membershipBalancePaise,
    commissionPaise: await getBalance(context, { accountType: 'Commission', ownerId: groupId }),
    gstPaise: await getBalance(context, { accountType: 'Tax', ownerId: groupId }),
    roundingPaise: await getBalance(context, { accountType: 'Rounding', ownerId: groupId }),
  };
}

function sumUnpaidPrizes(context: Context, groupId: string) {
  return context.database
    .selectFrom('settlements')
    .select(buildPaiseSum('prizePaise').as('unpaidPrizesPaise'))
    .where('groupId', '=', groupId)
    .where('isPaidOut', '=', false)
    .executeTakeFirstOrThrow();
}

/**
 * The cash comes from the payments, payouts and refunds, and the claims on it from the ledger's
 * balances. The two totals are independent, so their equality checks one against the other.
 */
export function getGroupAccount(context: Context, groupId: string) {
  return readSnapshot(context, async (snapshot) => {
    const { code: groupCode } = await getGroup(snapshot, groupId);
    const cash = await getCashMovements(snapshot, groupId);
    const claims = await getLedgerClaims(snapshot, groupId);
    return {
      ...cash,
      ...claims,
      ...(await sumUnpaidPrizes(snapshot, groupId)),
      groupCode,
      cashHeldPaise: cash.collectedPaise - cash.prizesPaidPaise - cash.refundsPaidPaise,
      totalClaimsPaise: sumPaise(Object.values(claims)) + cash.unappliedPaise,
    };
  });
}
