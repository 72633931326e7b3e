import { expect, test } from 'vitest';

import { calculateRemovalRefund } from './removal-refund.ts';

const REMOVAL = { cashPaidPaise: 60_000_00, commissionPaise: 25_000_00 };

test('the default fee is the commission', () => {
  expect(calculateRemovalRefund(REMOVAL)).toEqual({ feePaise: 25_000_00, refundPaise: 35_000_00 });
});

test('the fee never exceeds the cash paid', () => {
  expect(calculateRemovalRefund({ ...REMOVAL, cashPaidPaise: 10_000_00 })).toEqual({
    feePaise: 10_000_00,
    refundPaise: 0,
  });
});

test('the operator can waive the fee', () => {
  expect(calculateRemovalRefund({ ...REMOVAL, requestedFeePaise: 0 }).refundPaise).toBe(60_000_00);
});

test('the operator cannot raise the fee', () => {
  expect(calculateRemovalRefund({ ...REMOVAL, requestedFeePaise: 30_000_00 }).feePaise).toBe(
    25_000_00,
  );
});

test('rejects a negative fee', () => {
  expect(() => calculateRemovalRefund({ ...REMOVAL, requestedFeePaise: -1 })).toThrow(RangeError);
});
