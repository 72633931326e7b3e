import { MINUTE_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import {
  handlePushFailures,
  MAXIMUM_PUSH_ATTEMPT_COUNT,
  type PushOutcome,
} from './push-failures.ts';
import { READ_PUSH_RECEIPTS_QUEUE, type ReceiptPayload } from './queues.ts';

/** The delay that Expo recommends. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

export function scheduleReceiptCheck(transaction: Transaction, payload: ReceiptPayload) {
  const startAfter = new Date(transaction.clock.getTime().getTime() + RECEIPT_DELAY_MS);
  return enqueueJob(transaction, READ_PUSH_RECEIPTS_QUEUE, payload, { startAfter });
}

export async function readPushReceipts(
  context: Context,
  { messages, attemptNumber }: ReceiptPayload,
): Promise<void> {
  const receiptsById = await context.pushSender.getReceipts(
    messages.map(({ receiptId }) => receiptId),
  );
  const outcomes = messages.map((message): PushOutcome => ({
    ...message,
    ...(receiptsById.get(message.receiptId) ?? { status: 'accepted' }),
  }));
  const unresolvedMessages = messages.filter(({ receiptId }) => !receiptsById.has(receiptId));

  await runInTransaction(context, async (transaction) => {
    await handlePushFailures(transaction, outcomes, attemptNumber);
    if (unresolvedMessages.length === 0 || attemptNumber >= MAXIMUM_PUSH_ATTEMPT_COUNT) return;
    await scheduleReceiptCheck(transaction, {
      messages: unresolvedMessages,
      attemptNumber: attemptNumber + 1,
    });
  });
}
