import type { PushReceipt, PushResult } from '../../adapters/push-sender.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { removePushTokens } from './push-tokens.ts';
import { PUSH_ALERTS_QUEUE } from './queues.ts';

export const MAXIMUM_PUSH_ATTEMPT_COUNT = 5;
/** Doubles with each attempt. */
const FIRST_RETRY_DELAY_MS = 30_000;

export type PushOutcome = { alertId: number; token: string } & (PushResult | PushReceipt);

/** An alert that reached one of her phones is not retried: that phone would show it twice. */
function listFailedAlertIds(outcomes: PushOutcome[]): number[] {
  const failures = outcomes.filter(({ status }) => status === 'failed');
  const alertIds = new Set(failures.map(({ alertId }) => alertId));
  for (const { alertId, status } of outcomes) {
    if (status === 'accepted' || status === 'delivered') alertIds.delete(alertId);
  }
  return [...alertIds];
}

/** Removes the unregistered tokens of `outcomes`, and queues another attempt for failed alerts. */
export async function handlePushFailures(
  transaction: Transaction,
  outcomes: PushOutcome[],
  attemptNumber: number,
): Promise<void> {
  await removePushTokens(
    transaction,
    outcomes.filter(({ status }) => status === 'unregistered').map(({ token }) => token),
  );

  const alertIds = listFailedAlertIds(outcomes);
  if (alertIds.length === 0) return;
  const reasons = outcomes.flatMap((outcome) =>
    outcome.status === 'failed' ? outcome.reason : [],
  );
  transaction.logger.warn({ alertIds, reasons, attemptNumber }, 'push messages failed');
  await transaction.database
    .updateTable('alerts')
    .set({ pushedAt: null })
    .where('id', 'in', alertIds)
    .execute();

  if (attemptNumber >= MAXIMUM_PUSH_ATTEMPT_COUNT) return;
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptNumber - 1);
  await enqueueJob(
    transaction,
    PUSH_ALERTS_QUEUE,
    { alertIds, attemptNumber: attemptNumber + 1 },
    { startAfter: new Date(transaction.clock.getTime().getTime() + delayMs) },
  );
}
