import { expect, test } from 'vitest';

import { iterateCooperatively } from './iterate-cooperatively.ts';

test('lets the event loop run before a long iteration ends', async () => {
  let hasCallbackRun = false;
  setImmediate(() => (hasCallbackRun = true));

  let lastIndex = 0;
  for await (const index of iterateCooperatively(Array(10_000_000).keys())) {
    lastIndex = index;
    if (hasCallbackRun) break;
  }

  expect(lastIndex).toBeLessThan(9_999_999);
});
