import { getFinancialYear, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';

/** Returns the next number of the financial year, such as `2026-27/000042`. */
export async function allocateReceiptNumber(transaction: Transaction): Promise<string> {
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
