import type { Queue } from '../../../jobs/job.ts';

export interface ImportBatchPayload {
  importId: string;
  /** The batch is the `BATCH_ROW_COUNT` row numbers that start at this one. */
  firstRowNumber: number;
}

export const IMPORT_BATCH_QUEUE: Queue<ImportBatchPayload> = { name: 'import-statement-batch' };
