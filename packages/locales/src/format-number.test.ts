import { expect, test } from 'vitest';

import { formatLakhs, formatPercent } from './format-number.ts';

test.each([
  [2_00_000_00, '₹2 lakh'],
  [2_50_000_00, '₹2.5 lakh'],
  [10_05_000_00, '₹10.05 lakh'],
  [1_00_00_000_00, '₹1 crore'],
])('abbreviates %i paise as %s', (amountPaise, expected) => {
  expect(formatLakhs(amountPaise, 'en')).toBe(expected);
});

test('writes an amount below one lakh in full', () => {
  expect(formatLakhs(50_000_00, 'en')).toBe('₹50,000');
});

test('writes an amount in full rather than rounding it', () => {
  expect(formatLakhs(4_20_500_00, 'en')).toBe('₹4,20,500');
});

test('inflects the unit in Telugu', () => {
  expect(formatLakhs(1_00_000_00, 'te')).toBe('₹1 లక్ష');
  expect(formatLakhs(5_00_000_00, 'te')).toBe('₹5 లక్షలు');
});

test.each([
  [4000, '40%'],
  [450, '4.5%'],
  [5, '0.05%'],
  [0, '0%'],
])('formats %i basis points as %s', (basisPoints, expected) => {
  expect(formatPercent(basisPoints)).toBe(expected);
});
