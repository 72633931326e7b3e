import { expect, test } from 'vitest';

import { toInstant } from '../dates/business-date.ts';
import { getDueAlertType, listLocalReminders } from './due-reminder.ts';

const DUE_DATE = '2027-02-01';

test.each([
  ['2027-01-28', null],
  ['2027-01-29', 'instalmentDueSoon'],
  ['2027-01-31', 'instalmentDueSoon'],
  ['2027-02-01', 'instalmentDueToday'],
  ['2027-02-02', null],
  ['2027-02-06', null],
  ['2027-02-07', 'instalmentOverdue'],
])('on %s the alert for an instalment due on 1 February is %s', (today, expectedType) => {
  expect(getDueAlertType(DUE_DATE, today)).toBe(expectedType);
});

test('lists local reminders on three evenings, in India time', () => {
  expect(listLocalReminders(DUE_DATE, toInstant('2027-01-09', '10:00'))).toEqual([
    { type: 'dueTomorrow', triggerAt: new Date('2027-01-31T12:30:00Z') },
    { type: 'dueToday', triggerAt: new Date('2027-02-01T12:30:00Z') },
    { type: 'graceEndsTomorrow', triggerAt: new Date('2027-02-05T12:30:00Z') },
  ]);
});

test('omits local reminders whose time has passed', () => {
  const reminders = listLocalReminders(DUE_DATE, toInstant(DUE_DATE, '18:00'));

  expect(reminders).toMatchObject([{ type: 'graceEndsTomorrow' }]);
});
