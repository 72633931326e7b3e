import { parseAccountNumber, parseIfsc } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { encryptText } from '../../security/encryption.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { redeemCode } from '../auth/redeem-code.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { getUser, lockUser } from '../users/queries.ts';
import { findBankAccount } from './queries.ts';
import type { BankAccountChangeInput, BankAccountInput } from './schemas.ts';

/** The new row has a new id and is unverified. The caller holds the user's lock. */
async function replaceBankAccount(
  transaction: Transaction,
  userId: string,
  input: BankAccountInput,
) {
  const accountNumber = parseAccountNumber(input.accountNumber);
  if (accountNumber === null) {
    throw new ApiError('BANK_ACCOUNT_NUMBER_INVALID', 'accountNumber must have 9 to 18 digits');
  }
  const ifsc = parseIfsc(input.ifsc);
  if (ifsc === null) {
    throw new ApiError(
      'BANK_ACCOUNT_IFSC_INVALID',
      'ifsc must be 4 letters, a zero and 6 letters or digits',
    );
  }

  await transaction.database.deleteFrom('bankAccounts').where('userId', '=', userId).execute();
  const bankAccount = await transaction.database
    .insertInto('bankAccounts')
    .values({
      userId,
      holderName: input.holderName.trim(),
      encryptedAccountNumber: encryptText(transaction.secrets.encryptionKey, accountNumber),
      accountNumberLastFour: accountNumber.slice(-4),
      ifsc,
      createdAt: transaction.clock.getTime(),
    })
    .returning(['id', 'accountNumberLastFour'])
    .executeTakeFirstOrThrow();
  await publishDataChange(transaction, [userId]);
  return bankAccount;
}

/** Adds the caller's first account, which needs no one-time code. */
export function addBankAccount(context: Context, { userId }: Caller, input: BankAccountInput) {
  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    if ((await findBankAccount(transaction, userId)) !== null) {
      throw new ApiError(
        'BANK_ACCOUNT_EXISTS',
        `user ${userId} has an account; a change needs a code`,
      );
    }
    return replaceBankAccount(transaction, userId, input);
  });
}

export async function changeBankAccount(
  context: Context,
  { userId }: Caller,
  { code, ...input }: BankAccountChangeInput,
) {
  const { phone } = await getUser(context, userId);
  return redeemCode(context, { phone, code }, async (transaction) => {
    await lockUser(transaction, userId);
    const { id, accountNumberLastFour } = await replaceBankAccount(transaction, userId, input);
    await createAlerts(transaction, [
      {
        userId,
        kind: 'Account',
        type: 'bankAccountChanged',
        parameters: { accountNumberLastFour },
        path: '/bank-account',
      },
    ]);
    return { id };
  });
}

/** Enters the account of an imported holder, who cannot sign in to enter it herself. */
export function enterBankAccount(
  context: Context,
  operator: Caller,
  userId: string,
  input: BankAccountInput,
) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user.isImported || user.matchedUserId !== null) {
      throw new ApiError(
        'BANK_ACCOUNT_OWNER_ONLY',
        `user ${userId} is not an unmatched imported holder`,
      );
    }
    const { id, accountNumberLastFour } = await replaceBankAccount(transaction, userId, input);
    await recordAuditEntry(transaction, operator, {
      action: 'bankAccountEntered',
      userId,
      parameters: { accountNumberLastFour },
    });
    return { id };
  });
}
