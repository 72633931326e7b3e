import { sumPaise, type StatementRowOutcome } from '@chit/domain';

import type { Transaction } from '../../../database/transaction.ts';

/** Bounds the duration of each query, lock and job of an import. */
export const BATCH_ROW_COUNT = 200;

export const ZERO_TOTALS = { matchedCount: 0, matchedPaise: 0, reviewCount: 0, knownCount: 0 };

export async function addToImportTotals(
  transaction: Transaction,
  importId: string,
  rows: { outcome: StatementRowOutcome; amountPaise: number }[],
): Promise<void> {
  const rowsByOutcome = Object.groupBy(rows, ({ outcome }) => outcome);
  const matchedRows = rowsByOutcome.Matched ?? [];
  const matchedPaise = sumPaise(matchedRows.map(({ amountPaise }) => amountPaise));
  await transaction.database
    .updateTable('statementImports')
    .set((builder) => ({
      matchedCount: builder('matchedCount', '+', matchedRows.length),
      matchedPaise: builder('matchedPaise', '+', matchedPaise),
      reviewCount: builder('reviewCount', '+', rowsByOutcome.Review?.length ?? 0),
      knownCount: builder('knownCount', '+', rowsByOutcome.Known?.length ?? 0),
    }))
    .where('id', '=', importId)
    .execute();
}
