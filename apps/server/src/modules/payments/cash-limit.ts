import { CASH_LIMIT_PAISE, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import { buildDateRangeCondition } from '../../database/date-range.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Payment } from './get-payment.ts';

/** A guarantor has no account, so her name identifies her. */
function buildSamePayerCondition({ payerType, userId, guarantorName }: Payment) {
  if (payerType === 'Subscriber') return sql<boolean>`user_id = ${userId}`;
  if (payerType === 'Guarantor') {
    return sql<boolean>`lower(guarantor_name) = lower(${guarantorName})`;
  }
  return sql<boolean>`true`;
}

/**
 * Refuses a cash payment that takes its payer's total for the day to the limit. Call it after
 * posting: the lock on the receipt counter then excludes concurrent payments in every group.
 */
export async function enforceCashLimit(transaction: Transaction, payment: Payment): Promise<void> {
  const today = toBusinessDate(transaction.clock.getTime());
  const { totalPaise } = await transaction.database
    .selectFrom('payments')
    .select(buildPaiseSum('amountPaise').as('totalPaise'))
    .where('method', '=', 'Cash')
    .where('state', '=', 'Confirmed')
    .where(buildDateRangeCondition('confirmedAt', { fromDate: today, toDate: today }))
    .where('payerType', '=', payment.payerType)
    .where(buildSamePayerCondition(payment))
    .executeTakeFirstOrThrow();
  if (totalPaise >= CASH_LIMIT_PAISE) {
    throw new ApiError(
      'CASH_LIMIT_REACHED',
      `the payer's cash on ${today} (${totalPaise} paise) must be below ${CASH_LIMIT_PAISE} paise`,
      { limitPaise: CASH_LIMIT_PAISE, totalPaise },
    );
  }
}
