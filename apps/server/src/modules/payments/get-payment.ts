import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { lockGroup } from '../groups/get-group.ts';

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
  const { groupId } = await getPayment(transaction, paymentId);
  const group = await lockGroup(transaction, groupId);
  return { group, payment: await getPayment(transaction, paymentId) };
}
