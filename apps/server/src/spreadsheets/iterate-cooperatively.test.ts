import { expect, onTestFinished, test, vi } from 'vitest';

import { iterateCooperatively } from './iterate-cooperatively.ts';

test('lets the event loop run after each 5 ms of iteration', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const steps = [];
  setImmediate(() => steps.push('callback'));

  for await (const item of iterateCooperatively([1, 2, 3])) {
    steps.push(item);
    vi.advanceTimersByTime(3);
  }

  expect(steps).toEqual([1, 2, 'callback', 3]);
});
