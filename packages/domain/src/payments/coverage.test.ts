import { expect, test } from 'vitest';

import { calculateCoverage } from './coverage.ts';

const INSTALMENTS = [
  { monthNumber: 4, paidPaise: 1_000_00, outstandingPaise: 8_000_00 },
  { monthNumber: 5, paidPaise: 0, outstandingPaise: 9_200_00 },
];

test('covers only the oldest instalment with a part payment', () => {
  const coverage = calculateCoverage(INSTALMENTS, 5_000_00);

  expect(coverage).toEqual({ firstMonthNumber: 4, lastMonthNumber: 4, paidEarlierPaise: 1_000_00 });
});

test('reaches the next instalment with one paisa more than the oldest', () => {
  const coverage = calculateCoverage(INSTALMENTS, 8_000_01);

  expect(coverage).toMatchObject({ firstMonthNumber: 4, lastMonthNumber: 5 });
});

test('starts where the preceding unconfirmed money ends', () => {
  const coverage = calculateCoverage(INSTALMENTS, 7_200_00, 10_000_00);

  expect(coverage).toEqual({ firstMonthNumber: 5, lastMonthNumber: 5, paidEarlierPaise: 2_000_00 });
});

test('covers no month when nothing is outstanding', () => {
  const coverage = calculateCoverage([], 5_000_00);

  expect(coverage).toEqual({ firstMonthNumber: null, lastMonthNumber: null, paidEarlierPaise: 0 });
});
