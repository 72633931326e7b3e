import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { decryptText } from '../../security/encryption.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { lockUser } from '../users/queries.ts';

type ReviewResult = { verifiedBy: string; verifiedAt: Date } | { rejectionReason: string };

function getBankAccount(context: Context, bankAccountId: string) {
  return context.database
    .selectFrom('bankAccounts')
    .selectAll()
    .where('id', '=', bankAccountId)
    .executeTakeFirstOrThrow(
      () => new ApiError('BANK_ACCOUNT_REPLACED', `bank account ${bankAccountId} no longer exists`),
    );
}

async function storeReviewResult(
  transaction: Transaction,
  operator: Caller,
  bankAccountId: string,
  result: ReviewResult,
) {
  const { userId } = await getBankAccount(transaction, bankAccountId);
  await refuseSelfApproval(transaction, operator, userId);
  await lockUser(transaction, userId);
  const bankAccount = await getBankAccount(transaction, bankAccountId);
  if (bankAccount.verifiedAt !== null || bankAccount.rejectionReason !== null) {
    throw new ApiError('ALREADY_HANDLED', `bank account ${bankAccountId} is already reviewed`);
  }
  await transaction.database
    .updateTable('bankAccounts')
    .set(result)
    .where('id', '=', bankAccountId)
    .execute();
  return bankAccount;
}

/** Records the audit entry and alerts the holder. Both messages have the key `type`. */
async function reportReview(
  transaction: Transaction,
  operator: Caller,
  review: {
    type: 'bankAccountVerified' | 'bankAccountRejected';
    userId: string;
    parameters: Record<string, string>;
  },
): Promise<void> {
  const { type, userId, parameters } = review;
  await recordAuditEntry(transaction, operator, { action: type, userId, parameters });
  await createAlerts(transaction, [{ ...review, kind: 'Account', path: '/bank-account' }]);
}

export function verifyBankAccount(context: Context, operator: Caller, bankAccountId: string) {
  return runInTransaction(context, async (transaction) => {
    const result = { verifiedBy: operator.userId, verifiedAt: context.clock.getTime() };
    const { userId, accountNumberLastFour } = await storeReviewResult(
      transaction,
      operator,
      bankAccountId,
      result,
    );
    const parameters = { accountNumberLastFour };
    await reportReview(transaction, operator, { type: 'bankAccountVerified', userId, parameters });
    return { id: bankAccountId };
  });
}

export function rejectBankAccount(
  context: Context,
  operator: Caller,
  bankAccountId: string,
  reason: string,
) {
  return runInTransaction(context, async (transaction) => {
    const result = { rejectionReason: reason };
    const { userId, accountNumberLastFour } = await storeReviewResult(
      transaction,
      operator,
      bankAccountId,
      result,
    );
    const parameters = { accountNumberLastFour, reason };
    await reportReview(transaction, operator, { type: 'bankAccountRejected', userId, parameters });
    return { id: bankAccountId };
  });
}

/** The only function that decrypts an account number, so that every view is audited. */
export async function revealAccountNumber(
  context: Context,
  operator: Caller,
  bankAccountId: string,
) {
  const { userId, accountNumberLastFour, encryptedAccountNumber } = await getBankAccount(
    context,
    bankAccountId,
  );
  await recordAuditEntry(context, operator, {
    action: 'accountNumberViewed',
    userId,
    parameters: { accountNumberLastFour },
  });
  return { accountNumber: decryptText(context.secrets.encryptionKey, encryptedAccountNumber) };
}
