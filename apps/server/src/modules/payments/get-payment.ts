import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockGroup } from '../groups/get-group.ts';
import { lockUser } from '../users/queries.ts';

export type Payment = Awaited<ReturnType<typeof getPayment>>;

/** Performs no access check. */
export function getPayment(context: Context, paymentId: string) {
  return context.database
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('payment', paymentId));
}

/** Locks the payment's group, and returns both as they are under that lock. */
export async function lockPayment(transaction: Transaction, paymentId: string) {
  const { groupId, isJoining, userId } = await getPayment(transaction, paymentId);
  // A joining payment can give its user a ticket, which must not race her account's deletion.
  if (isJoining && userId !== null) await lockUser(transaction, userId);
  const group = await lockGroup(transaction, groupId);
  return { group, payment: await getPayment(transaction, paymentId) };
}

/** As `lockPayment`, for a command that only the payer may run. */
export async function lockOwnPayment(transaction: Transaction, caller: Caller, paymentId: string) {
  const { userId } = await getPayment(transaction, paymentId);
  if (userId !== caller.userId) throw createNotFoundError('payment', paymentId);
  return lockPayment(transaction, paymentId);
}

export function createAlreadyHandledError(payment: Payment): ApiError {
  return new ApiError('ALREADY_HANDLED', `payment ${payment.id} is ${payment.state}`);
}
