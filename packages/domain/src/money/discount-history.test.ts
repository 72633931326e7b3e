import { expect, test } from 'vitest';

import { summarizeComparableAuctions } from './discount-history.ts';

function buildTotal(chitValuePaise, discountPaise, overrides = {}) {
  return { chitValuePaise, discountPaise, quarterIndex: 0, auctionCount: 1, ...overrides };
}

test('includes exactly half and double the chit value, and nothing beyond', () => {
  const totals = [2_49_000_00, 2_50_000_00, 10_00_000_00, 10_01_000_00].map((chitValuePaise) =>
    buildTotal(chitValuePaise, 50_000_00),
  );

  expect(summarizeComparableAuctions(totals, 5_00_000_00)).toEqual([
    { quarterIndex: 0, auctionCount: 2, averageDiscountBasisPoints: 1250 },
  ]);
});

test('uses every chit value when none is similar', () => {
  const totals = [buildTotal(2_00_000_00, 40_000_00)];

  expect(summarizeComparableAuctions(totals, 50_00_000_00)).toEqual([
    { quarterIndex: 0, auctionCount: 1, averageDiscountBasisPoints: 2000 },
  ]);
});

test('gives each auction the same weight', () => {
  const totals = [
    buildTotal(5_00_000_00, 1_50_000_00, { auctionCount: 3 }),
    buildTotal(10_00_000_00, 3_00_000_00),
  ];

  const [quarter] = summarizeComparableAuctions(totals, 5_00_000_00);

  expect(quarter.averageDiscountBasisPoints).toBe(1500);
});

test('averages each quarter separately', () => {
  const totals = [
    buildTotal(5_00_000_00, 1_50_000_00),
    buildTotal(5_00_000_00, 30_000_00, { quarterIndex: 3 }),
  ];

  expect(summarizeComparableAuctions(totals, 5_00_000_00)).toMatchObject([
    { quarterIndex: 0, averageDiscountBasisPoints: 3000 },
    { quarterIndex: 3, averageDiscountBasisPoints: 600 },
  ]);
});
