import { expect, test } from 'vitest';

import chitTables from '../../../../test/fixtures/chit-tables.json' with { type: 'json' };
import { calculateGst, calculatePayout } from './payout.ts';
import { calculateSettlement } from './settlement.ts';

const PRIZE = {
  prizePaise: 4_25_000_00,
  commissionPaise: 25_000_00,
  gstBasisPoints: 1800,
  overduePaise: 0,
};

test('rounds GST half up to the rupee', () => {
  expect(calculateGst(10_024_99, 1800)).toBe(1_804_00);
  expect(calculateGst(10_025_00, 1800)).toBe(1_805_00);
});

test('deducts GST on the commission from the prize', () => {
  expect(calculatePayout(PRIZE)).toEqual({
    gstPaise: 4_500_00,
    payoutPaise: 4_20_500_00,
    setOffPaise: 0,
    transferPaise: 4_20_500_00,
  });
});

test('a set-off reduces the transfer but not the payout', () => {
  expect(calculatePayout({ ...PRIZE, overduePaise: 9_000_00 })).toMatchObject({
    payoutPaise: 4_20_500_00,
    setOffPaise: 9_000_00,
    transferPaise: 4_11_500_00,
  });
});

test('limits the set-off to the payout', () => {
  expect(calculatePayout({ ...PRIZE, overduePaise: 4_50_000_00 })).toMatchObject({
    setOffPaise: 4_20_500_00,
    transferPaise: 0,
  });
});

test('matches the published example with tax', () => {
  const table = chitTables.workedExamples.find((example) => example.taxBasisPoints);
  const [row] = table.rows;
  const settlement = calculateSettlement(
    { ...table, chitValuePaise: table.chitValueRupees * 100 },
    row.discountRupees * 100,
  );

  const payout = calculatePayout({
    ...settlement,
    gstBasisPoints: table.taxBasisPoints,
    overduePaise: 0,
  });

  expect(payout).toMatchObject({
    gstPaise: row.taxRupees * 100,
    payoutPaise: row.payoutRupees * 100,
  });
});
