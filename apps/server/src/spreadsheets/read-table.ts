import { ApiError } from '../errors/api-error.ts';
import { createTaskQueue } from '../threads/task-queue.ts';
import { iterateCooperatively } from './iterate-cooperatively.ts';
import { MAXIMUM_SPREADSHEET_BYTES, MAXIMUM_SPREADSHEET_MEGABYTES } from './limits.ts';
import { runWorker, type WorkerLimits } from './run-worker.ts';
import type { Table, TableLayout, TableRow } from './table.ts';

const DEFAULT_WORKER_LIMITS: WorkerLimits = {
  timeoutMs: 30_000,
  heapMegabytes: 384,
  bufferMegabytes: 384,
};
const PDF_SIGNATURE = '%PDF-';

const enqueueTask = createTaskQueue({ maximumRunningCount: 2, maximumWaitingCount: 16 });

/**
 * Reads the table that matches `layout` from an .xlsx, .xls or delimited text file.
 * Rejects with an `ApiError` whose `SPREADSHEET_*` code names the cause.
 */
export async function readTable<Column extends string>(
  bytes: Uint8Array,
  layout: TableLayout<Column>,
  workerLimits = DEFAULT_WORKER_LIMITS,
): Promise<Table<Column>> {
  assertSupportedFile(bytes);
  const response = await enqueueTask(() => runWorker({ bytes, layout }, workerLimits));
  if ('error' in response) {
    throw new ApiError(response.error.code, response.error.message, response.error.details);
  }

  const rows: TableRow<Column>[] = [];
  for await (const serializedRow of iterateCooperatively(response.serializedRows)) {
    rows.push(JSON.parse(serializedRow) as TableRow<Column>);
  }
  return { headings: response.headings, titleRows: response.titleRows, rows };
}

function assertSupportedFile(bytes: Uint8Array): void {
  if (bytes.length === 0) throw new ApiError('SPREADSHEET_EMPTY', 'file is empty: 0 bytes');
  if (bytes.length > MAXIMUM_SPREADSHEET_BYTES) {
    throw new ApiError(
      'SPREADSHEET_TOO_LARGE',
      `file size (${bytes.length} bytes) exceeds ${MAXIMUM_SPREADSHEET_MEGABYTES} MB`,
      { maximumMegabytes: MAXIMUM_SPREADSHEET_MEGABYTES },
    );
  }
  if (new TextDecoder().decode(bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE) {
    throw new ApiError('SPREADSHEET_IS_PDF', 'file is a PDF, not a spreadsheet');
  }
}
