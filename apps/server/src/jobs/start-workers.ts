import type { Job as Delivery, JobResult } from 'pg-boss';

import type { Context } from '../context.ts';
import { JOBS } from '../modules/jobs.ts';
import type { Job } from './job.ts';

const DEFAULT_POLLING_INTERVAL_SECONDS = 5;
const BATCH_SIZE = 10;
/** Per queue. Jobs share the connection pool with requests, so this stays well below its size. */
const CONCURRENCY = 4;

async function runBatch(context: Context, job: Job, batch: Delivery[]): Promise<JobResult[]> {
  const results: JobResult[] = [];
  for (const { id, data } of batch) {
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
  for (const job of JOBS) {
    const { name, pollingIntervalSeconds = DEFAULT_POLLING_INTERVAL_SECONDS } = job.queue;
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
        pollingIntervalSeconds,
        notifyPollingIntervalSeconds: pollingIntervalSeconds,
      },
      (batch: Delivery[]) => runBatch(context, job, batch),
    );
  }
}
