import { expect, test } from 'vitest';

import { calculateRemainingLiability } from './surety.ts';

const TERMS = { chitValuePaise: 5_00_000_00, memberCount: 50 };

test('adds the gross of every later month to what is outstanding', () => {
  expect(calculateRemainingLiability({ ...TERMS, settledMonthCount: 1 }, 9_000_00)).toBe(
    4_89_000_00,
  );
});

test('counts only what is outstanding once the last month is settled', () => {
  expect(calculateRemainingLiability({ ...TERMS, settledMonthCount: 50 }, 500_00)).toBe(500_00);
});
