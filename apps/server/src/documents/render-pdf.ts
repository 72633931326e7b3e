import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { formatRupees } from '@chit/domain';

import type { PdfBlock, PdfDocument } from './pdf-document.ts';

let idleWorker: Worker | undefined;
let previousCompilation: Promise<unknown> = Promise.resolve();

function toTemplateBlock(block: PdfBlock): object {
  if (block.type === 'amount') return { ...block, amount: formatRupees(block.amountPaise) };
  if (block.type === 'table') {
    // Typst fills cells in sequence, so one short row would shift every later amount by a column.
    const rows = block.totalRow ? [...block.rows, block.totalRow] : block.rows;
    const rowIndex = rows.findIndex((row) => row.length !== block.columns.length);
    if (rowIndex !== -1) {
      throw new RangeError(
        `table row at index ${rowIndex} must have ${block.columns.length} cells`,
      );
    }
  }
  return block;
}

/** A compile error terminates the worker, so only a successful one is kept for the next document. */
async function compileInWorker(documentJson: string): Promise<Buffer> {
  const worker = idleWorker ?? new Worker(new URL('./pdf-worker.ts', import.meta.url));
  idleWorker = undefined;
  worker.ref();
  worker.postMessage(documentJson);
  const [bytes] = (await once(worker, 'message')) as [Uint8Array];

  // An idle worker must not keep the process alive.
  worker.unref();
  idleWorker = worker;
  return Buffer.from(bytes);
}

/** Compiles one document at a time in a worker thread, so that a long one never delays bids. */
export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  const documentJson = JSON.stringify({
    ...document,
    blocks: document.blocks.map(toTemplateBlock),
  });
  const compilation = previousCompilation.then(() => compileInWorker(documentJson));
  previousCompilation = Promise.allSettled([compilation]);
  return compilation;
}
