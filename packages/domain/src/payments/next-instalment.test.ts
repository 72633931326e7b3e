import { expect, test } from 'vitest';

import { calculateDueDate } from '../dates/due-date.ts';
import { getNextInstalment, isDueSoon } from './next-instalment.ts';

const START_DATE = '2027-01-10';

function buildTicket(outstandingAmountsPaise: number[], unconfirmedPaise = 0) {
  const instalments = outstandingAmountsPaise.map((outstandingPaise, index) => ({
    monthNumber: index + 1,
    dueDate: calculateDueDate(START_DATE, index + 1),
    grossPaise: 10_000_00,
    outstandingPaise,
  }));
  return { startDate: START_DATE, memberCount: 4, instalments, unconfirmedPaise };
}

test('merges all open instalments, and is due when the oldest is', () => {
  const ticket = buildTicket([0, 9_000_00, 9_200_00]);

  expect(getNextInstalment(ticket, '2027-03-09')).toEqual({
    state: 'Overdue',
    firstMonthNumber: 2,
    lastMonthNumber: 3,
    dueDate: '2027-02-10',
    amountPaise: 18_200_00,
  });
});

test.each([
  ['2027-03-06', 9_000_00],
  ['2027-03-07', 18_200_00],
])(
  'on %s, asks for %i paise of arrears and an instalment due on 10 March',
  (today, expectedPaise) => {
    const ticket = buildTicket([0, 9_000_00, 9_200_00]);

    expect(getNextInstalment(ticket, today).amountPaise).toBe(expectedPaise);
  },
);

test('leaves out what unconfirmed payments cover', () => {
  const ticket = buildTicket([0, 9_000_00, 9_200_00], 10_000_00);

  expect(getNextInstalment(ticket, '2027-03-09')).toMatchObject({
    state: 'Due',
    firstMonthNumber: 3,
    amountPaise: 8_200_00,
  });
});

test('is Pending when unconfirmed payments cover everything', () => {
  const ticket = buildTicket([0, 9_000_00], 9_000_00);

  expect(getNextInstalment(ticket, '2027-02-10').state).toBe('Pending');
});

test("is the next month's gross when everything is paid", () => {
  expect(getNextInstalment(buildTicket([0, 0]), '2027-02-10')).toMatchObject({
    state: 'Upcoming',
    dueDate: '2027-03-10',
    amountPaise: 10_000_00,
  });
});

test('is never due in the past while its auction is delayed', () => {
  expect(getNextInstalment(buildTicket([0, 0]), '2027-03-20').dueDate).toBe('2027-03-23');
});

test('is null once the last month is paid', () => {
  expect(getNextInstalment(buildTicket([0, 0, 0, 0]), '2027-04-10')).toBeNull();
});

test.each([
  ['2027-02-06', false],
  ['2027-02-07', true],
  ['2027-03-01', true],
])('on %s, isDueSoon is %s for an instalment due on 10 February', (today, expected) => {
  const instalment = getNextInstalment(buildTicket([0, 9_000_00]), today);

  expect(isDueSoon(instalment, today)).toBe(expected);
});
