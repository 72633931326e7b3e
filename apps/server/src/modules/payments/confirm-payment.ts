import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Group } from '../groups/get-group.ts';
import { getUser } from '../users/queries.ts';
import type { Payment } from './get-payment.ts';
import { createPaymentAlerts, type PaymentAlertType } from './payment-alerts.ts';
import { postPayment, type Confirmation } from './post-payment.ts';
import { EMAIL_RECEIPT_QUEUE } from './queues.ts';

function selectAlertTypes(payment: Payment): PaymentAlertType[] {
  if (payment.isRefundable) return ['paymentRefundable'];
  return payment.isJoining ? ['ticketConfirmed', 'joiningAgreementDue'] : ['paymentConfirmed'];
}

async function hasPayerEmail(transaction: Transaction, { userId }: Payment): Promise<boolean> {
  return userId !== null && (await getUser(transaction, userId)).email !== null;
}

/** Posts a payment, alerts its payer and queues her receipt. The caller has called `lockPayment`. */
export async function confirmPayment(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  confirmation: Confirmation,
): Promise<Payment> {
  if (await hasPayerEmail(transaction, payment)) {
    await enqueueJob(transaction, EMAIL_RECEIPT_QUEUE, { paymentId: payment.id });
  }
  const confirmedPayment = await postPayment(transaction, group, payment, confirmation);
  await createPaymentAlerts(
    transaction,
    group,
    confirmedPayment,
    selectAlertTypes(confirmedPayment),
  );
  return confirmedPayment;
}
