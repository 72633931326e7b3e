import { expect, test } from 'vitest';

import { calculateBidLimits, calculateMinimumBid, validateBid } from './bid.ts';

const LIMITS = { commissionPaise: 25_000_00, capPaise: 2_00_000_00 };

/** Validates a bid by ticket 2 against a top bid by ticket 1. */
function validateAgainstTop(discountPaise, topDiscountPaise) {
  const topBid = { ticketNumber: 1, discountPaise: topDiscountPaise };
  return validateBid(LIMITS, [topBid], { ticketNumber: 2, discountPaise });
}

test('rounds the cap down to the rupee', () => {
  const terms = { chitValuePaise: 2_01_000_00, commissionBasisPoints: 500, capBasisPoints: 3333 };

  expect(calculateBidLimits(terms).capPaise).toBe(66_993_00);
});

test('rounds the first bid up when the commission includes paise', () => {
  expect(calculateMinimumBid({ ...LIMITS, commissionPaise: 9_547_50 }, null)).toBe(9_548_00);
});

test('accepts a first bid equal to the commission', () => {
  expect(validateBid(LIMITS, [], { ticketNumber: 1, discountPaise: 25_000_00 })).toBeNull();
});

test('rejects a first bid below the commission', () => {
  expect(validateBid(LIMITS, [], { ticketNumber: 1, discountPaise: 24_999_00 })).toBe(
    'BID_BELOW_COMMISSION',
  );
});

test('accepts a bid exactly ₹500 above the top bid', () => {
  expect(validateAgainstTop(40_500_00, 40_000_00)).toBeNull();
});

test('rejects a bid less than ₹500 above the top bid', () => {
  expect(validateAgainstTop(40_499_00, 40_000_00)).toBe('BID_STEP_TOO_SMALL');
});

test.each([41_000_50, NaN])('rejects %d paise as not whole rupees', (discountPaise) => {
  expect(validateAgainstTop(discountPaise, 40_000_00)).toBe('BID_NOT_WHOLE_RUPEES');
});

test('rejects a bid above the cap', () => {
  expect(validateAgainstTop(2_00_001_00, 40_000_00)).toBe('BID_ABOVE_CAP');
});

test('exempts a bid at the cap from the step', () => {
  expect(validateAgainstTop(2_00_000_00, 1_99_900_00)).toBeNull();
});

test("accepts a bid that ties another ticket's at the cap", () => {
  expect(validateAgainstTop(2_00_000_00, 2_00_000_00)).toBeNull();
});

test('rejects a second bid at the cap by one ticket', () => {
  const bid = { ticketNumber: 1, discountPaise: 2_00_000_00 };

  expect(validateBid(LIMITS, [bid], bid)).toBe('BID_CAP_ALREADY_PLACED');
});
