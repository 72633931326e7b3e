import { listRefundLines } from '@chit/locales';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { isOwnerOrOperator, type Caller } from '../../security/caller.ts';
import { renderVoucher } from '../payees/render-voucher.ts';
import { getSourceTicket } from './get-refund-source.ts';

export async function renderRefundVoucher(context: Context, caller: Caller, refundId: string) {
  const refund = await context.database
    .selectFrom('refunds')
    .leftJoin('users', 'users.id', 'refunds.userId')
    .selectAll('refunds')
    .select(['users.name as userName', 'users.language'])
    .where('refunds.id', '=', refundId)
    .executeTakeFirstOrThrow(() => createNotFoundError('refund', refundId));
  if (!isOwnerOrOperator(caller, refund.userId)) throw createNotFoundError('refund', refundId);

  const source = await getSourceTicket(context, refund.sourceId);
  const { amountPaise, cause, userId, userName, language } = refund;
  const feePaise = cause === 'Removal' ? source.feePaise : 0;

  return renderVoucher(context, { ...source, userId, userName, language }, (t) => ({
    title: t('refunds.voucher'),
    numberPrefix: 'RV',
    transfer: refund,
    transferPaise: amountPaise,
    note: t(`refunds.cause.${cause}`),
    lines: listRefundLines(t, { amountPaise, feePaise }),
  }));
}
