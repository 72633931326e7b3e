import { expect, test } from 'vitest';

import { toBusinessDate, toInstant } from '../dates/business-date.ts';
import { buildAuctionCalendar, listAuctionMonths, validateAuctionStart } from './schedule.ts';

const GROUP = {
  startDate: '2027-01-05',
  memberCount: 7,
  settledMonthCount: 1,
  foremanMonthNumber: 4,
};
const NOW = toInstant('2027-01-20', '10:00');

function createStart(monthNumber, date) {
  return { monthNumber, startsAt: toInstant(date, '18:00') };
}

test("omits the settled months, the foreman's month and the last month", () => {
  expect(listAuctionMonths(GROUP)).toEqual([2, 3, 5, 6]);
});

test('keeps the day of the month across February and a month without an auction', () => {
  const calendar = buildAuctionCalendar([1, 2, 3, 5], { date: '2027-01-31', time: '18:00' });

  const dates = calendar.map(({ startsAt }) => toBusinessDate(startsAt));
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-05-31']);
});

test.each([
  [2, '2027-02-20', null],
  [5, '2027-04-06', null],
  [4, '2027-04-05', 'MONTH_HAS_NO_AUCTION'],
  [2, '2027-01-19', 'AUCTION_START_IN_PAST'],
  [5, '2028-05-05', 'AUCTION_START_TOO_LATE'],
  [3, '2027-02-05', 'AUCTION_BEFORE_EARLIER_MONTH'],
  [5, '2027-04-05', 'AUCTION_BEFORE_EARLIER_MONTH'],
  [6, '2027-06-05', 'AUCTION_BEFORE_EARLIER_MONTH'],
  [2, '2027-03-05', 'AUCTION_AFTER_LATER_MONTH'],
])('validates month %i on %s as %s', (monthNumber, date, expected) => {
  const calendar = [createStart(2, '2027-02-05'), createStart(3, '2027-03-05')];

  expect(validateAuctionStart(GROUP, calendar, createStart(monthNumber, date), NOW)).toBe(expected);
});
