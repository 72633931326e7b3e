import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createTaskQueue } from './task-queue.ts';

test('runs at most maximumRunningCount tasks at once', async () => {
  const enqueueTask = createTaskQueue({ maximumRunningCount: 2, maximumWaitingCount: 10 });
  const runningCounts: number[] = [];
  let runningCount = 0;
  async function runTask() {
    runningCount += 1;
    runningCounts.push(runningCount);
    await setImmediate();
    runningCount -= 1;
  }

  await Promise.all(Array.from({ length: 5 }, () => enqueueTask(runTask)));

  expect(runningCounts).toEqual([1, 2, 2, 2, 2]);
});

test('refuses a task when the queue is full', async () => {
  const enqueueTask = createTaskQueue({ maximumRunningCount: 1, maximumWaitingCount: 1 });

  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => enqueueTask(setImmediate)),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'SERVICE_UNAVAILABLE' } },
  ]);
});

test('releases the slot of a task that rejects', async () => {
  const enqueueTask = createTaskQueue({ maximumRunningCount: 1, maximumWaitingCount: 0 });
  await Promise.allSettled([enqueueTask(() => Promise.reject(new Error('task failed')))]);

  const result = await enqueueTask(async () => 'result');

  expect(result).toBe('result');
});
