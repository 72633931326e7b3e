import { expect, test } from 'vitest';

import { formatDecimalRupees, formatRupees } from './format-rupees.ts';

test.each([
  [0, '₹0'],
  [-0, '₹0'],
  [5, '₹0.05'],
  [999_00, '₹999'],
  [7_983_34, '₹7,983.34'],
  [4_25_000_00, '₹4,25,000'],
  [1_00_00_000_00, '₹1,00,00,000'],
  [-75_000_50, '-₹75,000.50'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test('rejects a fraction of a paisa', () => {
  expect(() => formatRupees(10.5)).toThrow('amountPaise (10.5)');
});

test('the decimal form has two decimals and no grouping', () => {
  expect(formatDecimalRupees(1_00_000_00)).toBe('100000.00');
});
