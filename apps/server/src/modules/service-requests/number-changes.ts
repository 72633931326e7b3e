import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { redeemCode } from '../auth/redeem-code.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { requirePhoneNumber } from '../users/phone-number.ts';
import { findUserByPhone, lockUser } from '../users/queries.ts';
import { auditRequest } from './audit-request.ts';
import { createRequestAlerts } from './request-alerts.ts';
import { createRefusalError, insertRequest } from './save-request.ts';
import type { LostSimInput, NumberChangeInput } from './schemas.ts';

interface NumberChange {
  userId: string;
  targetPhone: string;
  startedBy?: string;
  details?: string;
}

/** Runs after the code is redeemed, so that only a number's holder learns that it is registered. */
async function openNumberChange(transaction: Transaction, change: NumberChange) {
  const { userId, targetPhone } = change;
  const user = await lockUser(transaction, userId);
  if (user.isImported || user.deletedAt !== null) throw createNotFoundError('user', userId);
  if (user.phone === targetPhone) {
    throw new ApiError('PHONE_UNCHANGED', `phone is already the number of user ${userId}`);
  }
  if ((await findUserByPhone(transaction, targetPhone)) !== undefined) {
    throw createRefusalError('PHONE_TAKEN', userId);
  }

  const request = await insertRequest(transaction, { ...change, type: 'NumberChange' });
  await createRequestAlerts(transaction, request, ['numberChangeRequested']);
  return request;
}

export function requestNumberChange(
  context: Context,
  { userId }: Caller,
  input: NumberChangeInput,
) {
  const phone = requirePhoneNumber(input.phone);
  return redeemCode(context, { phone, code: input.code }, async (transaction) => {
    const { id } = await openNumberChange(transaction, { userId, targetPhone: phone });
    return { id };
  });
}

/** A second operator completes it, because one alone could otherwise take over any account. */
export async function startLostSimRequest(
  context: Context,
  operator: Caller,
  userId: string,
  input: LostSimInput,
) {
  await refuseSelfApproval(context, operator, userId);
  const phone = requirePhoneNumber(input.phone);
  return redeemCode(context, { phone, code: input.code }, async (transaction) => {
    const request = await openNumberChange(transaction, {
      userId,
      targetPhone: phone,
      startedBy: operator.userId,
      details: input.details,
    });
    await auditRequest(transaction, operator, 'numberChangeRequested', request);
    return { id: request.id };
  });
}
