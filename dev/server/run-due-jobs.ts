import type { Context } from '@chit/server/context.ts';
import type { Job } from '@chit/server/jobs/job.ts';
import { JOBS } from '@chit/server/modules/jobs.ts';

async function listDueDeliveries(context: Context, job: Job) {
  const deliveries = await context.jobQueue.findJobs<object>(job.queue.name, { queued: true });
  return deliveries.filter(({ startAfter, createdOn }) => {
    const isImmediate = startAfter.getTime() === createdOn.getTime();
    return isImmediate || startAfter <= context.clock.getTime();
  });
}

/**
 * Runs each queued job that is due by `context.clock`, and those that it queues in turn. It
 * replaces the workers, which follow real time. Cron jobs are not run: call their handlers.
 */
export async function runDueJobs(context: Context): Promise<void> {
  let runCount: number;
  do {
    runCount = 0;
    for (const job of JOBS.filter(({ cron }) => cron === undefined)) {
      for (const { id, data } of await listDueDeliveries(context, job)) {
        await job.handle(context, data);
        await context.jobQueue.deleteJob(job.queue.name, id);
        runCount += 1;
      }
    }
  } while (runCount > 0);
}
