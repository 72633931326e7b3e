import { expect, test } from 'vitest';

import { getFinancialYear } from './financial-year.ts';

test('the financial year changes on 1 April', () => {
  expect(getFinancialYear('2027-03-31')).toBe('2026-27');
  expect(getFinancialYear('2027-04-01')).toBe('2027-28');
});
