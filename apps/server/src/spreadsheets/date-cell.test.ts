import { expect, test } from 'vitest';

import { detectDateOrder, parseDateCell } from './date-cell.ts';

test.each([
  '04/01/2027',
  '4/1/27',
  '04-01-2027',
  '04.01.2027',
  '04.01.27',
  '4 Jan 2027',
  '04-JAN-27',
  '04JAN2027',
  '4th January, 2027',
  "4 Jan '27",
  'Jan 4, 2027',
  'Monday, 4 January 2027',
  '2027-01-04',
  '2027/1/4',
  '04012027',
  '20270104',
  '04-01-2027 23:59:10',
  '04/01/2027, 9:05 PM',
  '04-01-27 21.45.15',
  '2027-01-04T23:30:00',
  '2027-01-04 23:30:00 IST',
  '46391',
  '46391.99',
])('reads %s as 4 January 2027', (text) => {
  expect(parseDateCell(text)).toBe('2027-01-04');
});

test('converts a timestamp with a zone to the date in India', () => {
  expect(parseDateCell('2027-01-31T18:30:00Z')).toBe('2027-02-01');
});

test.each([
  '',
  '29/02/2027',
  '00/01/2027',
  '01/13/2027',
  '4 Foo 2027',
  '04/01',
  '04/01/1927',
  '100000',
  '12345',
  '########',
  '2027-01-04T99:00:00Z',
])('returns null for "%s"', (text) => {
  expect(parseDateCell(text)).toBeNull();
});

test.each([
  ['13/01/2027', 'dayFirst'],
  ['1/13/27 10:00', 'monthFirst'],
  ['01/02/2027', null],
  ['13 Jan 2027', null],
  ['2027-01-13', null],
])('the date order of %s is %s', (text, expectedOrder) => {
  expect(detectDateOrder(text)).toBe(expectedOrder);
});
