import { expect, test } from 'vitest';

import { formatCountdown } from './countdown.ts';

test.each([
  [20_000, '00:20'],
  [1, '00:01'],
  [59_001, '01:00'],
  [3_725_000, '1:02:05'],
  [-500, '00:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
