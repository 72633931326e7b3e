import { getFinancialYear, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import type { Payment } from './get-payment.ts';

/**
 * Returns the next number of the financial year, such as `2026-27/000042`. Imported money already
 * has receipts in the branch's earlier books, so it neither advances nor locks the counter.
 */
export async function allocateReceiptNumber(
  transaction: Transaction,
  payment: Payment,
): Promise<string> {
  if (payment.method === 'Imported') return `IMPORT/${payment.reference}`;
  const financialYear = getFinancialYear(toBusinessDate(transaction.clock.getTime()));
  const { receiptCount } = await transaction.database
    .insertInto('receiptCounters')
    .values({ financialYear, receiptCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('financialYear')
        .doUpdateSet({ receiptCount: sql`receipt_counters.receipt_count + 1` }),
    )
    .returning('receiptCount')
    .executeTakeFirstOrThrow();
  return `${financialYear}/${String(receiptCount).padStart(6, '0')}`;
}
