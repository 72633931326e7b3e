import { fromKysely } from 'pg-boss';

import type { Context } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';

/** Each kind of job has its own queue, so that a failing service delays only its own messages. */
export interface Queue<Payload extends object = object> {
  name: string;
  /** Users are watching for the result. Other queues start no job while a process runs these. */
  isUrgent?: boolean;
  /** A job still running after this long is considered stuck, and is retried. */
  timeoutSeconds?: number;
  /** Never set. It ties the payload type of `enqueueJob` to that of the handler. */
  payloadType?: Payload;
}

/** A job is delivered at least once, so its handler must be safe to run twice. */
export interface Job<Payload extends object = object> {
  queue: Queue<Payload>;
  /** A cron expression in India time, for a job that no command enqueues. */
  cron?: string;
  handle(context: Context, payload: Payload): Promise<void>;
}

/** Queues a job that commits, or rolls back, with `transaction`. */
export async function enqueueJob<Payload extends object>(
  transaction: Transaction,
  queue: Queue<Payload>,
  payload: NoInfer<Payload>,
  options: { startAfter?: Date } = {},
): Promise<void> {
  await transaction.jobQueue.send(queue.name, payload, {
    ...options,
    db: fromKysely(transaction.database),
  });
}
