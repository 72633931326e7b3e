import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { registerPeriodicTask } from '../../jobs/periodic-task.ts';
import { recordHeartbeat } from './heartbeats.ts';
import { TRANSITION_QUEUE } from './queues.ts';

/** Several heartbeats fit in the outage rule's window, so one failed write is not an outage. */
const INTERVAL_MS = 3000;
const STALL_THRESHOLD_SECONDS = 5;

/**
 * Queues a transition for each auction that is late to open or close. The queue retries the job of
 * a dead process only after minutes, by which time the outage rule would have moved the auction.
 */
export async function enqueueStalledAuctions(context: Context): Promise<void> {
  const dueBefore = new Date(context.clock.getTime().getTime() - STALL_THRESHOLD_SECONDS * 1000);
  const auctions = await context.database
    .selectFrom('auctions')
    .select('id')
    .where('state', 'in', ['Scheduled', 'Live'])
    .where('suspensionCause', 'is', null)
    .where('startsAt', '<', dueBefore)
    .where((builder) => builder('state', '=', 'Scheduled').or('endsAt', '<', dueBefore))
    .execute();

  for (const { id: auctionId } of auctions) {
    // Every process sweeps, so duplicates are dropped, and the next sweep is the retry.
    await context.jobQueue.send(
      TRANSITION_QUEUE.name,
      { auctionId },
      { singletonKey: auctionId, singletonSeconds: STALL_THRESHOLD_SECONDS, retryLimit: 0 },
    );
  }
}

export function registerAuctionWatchdog(app: App, context: Context): void {
  registerPeriodicTask(app, {
    name: 'record-heartbeat',
    intervalMs: INTERVAL_MS,
    run: () => recordHeartbeat(context),
  });
  registerPeriodicTask(app, {
    name: 'enqueue-stalled-auctions',
    intervalMs: INTERVAL_MS,
    run: () => enqueueStalledAuctions(context),
  });
}
