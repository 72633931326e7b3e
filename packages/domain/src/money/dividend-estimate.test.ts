import { expect, test } from 'vitest';

import { estimateDividend } from './dividend-estimate.ts';

const TERMS = { chitValuePaise: 10_00_000_00, memberCount: 20, commissionBasisPoints: 500 };
/** Five months with a dividend of ₹12,500 each. */
const FIRST_QUARTER = { quarterIndex: 0, averageDiscountBasisPoints: 3000, auctionCount: 12 };

test('returns null without history', () => {
  expect(estimateDividend(TERMS, [])).toBeNull();
});

test('sums only the quarters that have history', () => {
  const secondQuarter = { quarterIndex: 1, averageDiscountBasisPoints: 1500, auctionCount: 3 };

  expect(estimateDividend(TERMS, [FIRST_QUARTER, secondQuarter])).toEqual({
    totalDividendPaise: 87_500_00,
    monthlyDividendPaise: 4_375_00,
    auctionCount: 15,
  });
});

test('the last month adds no dividend', () => {
  const estimate = estimateDividend(TERMS, [{ ...FIRST_QUARTER, quarterIndex: 3 }]);

  expect(estimate.totalDividendPaise).toBe(50_000_00);
});

test("the foreman's month adds no dividend", () => {
  const estimate = estimateDividend({ ...TERMS, foremanMonthNumber: 2 }, [FIRST_QUARTER]);

  expect(estimate.totalDividendPaise).toBe(50_000_00);
});

test("limits the average discount to the group's cap", () => {
  const estimate = estimateDividend({ ...TERMS, capBasisPoints: 1500 }, [FIRST_QUARTER]);

  expect(estimate.totalDividendPaise).toBe(25_000_00);
});

test('an average discount below the commission adds no dividend', () => {
  const estimate = estimateDividend(TERMS, [{ ...FIRST_QUARTER, averageDiscountBasisPoints: 400 }]);

  expect(estimate.totalDividendPaise).toBe(0);
});
