import type { Queue } from '../../jobs/job.ts';

export interface PaymentJobPayload {
  paymentId: string;
}

export const EXPIRE_PAYMENT_QUEUE: Queue<PaymentJobPayload> = { name: 'expire-payment' };
export const EMAIL_RECEIPT_QUEUE: Queue<PaymentJobPayload> = { name: 'email-receipt' };
