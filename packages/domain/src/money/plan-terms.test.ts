import { expect, test } from 'vitest';

import { calculateGrossInstalment, isValidCap, validatePlanTerms } from './plan-terms.ts';

const TERMS = { chitValuePaise: 5_00_000_00, memberCount: 50, commissionBasisPoints: 500 };

test.each([2_00_000_00, 1_00_00_000_00])('accepts a value of %i paise', (chitValuePaise) => {
  expect(validatePlanTerms({ ...TERMS, chitValuePaise })).toBeNull();
});

test.each([
  [{ chitValuePaise: 1_99_000_00 }, 'PLAN_VALUE_OUT_OF_RANGE'],
  [{ chitValuePaise: 1_00_01_000_00 }, 'PLAN_VALUE_OUT_OF_RANGE'],
  [{ chitValuePaise: 5_00_500_00 }, 'PLAN_VALUE_NOT_WHOLE_THOUSANDS'],
  [{ memberCount: 1 }, 'PLAN_MEMBER_COUNT_OUT_OF_RANGE'],
  [{ memberCount: 30 }, 'PLAN_VALUE_NOT_DIVISIBLE'],
  [{ commissionBasisPoints: 501 }, 'PLAN_COMMISSION_OUT_OF_RANGE'],
])('refuses %o with %s', (overrides, expected) => {
  expect(validatePlanTerms({ ...TERMS, ...overrides })).toBe(expected);
});

test('accepts a value below ₹2 lakh for an imported group', () => {
  expect(
    validatePlanTerms({ ...TERMS, chitValuePaise: 50_000_00 }, { isImported: true }),
  ).toBeNull();
});

test.each([
  [500, false],
  [501, true],
  [4000, true],
  [4001, false],
])(
  'isValidCap for %i basis points, with a commission of 500, is %s',
  (capBasisPoints, expected) => {
    expect(isValidCap({ commissionBasisPoints: 500, capBasisPoints })).toBe(expected);
  },
);

test('the gross instalment of ₹5 lakh among 50 members is ₹10,000', () => {
  expect(calculateGrossInstalment(TERMS)).toBe(10_000_00);
});

test('rejects a gross instalment that is not whole paise', () => {
  expect(() => calculateGrossInstalment({ ...TERMS, memberCount: 30 })).toThrow('memberCount (30)');
});
