import { Worker } from 'node:worker_threads';

import { ApiError } from '../errors/api-error.ts';
import type { WorkerRequest, WorkerResponse } from './table-worker.ts';

export interface WorkerLimits {
  timeoutMs: number;
  heapMegabytes: number;
  /** An .xlsx file decompresses into buffers, which `resourceLimits` does not count. */
  bufferMegabytes: number;
}

const BUFFER_POLL_INTERVAL_MS = 50;

/** Runs one request in a new worker, which is terminated when it responds or exceeds a limit. */
export async function runWorker(
  request: WorkerRequest,
  limits: WorkerLimits,
): Promise<WorkerResponse> {
  const { promise, resolve, reject } = Promise.withResolvers<WorkerResponse>();
  const worker = new Worker(new URL('./table-worker.ts', import.meta.url), {
    workerData: request,
    // The parent's command-line options, such as preloaded modules, do not apply to the worker.
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: limits.heapMegabytes },
  });

  function rejectForLimit(name: keyof WorkerLimits): void {
    reject(
      new ApiError(
        'SPREADSHEET_TOO_COMPLEX',
        `file is corrupt or too complex: worker exceeded ${name} (${limits[name]})`,
      ),
    );
  }

  async function checkBufferLimit(): Promise<void> {
    const { external_memory: bufferBytes } = await worker.getHeapStatistics();
    if (bufferBytes > limits.bufferMegabytes * 1024 * 1024) rejectForLimit('bufferMegabytes');
  }

  worker.on('message', resolve);
  worker.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') rejectForLimit('heapMegabytes');
    else reject(error);
  });
  const timeout = setTimeout(() => rejectForLimit('timeoutMs'), limits.timeoutMs);
  // The check fails only while the worker is not running, which the other handlers report.
  const interval = setInterval(
    () => void checkBufferLimit().catch(() => undefined),
    BUFFER_POLL_INTERVAL_MS,
  );

  try {
    return await promise;
  } finally {
    clearTimeout(timeout);
    clearInterval(interval);
    await worker.terminate();
  }
}
