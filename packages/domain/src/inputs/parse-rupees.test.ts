import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatRupees } from '../money/format-rupees.ts';
import { parseRupees } from './parse-rupees.ts';

test.each([
  ['19.99', 19_99],
  ['19.9', 19_90],
  ['500.', 500_00],
  ['0', 0],
  ['Rs. 1,00,000/-', 1_00_000_00],
  ['INR 100,000.00', 1_00_000_00],
  [' ₹ 40,500 ', 40_500_00],
  ['40 500', 40_500_00],
])('parses %j as %i paise', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

test.each(['९०५', '௯௦௫', '౯౦౫', '೯೦೫', '൯൦൫'])('parses the Indic digits %s', (text) => {
  expect(parseRupees(text)).toBe(905_00);
});

test.each(['', '₹', '1.234', '1e3', '-500', '19,99', '1.2.3', '0x10', '5 lakh', '9'.repeat(20)])(
  'rejects %j',
  (text) => {
    expect(parseRupees(text)).toBeNull();
  },
);

test('inverts formatRupees', async () => {
  await fc.assert(
    fc.property(fc.maxSafeNat(), (amountPaise) => {
      expect(parseRupees(formatRupees(amountPaise))).toBe(amountPaise);
    }),
    { seed: 1982, numRuns: 500 },
  );
});
