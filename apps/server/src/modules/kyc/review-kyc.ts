import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { updateUser } from '../users/commands.ts';
import { lockUser } from '../users/queries.ts';

/** Marks a waiting submission as reviewed, and returns the id of its user, who is then locked. */
async function markReviewed(transaction: Transaction, operator: Caller, submissionId: string) {
  const createStaleError = () =>
    new ApiError('ALREADY_HANDLED', `KYC submission ${submissionId} is reviewed or replaced`);
  const { userId } = await transaction.database
    .selectFrom('kycRecords')
    .select('userId')
    .where('id', '=', submissionId)
    .executeTakeFirstOrThrow(createStaleError);
  await refuseSelfApproval(transaction, operator, userId);
  await lockUser(transaction, userId);
  await transaction.database
    .updateTable('kycRecords')
    .set({ reviewedBy: operator.userId, reviewedAt: transaction.clock.getTime() })
    .where('id', '=', submissionId)
    .where('reviewedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(createStaleError);
  return userId;
}

export function approveKyc(context: Context, operator: Caller, submissionId: string) {
  return runInTransaction(context, async (transaction) => {
    const userId = await markReviewed(transaction, operator, submissionId);
    await updateUser(transaction, userId, { kycState: 'Verified' });
    await recordAuditEntry(transaction, operator, { action: 'kycApproved', userId });
    await createAlerts(transaction, [
      { userId, kind: 'Account', type: 'kycApproved', parameters: {}, path: '/kyc' },
    ]);
    return { id: submissionId };
  });
}

export function rejectKyc(
  context: Context,
  operator: Caller,
  submissionId: string,
  reason: string,
) {
  return runInTransaction(context, async (transaction) => {
    const userId = await markReviewed(transaction, operator, submissionId);
    const parameters = { reason };
    await updateUser(transaction, userId, { kycState: 'Rejected', kycReason: reason });
    await recordAuditEntry(transaction, operator, { action: 'kycRejected', userId, parameters });
    await createAlerts(transaction, [
      { userId, kind: 'Account', type: 'kycRejected', parameters, path: '/kyc' },
    ]);
    return { id: submissionId };
  });
}
