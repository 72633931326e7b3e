import { expect, test } from 'vitest';

import { findUpiAddress } from './upi-address.ts';

test.each([
  ['UPI-PAYER A-919000000001@YBL-SBIN0000001-006516300001', '919000000001@ybl'],
  ['UPI-PAYER A-PAYER.A-1@OKAXIS-UTIB0000001', 'payer.a-1@okaxis'],
  ['UPI/700411112222/gpay-1123@okbizaxis/Axis Bank', 'gpay-1123@okbizaxis'],
])('finds the address in %s', (narration, expectedAddress) => {
  expect(findUpiAddress(undefined, narration)).toBe(expectedAddress);
});

test.each(['UPI/**0002@oksbi/UPI', 'UPI/XXXXXX0002@ybl', 'UPI/payera@', 'CASH'])(
  'returns null for %s',
  (narration) => {
    expect(findUpiAddress(undefined, narration)).toBeNull();
  },
);

test('prefers the address column to the narration', () => {
  expect(findUpiAddress('Payer-A@okaxis', 'Paid to chits@okhdfcbank')).toBe('payer-a@okaxis');
});
