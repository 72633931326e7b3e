import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import { findBankAccount } from '../bank-accounts/queries.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getUser } from '../users/queries.ts';

type Payee = Awaited<ReturnType<typeof getPayee>>;

/** The recipient of a prize or a refund. A `userId` of null is the foreman. */
export async function getPayee(context: Context, userId: string | null) {
  if (userId === null) {
    const companyAccount = await getCompanySettings(context);
    return { bankAccount: null, companyAccount, isDeleted: false };
  }
  const { deletedAt } = await getUser(context, userId);
  const bankAccount = await findBankAccount(context, userId);
  return { bankAccount, companyAccount: null, isDeleted: deletedAt !== null };
}

/** A subscriber's account must be verified, and still be the `bankAccountId` that the operator saw. */
export function requirePayeeAccount(
  { bankAccount, companyAccount }: Payee,
  bankAccountId: string | undefined,
) {
  if (companyAccount !== null) {
    const { accountNumber, ifsc } = companyAccount;
    return { accountNumberLastFour: accountNumber.slice(-4), ifsc };
  }
  if (bankAccount !== null && bankAccount.id !== bankAccountId) {
    throw new ApiError('BANK_ACCOUNT_REPLACED', `bankAccountId must be ${bankAccount.id}`);
  }
  if (bankAccount === null || bankAccount.verifiedAt === null) {
    throw new ApiError('PAYEE_ACCOUNT_UNVERIFIED', 'the payee has no verified bank account');
  }
  return { accountNumberLastFour: bankAccount.accountNumberLastFour, ifsc: bankAccount.ifsc };
}
