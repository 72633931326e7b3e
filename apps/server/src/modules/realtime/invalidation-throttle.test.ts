import { PassThrough } from 'node:stream';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createInvalidationThrottle } from './invalidation-throttle.ts';

test('reduces a burst to one immediate and one trailing invalidation', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const connection = { socket: { bufferedAmount: 0, send: vi.fn() }, stream: new PassThrough() };
  const sendThrottledInvalidation = createInvalidationThrottle();

  for (let index = 0; index < 1000; index += 1) sendThrottledInvalidation(connection);
  const immediateCount = connection.socket.send.mock.calls.length;
  vi.runAllTimers();

  expect(immediateCount).toBe(1);
  expect(connection.socket.send).toHaveBeenCalledTimes(2);
});
