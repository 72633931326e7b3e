import { parentPort, workerData } from 'node:worker_threads';

import { ApiError } from '../errors/api-error.ts';
import { extractTable } from './extract-table.ts';
import type { Table, TableLayout } from './table.ts';

export interface WorkerRequest {
  bytes: Uint8Array;
  layout: TableLayout<string>;
}

/** Rows are JSON strings: the main thread would deserialize objects in one blocking step. */
export type WorkerResponse =
  | (Omit<Table<string>, 'rows'> & { serializedRows: string[] })
  | { error: Pick<ApiError, 'code' | 'message' | 'details'> };

function handleRequest({ bytes, layout }: WorkerRequest): WorkerResponse {
  try {
    const { headings, titleRows, rows } = extractTable(Buffer.from(bytes), layout);
    return { headings, titleRows, serializedRows: rows.map((row) => JSON.stringify(row)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // An error loses its class when it crosses threads.
    return { error: { code: error.code, message: error.message, details: error.details } };
  }
}

parentPort?.postMessage(handleRequest(workerData as WorkerRequest));
