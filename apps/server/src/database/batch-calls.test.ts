import { expect, test, vi } from 'vitest';

import { batchCalls } from './batch-calls.ts';

const context = { database: {} };

function createDoubler() {
  const runBatch = vi.fn(async (_context, inputs) => inputs.map((input) => input * 2));
  const listBatches = () => runBatch.mock.calls.map(([, inputs]) => inputs);
  return { doubleNumber: batchCalls(runBatch), runBatch, listBatches };
}

test('runs concurrent calls as one batch', async () => {
  const { doubleNumber, listBatches } = createDoubler();

  const outputs = await Promise.all([doubleNumber(context, 1), doubleNumber(context, 2)]);

  expect(outputs).toEqual([2, 4]);
  expect(listBatches()).toEqual([[1, 2]]);
});

test('runs a repeated call again', async () => {
  const { doubleNumber, listBatches } = createDoubler();

  await doubleNumber(context, 1);
  await doubleNumber(context, 1);

  expect(listBatches()).toEqual([[1], [1]]);
});

test("keeps a transaction's calls in a batch of their own", async () => {
  const { doubleNumber, listBatches } = createDoubler();
  const transaction = { database: {} };

  await Promise.all([doubleNumber(context, 1), doubleNumber(transaction, 2)]);

  expect(listBatches()).toEqual([[1], [2]]);
});

test('starts the next batch although the previous one never ends', async () => {
  const { doubleNumber, runBatch, listBatches } = createDoubler();
  runBatch.mockReturnValueOnce(Promise.withResolvers().promise);
  void doubleNumber(context, 1);
  await expect.poll(listBatches).toEqual([[1]]);

  expect(await doubleNumber(context, 2)).toBe(4);
});

test('rejects only the calls of the batch that failed', async () => {
  const { doubleNumber, runBatch } = createDoubler();
  runBatch.mockRejectedValueOnce(new Error('connection lost'));

  await expect(doubleNumber(context, 1)).rejects.toThrow('connection lost');
  expect(await doubleNumber(context, 2)).toBe(4);
});
