import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import chitTables from '../../../../test/fixtures/chit-tables.json' with { type: 'json' };
import { sumPaise } from './paise.ts';
import { calculateCommission, calculateGrossInstalment } from './plan-terms.ts';
import { calculateForemanSettlement, calculateSettlement } from './settlement.ts';

const TERMS = { chitValuePaise: 5_00_000_00, memberCount: 50, commissionBasisPoints: 500 };

function toTerms({ chitValueRupees, memberCount, commissionBasisPoints }) {
  return { chitValuePaise: chitValueRupees * 100, memberCount, commissionBasisPoints };
}

test('settles a ₹75,000 discount on a ₹5 lakh chit', () => {
  expect(calculateSettlement(TERMS, 75_000_00)).toEqual({
    commissionPaise: 25_000_00,
    prizePaise: 4_25_000_00,
    dividendPaise: 1_000_00,
    remainderPaise: 0,
    nextInstalmentPaise: 9_000_00,
  });
});

test('rounds the dividend down and reports the remainder', () => {
  const terms = { chitValuePaise: 3_00_000_00, memberCount: 30, commissionBasisPoints: 500 };

  expect(calculateSettlement(terms, 75_500_00)).toMatchObject({
    dividendPaise: 201_666,
    remainderPaise: 20,
  });
});

test.each([24_999_99, 2_00_000_01, 7_500_000.5, NaN])(
  'rejects a discount of %d paise',
  (discountPaise) => {
    expect(() => calculateSettlement(TERMS, discountPaise)).toThrow(
      `discountPaise (${discountPaise})`,
    );
  },
);

test("the foreman's month pays the whole value and no dividend", () => {
  expect(calculateForemanSettlement(TERMS)).toEqual({
    commissionPaise: 0,
    prizePaise: 5_00_000_00,
    dividendPaise: 0,
    remainderPaise: 0,
    nextInstalmentPaise: 10_000_00,
  });
});

test('prize, commission, dividends and remainder sum to the chit value', async () => {
  const auctions = fc
    .record({
      instalmentThousands: fc.integer({ min: 1, max: 80 }),
      memberCount: fc.integer({ min: 2, max: 120 }),
      commissionBasisPoints: fc.integer({ min: 0, max: 500 }),
    })
    .map((plan) => ({
      ...plan,
      chitValuePaise: plan.instalmentThousands * 1_000_00 * plan.memberCount,
    }))
    .chain((terms) =>
      fc.tuple(
        fc.constant(terms),
        fc.integer({ min: calculateCommission(terms), max: (terms.chitValuePaise * 2) / 5 }),
      ),
    );

  await fc.assert(
    fc.property(auctions, ([terms, discountPaise]) => {
      const { prizePaise, commissionPaise, dividendPaise, remainderPaise } = calculateSettlement(
        terms,
        discountPaise,
      );

      const totalPaise =
        prizePaise + commissionPaise + dividendPaise * terms.memberCount + remainderPaise;
      expect(totalPaise).toBe(terms.chitValuePaise);
    }),
    { seed: 1982, numRuns: 500 },
  );
});

describe.each([...chitTables.workedExamples, chitTables.fullTerm])('$source', (table) => {
  test.each(table.rows)('matches the published row for a discount of ₹$discountRupees', (row) => {
    const settlement = calculateSettlement(toTerms(table), row.discountRupees * 100);

    expect(settlement).toMatchObject({
      dividendPaise: row.dividendRupees * 100,
      nextInstalmentPaise: row.nextInstalmentRupees * 100,
      ...(row.prizeRupees && { prizePaise: row.prizeRupees * 100 }),
    });
  });
});

test('matches the totals of the published 20-month chart', () => {
  const { fullTerm } = chitTables;
  const terms = toTerms(fullTerm);

  const settlements = [
    calculateForemanSettlement(terms),
    ...fullTerm.rows.map((row) => calculateSettlement(terms, row.discountRupees * 100)),
  ];

  const netsPaise = [
    calculateGrossInstalment(terms),
    ...settlements.map((month) => month.nextInstalmentPaise),
  ];
  expect(sumPaise(netsPaise)).toBe(fullTerm.totalPaidRupees * 100);
  expect(sumPaise(settlements.map((month) => month.dividendPaise))).toBe(
    fullTerm.totalDividendRupees * 100,
  );
});
