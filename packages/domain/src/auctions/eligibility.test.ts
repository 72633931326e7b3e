import { expect, test } from 'vitest';

import { getBidIneligibility } from './eligibility.ts';

const TICKET = { status: 'NPS', isOverdue: false, isPledged: false };

test('an NPS ticket that is neither Overdue nor pledged can bid', () => {
  expect(getBidIneligibility(TICKET)).toBeNull();
});

test.each([
  [{ status: 'SB' }, 'TICKET_PRIZED'],
  [{ status: 'PS', isOverdue: true }, 'TICKET_PRIZED'],
  [{ isOverdue: true }, 'TICKET_OVERDUE'],
  [{ isPledged: true }, 'TICKET_PLEDGED'],
])('refuses %o with %s', (overrides, expected) => {
  expect(getBidIneligibility({ ...TICKET, ...overrides })).toBe(expected);
});
