import { LANGUAGES } from '@chit/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { CALENDAR_NAMES } from './calendar-names.ts';
import { formatDate } from './format-date.ts';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['date', '9\u00A0Jan 2027'],
  ['shortDate', '9\u00A0Jan'],
  ['weekdayDate', 'Saturday 9\u00A0Jan'],
  ['monthYear', 'January 2027'],
  ['month', 'January'],
  ['time', '7:00\u00A0pm'],
  ['timeWithSeconds', '7:00:05\u00A0pm'],
  ['timeDigits', '7:00:05'],
  ['dateTime', '9\u00A0Jan 2027, 7:00\u00A0pm'],
])('formats the %s style as %s', (style, expected) => {
  expect(formatDate('2027-01-09T13:30:05Z', 'en', style)).toBe(expected);
});

test('shows India time on a phone set to Dubai', () => {
  vi.stubEnv('TZ', 'Asia/Dubai');

  expect(formatDate('2027-01-31T18:30:00Z', 'en', 'dateTime')).toBe(
    '1\u00A0Feb 2027, 12:00\u00A0am',
  );
});

test('keeps a business date unchanged west of UTC', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(formatDate('2027-02-01', 'en', 'date')).toBe('1\u00A0Feb 2027');
});

test('formats noon as 12:00 pm', () => {
  expect(formatDate(new Date('2027-01-09T06:30:00Z'), 'en', 'time')).toBe('12:00\u00A0pm');
});

test.each([
  ['03:59', 'இரவு\u00A03:59'],
  ['04:00', 'காலை\u00A04:00'],
  ['12:00', 'மதியம்\u00A012:00'],
  ['16:00', 'மாலை\u00A04:00'],
  ['20:00', 'இரவு\u00A08:00'],
])('names the day period of %s in Tamil', (timeOfDay, expected) => {
  expect(formatDate(`2027-01-09T${timeOfDay}:00+05:30`, 'ta', 'time')).toBe(expected);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'formats a time in %s without Latin letters',
  (language) => {
    expect(formatDate('2027-01-09T13:30:00Z', language, 'dateTime')).not.toMatch(/[a-z]/i);
  },
);

test('rejects a value that is not a date', () => {
  expect(() => formatDate('tomorrow', 'en', 'date')).toThrow('value (tomorrow)');
});

test.each(LANGUAGES)('%s has a distinct name for every month and weekday', (language) => {
  const { months, shortMonths = months, weekdays } = CALENDAR_NAMES[language];

  expect([months, shortMonths, weekdays].map((names) => new Set(names).size)).toEqual([12, 12, 7]);
});
