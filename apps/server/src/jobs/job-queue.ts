import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import type { Job } from './job.ts';

const POOL_SIZE = 3;
const DEFAULT_TIMEOUT_SECONDS = 300;
/** A running job reports this often. When its process dies, another retries it within twice this. */
const HEARTBEAT_SECONDS = 15;
const COMPLETED_JOB_RETENTION_SECONDS = 24 * 3600;
/** With backoff up to 5 minutes, this outlasts an outage of about two days. */
const RETRY_OPTIONS = { retryLimit: 600, retryDelay: 1, retryBackoff: true, retryDelayMax: 300 };

interface JobQueueOptions {
  databaseUrl: string;
  hasWorkers: boolean;
  logger: Logger;
}

/** Creates or upgrades pg-boss's schema and the queue of each job. */
export async function installJobQueue(databaseUrl: string, jobs: Job[]): Promise<void> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false });
  await jobQueue.start();
  try {
    for (const { queue } of jobs) {
      await jobQueue.createQueue(queue.name);
      await jobQueue.updateQueue(queue.name, {
        ...RETRY_OPTIONS,
        expireInSeconds: queue.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS,
        heartbeatSeconds: HEARTBEAT_SECONDS,
        deleteAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
        notify: true,
      });
    }
  } finally {
    await jobQueue.stop();
  }
}

export async function startJobQueue(options: JobQueueOptions): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: options.databaseUrl,
    max: POOL_SIZE,
    migrate: false,
    registerInstance: false,
    schedule: options.hasWorkers,
    supervise: options.hasWorkers,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
    useListenNotify: options.hasWorkers,
  });
  jobQueue.on('error', (error) => options.logger.error(error, 'job queue error'));
  return jobQueue.start();
}
