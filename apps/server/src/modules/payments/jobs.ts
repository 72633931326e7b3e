import type { Job } from '../../jobs/job.ts';
import { expirePayment } from './fail-payment.ts';
import { EMAIL_RECEIPT_QUEUE, EXPIRE_PAYMENT_QUEUE } from './queues.ts';
import { emailReceipt } from './receipt.ts';

export const PAYMENT_JOBS: Job[] = [
  { queue: EXPIRE_PAYMENT_QUEUE, handle: expirePayment },
  { queue: EMAIL_RECEIPT_QUEUE, handle: emailReceipt },
];
