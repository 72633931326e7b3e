import { expect, test } from 'vitest';

import { parsePercent } from './parse-percent.ts';

test.each([
  ['5', 500],
  ['0', 0],
  ['4.35', 435],
  [' 2.5 % ', 250],
  ['४०', 4000],
])('parses %j as %i basis points', (text, expectedBasisPoints) => {
  expect(parsePercent(text)).toBe(expectedBasisPoints);
});

test.each(['', '-5', '4.125', '1e1', '4,5'])('rejects %j', (text) => {
  expect(parsePercent(text)).toBeNull();
});
