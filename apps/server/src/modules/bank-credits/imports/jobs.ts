import type { Job } from '../../../jobs/job.ts';
import { IMPORT_BATCH_QUEUE } from './queues.ts';
import { importBatch } from './run-import.ts';

export const STATEMENT_IMPORT_JOBS: Job[] = [{ queue: IMPORT_BATCH_QUEUE, handle: importBatch }];
