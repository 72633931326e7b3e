import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { redeemCode } from '../auth/redeem-code.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { deleteUnusedKycImages } from '../kyc/delete-images.ts';
import { updateUser } from './commands.ts';
import { previewDeletion } from './deletion-preview.ts';
import { getUser, lockUser } from './queries.ts';

/** Erases the data that no financial record depends on. A payout has its own copy of the account. */
async function eraseAccountData(transaction: Transaction, userId: string): Promise<void> {
  const { database } = transaction;
  await database.deleteFrom('alerts').where('userId', '=', userId).execute();
  await database.deleteFrom('bankAccounts').where('userId', '=', userId).execute();
  await database
    .deleteFrom('serviceRequests')
    .where('userId', '=', userId)
    .where('type', '=', 'NumberChange')
    .execute();
  await updateUser(transaction, userId, {
    email: null,
    upiAddress: null,
    mutedAlertKinds: [],
    deletedAt: transaction.clock.getTime(),
  });
}

async function eraseIdentity(transaction: Transaction, userId: string): Promise<void> {
  await transaction.database.deleteFrom('kycRecords').where('userId', '=', userId).execute();
  await updateUser(transaction, userId, {
    phone: '',
    name: null,
    dateOfBirth: null,
    kycState: 'None',
    kycReason: null,
  });
}

/**
 * Deletes the caller's account, after which her number can register again. Financial records are
 * retained (section 45 of the Chit Funds Act), with the name, number and KYC that identify her.
 */
export async function deleteAccount(context: Context, { userId }: Caller, code: string) {
  const { phone } = await getUser(context, userId);
  return redeemCode(context, { phone, code }, async (transaction) => {
    await lockUser(transaction, userId);
    const { refusal, hasFinancialRecords } = await previewDeletion(transaction, userId);
    if (refusal !== null) {
      throw new ApiError(refusal, `user ${userId} cannot be deleted: ${refusal}`);
    }

    await eraseAccountData(transaction, userId);
    if (!hasFinancialRecords) await eraseIdentity(transaction, userId);
    await deleteUnusedKycImages(transaction, userId);
    await revokeSessions(transaction, { userId });
    return { id: userId };
  });
}
