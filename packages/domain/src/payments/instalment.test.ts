import { expect, test } from 'vitest';

import { allocatePayments, getInstalmentState } from './instalment.ts';

const INSTALMENT = {
  netPaise: 9_000_00,
  paidPaise: 0,
  dueDate: '2027-01-10',
  hasPendingPayment: false,
};
const NETS_PAISE = [10_000_00, 9_000_00, 9_200_00];

test('an unpaid instalment is Due during the grace period', () => {
  expect(getInstalmentState(INSTALMENT, '2027-01-15')).toBe('Due');
});

test('an instalment that is one paisa short becomes Overdue', () => {
  expect(getInstalmentState({ ...INSTALMENT, paidPaise: 8_999_99 }, '2027-01-16')).toBe('Overdue');
});

test('Pending takes precedence over Overdue', () => {
  expect(getInstalmentState({ ...INSTALMENT, hasPendingPayment: true }, '2027-01-16')).toBe(
    'Pending',
  );
});

test('Paid takes precedence over Pending', () => {
  const instalment = { ...INSTALMENT, paidPaise: 9_000_00, hasPendingPayment: true };

  expect(getInstalmentState(instalment, '2027-01-16')).toBe('Paid');
});

test('allocates money to the oldest instalment first', () => {
  expect(allocatePayments(12_000_00, NETS_PAISE)).toEqual([10_000_00, 2_000_00, 0]);
});

test('leaves an excess unallocated', () => {
  expect(allocatePayments(30_000_00, NETS_PAISE)).toEqual(NETS_PAISE);
});
