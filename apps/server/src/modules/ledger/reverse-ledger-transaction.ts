import type { Transaction } from '../../database/transaction.ts';
import { postLedgerTransaction, type LedgerSource } from './post-ledger-transaction.ts';

/** Posts the entries of `source` again with the opposite sign, referring to the original. */
export async function reverseLedgerTransaction(
  transaction: Transaction,
  source: LedgerSource,
): Promise<void> {
  const original = await transaction.database
    .selectFrom('ledgerTransactions')
    .select(['id', 'groupId'])
    .where('sourceType', '=', source.sourceType)
    .where('sourceId', '=', source.sourceId)
    .where('correctedTransactionId', 'is', null)
    .executeTakeFirstOrThrow();
  const entries = await transaction.database
    .selectFrom('ledgerEntries')
    .select(['accountType', 'ownerId', 'type', 'amountPaise'])
    .where('transactionId', '=', original.id)
    .orderBy('id')
    .execute();

  await postLedgerTransaction(transaction, {
    ...source,
    groupId: original.groupId,
    correctedTransactionId: original.id,
    entries: entries.map((entry) => ({ ...entry, amountPaise: -entry.amountPaise })),
  });
}
