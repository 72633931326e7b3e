import type { PaymentMethod } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import type { Payment } from './get-payment.ts';
import { insertPayment, type NewPayment } from './insert-payment.ts';
import { EXPIRE_PAYMENT_QUEUE } from './queues.ts';

export async function enforceUpiLimit(
  context: Context,
  { method, amountPaise }: { method: PaymentMethod; amountPaise: number },
): Promise<void> {
  const { upiLimitPaise } = await getCompanySettings(context);
  if (method === 'Upi' && amountPaise > upiLimitPaise) {
    throw new ApiError(
      'UPI_LIMIT_EXCEEDED',
      `amountPaise (${amountPaise}) exceeds upiLimitPaise (${upiLimitPaise})`,
      { upiLimitPaise },
    );
  }
}

/** Stores a payment that a subscriber is about to send, and schedules its expiry. */
export async function initiatePayment(
  transaction: Transaction,
  input: NewPayment,
): Promise<Payment> {
  await enforceUpiLimit(transaction, input);
  const payment = await insertPayment(transaction, input);
  await enqueueJob(
    transaction,
    EXPIRE_PAYMENT_QUEUE,
    { paymentId: payment.id },
    { startAfter: payment.expiresAt },
  );
  return payment;
}
