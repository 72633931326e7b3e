/**
 * A business date is a 'YYYY-MM-DD' string in India time, so two of them compare as strings.
 * The offset is fixed because dayjs's timezone plugin gives different results on Hermes and Node.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { DAY_MS, MINUTE_MS } from './durations.ts';

dayjs.extend(utc);

const INDIA_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Both dates are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** Avoids dayjs's slow `format`, because every bid and every listed instalment needs a date. */
function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns whether `text` is in 'YYYY-MM-DD' format and names a day that exists. */
export function isBusinessDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

export function toBusinessDate(time: Date): string {
  return formatUtcDate(time.getTime() + INDIA_OFFSET_MINUTES * MINUTE_MS);
}

/** Returns the time of day in India as 'HH:mm'. */
export function toBusinessTime(time: Date): string {
  return dayjs.utc(time).add(INDIA_OFFSET_MINUTES, 'minute').format('HH:mm');
}

/** Returns the instant at which it is `timeOfDay` ('HH:mm') on `date` in India. */
export function toInstant(date: string, timeOfDay: string): Date {
  return dayjs.utc(`${date}T${timeOfDay}`).subtract(INDIA_OFFSET_MINUTES, 'minute').toDate();
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps the day to the end of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** The result is negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

/** Returns the first and the last day of the calendar month of `date`. */
export function getMonthRange(date: string): DateRange {
  return {
    fromDate: dayjs.utc(date).startOf('month').format(DATE_FORMAT),
    toDate: dayjs.utc(date).endOf('month').format(DATE_FORMAT),
  };
}
