import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { ApiError } from '../errors/api-error.ts';
import { iterateCooperatively } from './iterate-cooperatively.ts';
import { MAXIMUM_SPREADSHEET_BYTES, MAXIMUM_SPREADSHEET_MEGABYTES } from './limits.ts';
import type { WorkerRequest, WorkerResponse } from './table-worker.ts';
import type { Table, TableLayout, TableRow } from './table.ts';
import { createTaskQueue } from './task-queue.ts';

interface WorkerLimits {
  timeoutMs: number;
  heapMegabytes: number;
}

const DEFAULT_WORKER_LIMITS: WorkerLimits = { timeoutMs: 20_000, heapMegabytes: 384 };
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
  return { headings: response.headings, rows };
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

async function runWorker(
  request: WorkerRequest,
  { timeoutMs, heapMegabytes }: WorkerLimits,
): Promise<WorkerResponse> {
  const worker = new Worker(new URL('./table-worker.ts', import.meta.url), {
    workerData: request,
    // The parent's command-line options, such as preloaded modules, do not apply to the worker.
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes },
  });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [response] = (await once(worker, 'message', { signal })) as [WorkerResponse];
    return response;
  } catch (error) {
    if (signal.aborted) {
      throw new ApiError('SPREADSHEET_TOO_COMPLEX', `worker exceeded timeoutMs (${timeoutMs})`);
    }
    if (error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new ApiError(
        'SPREADSHEET_TOO_COMPLEX',
        `worker exceeded heapMegabytes (${heapMegabytes})`,
      );
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}
