import { hasOpenClaim, isUnconfirmed } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { PaymentFailureCause } from '../../database/schema.generated.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import type { Group } from '../groups/get-group.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { auditPayment } from './audit-payment.ts';
import {
  createAlreadyHandledError,
  lockOwnPayment,
  lockPayment,
  type Payment,
} from './get-payment.ts';
import { createPaymentAlerts, type PaymentAlertType } from './payment-alerts.ts';
import type { PaymentJobPayload } from './queues.ts';

const INSTALMENT_ALERTS_BY_CAUSE: Record<PaymentFailureCause, PaymentAlertType[]> = {
  Expired: ['paymentExpired'],
  Rejected: ['paymentRejected'],
  Cancelled: [],
};

interface Failure {
  failureCause: PaymentFailureCause;
  reason?: string;
}

function markFailed(transaction: Transaction, payment: Payment, failure: Failure) {
  return transaction.database
    .updateTable('payments')
    .set({ ...failure, state: 'Failed' })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Marks an unconfirmed payment Failed, which releases its hold. The caller holds the group's lock. */
async function failPayment(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  failure: Failure,
): Promise<Payment> {
  if (!isUnconfirmed(payment)) throw createAlreadyHandledError(payment);
  const failedPayment = await markFailed(transaction, payment, failure);
  await createPaymentAlerts(
    transaction,
    group,
    failedPayment,
    payment.isJoining ? ['ticketReleased'] : INSTALMENT_ALERTS_BY_CAUSE[failure.failureCause],
  );
  return failedPayment;
}

/** The payment keeps its UTR, so a later statement can still confirm it. */
async function rejectClaim(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  reason: string,
): Promise<Payment> {
  const failedPayment = await markFailed(transaction, payment, {
    failureCause: 'Rejected',
    reason,
  });
  await createPaymentAlerts(transaction, group, failedPayment, ['paymentRejected']);
  return failedPayment;
}

export function cancelPayment(context: Context, caller: Caller, paymentId: string) {
  return runInTransaction(context, async (transaction) => {
    const { group, payment } = await lockOwnPayment(transaction, caller, paymentId);
    await failPayment(transaction, group, payment, { failureCause: 'Cancelled' });
    return { id: paymentId };
  });
}

export function rejectPayment(
  context: Context,
  operator: Caller,
  paymentId: string,
  reason: string,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, payment } = await lockPayment(transaction, paymentId);
    await refuseSelfApproval(transaction, operator, payment.userId);
    const failedPayment = hasOpenClaim(payment)
      ? await rejectClaim(transaction, group, payment, reason)
      : await failPayment(transaction, group, payment, { failureCause: 'Rejected', reason });
    await auditPayment(transaction, operator, 'paymentRejected', failedPayment);
    return { id: paymentId };
  });
}

export function expirePayment(context: Context, { paymentId }: PaymentJobPayload): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { group, payment } = await lockPayment(transaction, paymentId);
    if (!isUnconfirmed(payment)) return;
    await failPayment(transaction, group, payment, { failureCause: 'Expired' });
  });
}
