import { expect, test } from 'vitest';

import { isAccountCleared, listGroupRequirements } from './group-requirements.ts';

test('accepts opening on the start date itself', () => {
  const group = { status: 'Draft', startDate: '2027-02-05', certificates: [] };

  const requirements = listGroupRequirements(group, '2027-02-05');

  expect(requirements).toContainEqual({ type: 'StartDate', isMet: true });
});

test('does not clear an account whose unpaid prize equals its unpaid instalments', () => {
  expect(isAccountCleared({ balancePaise: 0, outstandingPaise: 3_00_000_00 })).toBe(false);
});
