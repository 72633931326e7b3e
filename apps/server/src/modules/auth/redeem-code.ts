import { MINUTE_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import {
  calculateCodeHmac,
  clearFailures,
  lockCodeAttempts,
  recordFailure,
} from './code-attempts.ts';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

interface CodeProof {
  phone: string;
  code: string;
}

async function markCodeUsed(transaction: Transaction, { phone, code }: CodeProof) {
  const now = transaction.clock.getTime();
  const { numUpdatedRows } = await transaction.database
    .updateTable('oneTimeCodes')
    .set({ usedAt: now })
    .where('phone', '=', phone)
    .where('codeHmac', '=', calculateCodeHmac(transaction, phone, code))
    .where('usedAt', 'is', null)
    .where('createdAt', '>', new Date(now.getTime() - CODE_LIFETIME_MS))
    .executeTakeFirstOrThrow();
  return { isCorrect: numUpdatedRows > 0 };
}

/**
 * Runs `command` if the code is correct, in the transaction that uses the code up. A refused
 * command therefore leaves the code valid.
 */
export async function redeemCode<Result>(
  context: Context,
  proof: CodeProof,
  command: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) {
    throw new Error('context must not be a transaction: its rollback would erase a failed attempt');
  }
  // The refusal is returned from the transaction, not thrown in it, so the failure count commits.
  const outcome = await runInTransaction(context, async (transaction) => {
    const { failureCount } = await lockCodeAttempts(transaction, proof.phone);
    const { isCorrect } = await markCodeUsed(transaction, proof);
    if (!isCorrect) return recordFailure(transaction, proof.phone, failureCount + 1);
    await clearFailures(transaction, proof.phone);
    return command(transaction);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
