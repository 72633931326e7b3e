import { listRefundLines } from '@chit/locales';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { renderVoucher } from '../payees/render-voucher.ts';
import { getRefundSource } from './get-refund-source.ts';

export async function renderRefundVoucher(context: Context, caller: Caller, refundId: string) {
  const refund = await context.database
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow(() => createNotFoundError('refund', refundId));
  const source = await getRefundSource(context, caller, refund.sourceId);
  const { amountPaise, cause } = refund;
  const feePaise = cause === 'Removal' ? source.feePaise : 0;

  return renderVoucher(context, source, (t) => ({
    title: t('refunds.voucher'),
    numberPrefix: 'RV',
    transfer: refund,
    transferPaise: amountPaise,
    note: t(`refunds.cause.${cause}`),
    lines: listRefundLines(t, { amountPaise, feePaise }),
  }));
}
