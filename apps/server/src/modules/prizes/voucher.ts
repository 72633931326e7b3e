import { listPayoutLines } from '@chit/locales';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { renderVoucher } from '../payees/render-voucher.ts';
import { getPrize } from './get-prize.ts';

export async function renderPrizeVoucher(context: Context, caller: Caller, membershipId: string) {
  const prize = await getPrize(context, caller, membershipId);
  const { payout, transferPaise, monthNumber } = prize;
  if (payout === null) throw createNotFoundError('payout of membership', membershipId);

  return renderVoucher(context, prize, (t) => ({
    title: t('prizes.voucher.title'),
    numberPrefix: 'PV',
    transfer: payout,
    transferPaise,
    note: t('prizes.monthPrize', { monthNumber }),
    lines: listPayoutLines(t, prize),
  }));
}
