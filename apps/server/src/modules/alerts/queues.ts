import type { Queue } from '../../jobs/job.ts';

export interface PushPayload {
  alertIds: number[];
  /** Counts the attempts that got a response. The job queue retries an outage itself. */
  attemptNumber: number;
}

export interface ReceiptPayload {
  messages: { alertId: number; token: string; receiptId: string }[];
  attemptNumber: number;
}

export const PUSH_ALERTS_QUEUE: Queue<PushPayload> = { name: 'push-alerts' };
export const READ_PUSH_RECEIPTS_QUEUE: Queue<ReceiptPayload> = { name: 'read-push-receipts' };
