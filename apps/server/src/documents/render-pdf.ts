import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { formatRupees, formatRupeesWithPaise } from '@chit/domain';

import { createTaskQueue } from '../threads/task-queue.ts';
import type { PdfBlock, PdfCell, PdfDocument } from './pdf-document.ts';
import type { PdfResponse } from './pdf-worker.ts';

const enqueueTask = createTaskQueue({ maximumRunningCount: 1, maximumWaitingCount: 500 });
let idleWorker: Worker | undefined;

function formatRow(cells: PdfCell[], columnCount: number): string[] {
  // Typst fills cells in sequence, so one short row would shift every later amount by a column.
  if (cells.length !== columnCount) {
    throw new RangeError(`table row must have ${columnCount} cells, not ${cells.length}`);
  }
  return cells.map((cell) =>
    typeof cell === 'string' ? cell : formatRupeesWithPaise(cell.amountPaise),
  );
}

function toTemplateBlock(block: PdfBlock): object {
  if (block.type === 'amount') return { ...block, amount: formatRupees(block.amountPaise) };
  if (block.type !== 'table') return block;
  const { columns, rows, totalRow } = block;
  return {
    ...block,
    rows: rows.map((row) => formatRow(row, columns.length)),
    totalRow: totalRow && formatRow(totalRow, columns.length),
  };
}

/** A user's text with many line breaks would make an unbreakable block taller than its page. */
function replaceLineBreaks(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ') : value;
}

/** Only a worker that has responded is kept, so one that failed to start is replaced. */
async function compileInWorker(documentJson: string): Promise<Buffer> {
  const worker = idleWorker ?? new Worker(new URL('./pdf-worker.ts', import.meta.url));
  idleWorker = undefined;
  worker.ref();
  worker.postMessage(documentJson);
  const [response] = (await once(worker, 'message')) as [PdfResponse];

  // An idle worker must not keep the process alive.
  worker.unref();
  idleWorker = worker;
  if ('diagnostics' in response) throw new Error(`PDF compilation failed: ${response.diagnostics}`);
  return Buffer.from(response.bytes);
}

/** Compiles one document at a time in a worker thread, so that a long one never delays bids. */
export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  const blocks = document.blocks.map(toTemplateBlock);
  const documentJson = JSON.stringify({ ...document, blocks }, replaceLineBreaks);
  return enqueueTask(() => compileInWorker(documentJson));
}
