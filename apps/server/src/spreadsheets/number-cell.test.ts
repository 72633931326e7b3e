import { expect, test } from 'vitest';

import { parseAmountCell, parseSignedAmountCell } from './number-cell.ts';

test.each([
  ['1,42,750.50', 1_42_750_50],
  ['142,750.5', 1_42_750_50],
  ['Rs.1,00,000/-', 1_00_000_00],
  ['8500 INR', 8_500_00],
  ['.50', 50],
  ['116965.64000000001', 1_16_965_64],
  ['19.989999999999998', 19_99],
  ['+8500', 8_500_00],
  ['8,500.00 Cr.', 8_500_00],
  ['8,500.00(Cr)', 8_500_00],
])('reads %s as %i paise', (text, expectedPaise) => {
  expect(parseSignedAmountCell(text)).toBe(expectedPaise);
});

test.each(['-8500', '₹ -8,500', '8500.00-', '(8,500.00)', '8,500.00Dr'])(
  'reads %s as negative',
  (text) => {
    expect(parseSignedAmountCell(text)).toBe(-8_500_00);
  },
);

test.each(['', '-', '0.00', '-0.00', 'N/A', '₹ -'])('reads "%s" as zero', (text) => {
  expect(parseSignedAmountCell(text)).toBe(0);
});

test.each(['1.234', '8500,00', '8.500,00', '1e3', '85OO', '#ERROR!', '$85'])(
  'returns null for %s',
  (text) => {
    expect(parseSignedAmountCell(text)).toBeNull();
  },
);

test('parseAmountCell returns null for a negative amount', () => {
  expect(parseAmountCell('-8500')).toBeNull();
});
