import { expect, test } from 'vitest';

import {
  calculateDueDate,
  calculateNextDueDate,
  getLatestOverdueDueDate,
  isOverdue,
} from './due-date.ts';

test('the due day does not drift after February', () => {
  const dueDates = [1, 2, 3, 4].map((monthNumber) => calculateDueDate('2027-01-31', monthNumber));

  expect(dueDates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('rejects month 0', () => {
  expect(() => calculateDueDate('2027-01-31', 0)).toThrow('monthNumber (0)');
});

test('a timely settlement keeps the scheduled due date', () => {
  const instalment = { startDate: '2027-01-10', monthNumber: 2, settledDate: '2027-01-15' };

  expect(calculateNextDueDate(instalment)).toBe('2027-02-10');
});

test('a late settlement leaves 3 days to pay', () => {
  const instalment = { startDate: '2027-01-10', monthNumber: 2, settledDate: '2027-02-08' };

  expect(calculateNextDueDate(instalment)).toBe('2027-02-11');
});

test('an instalment is Overdue from the sixth day after its due date', () => {
  expect(isOverdue('2027-01-10', '2027-01-15')).toBe(false);
  expect(isOverdue('2027-01-10', '2027-01-16')).toBe(true);
});

test('the Overdue cutoff is six days before today', () => {
  expect(getLatestOverdueDueDate('2027-01-03')).toBe('2026-12-28');
});
