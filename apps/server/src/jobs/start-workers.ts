import type { Job as Delivery, JobResult } from 'pg-boss';

import type { Context } from '../context.ts';
import { JOBS } from '../modules/jobs.ts';
import type { Job } from './job.ts';
import { createPriorityGate, type PriorityGate } from './priority-gate.ts';

const BATCH_SIZE = 10;
/** Per queue. Each new job wakes all of its queue's workers, and each of those runs two queries. */
const CONCURRENCY = 2;
const URGENT_OPTIONS = {
  // Jobs share the connection pool with requests, so this stays well below its size.
  localConcurrency: 4,
  // A notification or a timer starts each job on time. Polling only covers a lost notification.
  pollingIntervalSeconds: 0.5,
  notifyPollingIntervalSeconds: 3,
};

async function runBatch(
  context: Context,
  gate: PriorityGate,
  job: Job,
  batch: Delivery[],
): Promise<JobResult[]> {
  const results: JobResult[] = [];
  for (const { id, data } of batch) {
    await gate.waitForAdmission(job.queue);
    try {
      await job.handle(context, data);
      results.push({ id, status: 'completed' });
    } catch (error) {
      context.logger.error({ err: error, queue: job.queue.name, jobId: id }, 'job failed');
      results.push({ id, status: 'failed' });
    }
  }
  return results;
}

/** Runs every job in this process until `closeContext`. The context needs `hasWorkers: true`. */
export async function startWorkers(context: Context): Promise<void> {
  const gate = createPriorityGate();
  for (const job of JOBS) {
    const { name, isUrgent } = job.queue;
    if (job.cron !== undefined) {
      await context.jobQueue.schedule(name, job.cron, {}, { tz: 'Asia/Kolkata', missed: 'once' });
    }
    await context.jobQueue.work(
      name,
      {
        batchSize: BATCH_SIZE,
        burstWhenBatchFull: true,
        localConcurrency: job.cron === undefined ? CONCURRENCY : 1,
        perJobResults: true,
        ...(isUrgent && URGENT_OPTIONS),
      },
      (batch: Delivery[]) => runBatch(context, gate, job, batch),
    );
  }
}
