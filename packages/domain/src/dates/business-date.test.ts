import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  addDays,
  countDaysBetween,
  isBusinessDate,
  toBusinessDate,
  toBusinessTime,
  toInstant,
} from './business-date.ts';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Asia/Dubai', 'America/New_York'])('on a device in %s', (timeZone) => {
  test('the business date changes at midnight in India', () => {
    vi.stubEnv('TZ', timeZone);

    expect(toBusinessDate(new Date('2027-01-31T18:29:59.999Z'))).toBe('2027-01-31');
    expect(toBusinessDate(new Date('2027-01-31T18:30:00Z'))).toBe('2027-02-01');
  });

  test('toInstant reads the time of day as India time', () => {
    vi.stubEnv('TZ', timeZone);

    expect(toInstant('2027-03-14', '02:30')).toEqual(new Date('2027-03-13T21:00:00Z'));
  });
});

test('toBusinessTime inverts toInstant', () => {
  expect(toBusinessTime(toInstant('2027-01-09', '19:05'))).toBe('19:05');
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is signed', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-09')).toBe(10);
  expect(countDaysBetween('2027-01-09', '2026-12-30')).toBe(-10);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-9', 'Invalid Date'])(
  '%s is not a business date',
  (text) => {
    expect(isBusinessDate(text)).toBe(false);
  },
);
