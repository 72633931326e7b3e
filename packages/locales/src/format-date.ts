import {
  isBusinessDate,
  type Language,
  toBusinessDate,
  toBusinessTime,
  toInstant,
} from '@chit/domain';

import { CALENDAR_NAMES, type DayPeriod } from './calendar-names.ts';

const NO_BREAK_SPACE = '\u00A0';

export const DATE_STYLES = [
  'date',
  'shortDate',
  'weekdayDate',
  'fullDate',
  'monthYear',
  'month',
  'time',
  'timeWithSeconds',
  'timeDigits',
  'dateTime',
] as const;
type DateStyle = (typeof DATE_STYLES)[number];

function parseInstant(value: string | Date): Date {
  const instant =
    typeof value === 'string' && isBusinessDate(value)
      ? toInstant(value, '00:00')
      : new Date(value);
  if (Number.isNaN(instant.getTime())) {
    throw new RangeError(`value (${String(value)}) must be a business date or an ISO instant`);
  }
  return instant;
}

function getDateFields(instant: Date, language: Language) {
  const names = CALENDAR_NAMES[language];
  // A date-only string parses as midnight UTC, so the UTC fields are the business date's.
  const date = new Date(toBusinessDate(instant));
  return {
    day: date.getUTCDate(),
    weekday: names.weekdays[date.getUTCDay()] ?? '',
    month: names.months[date.getUTCMonth()] ?? '',
    shortMonth: (names.shortMonths ?? names.months)[date.getUTCMonth()] ?? '',
    year: date.getUTCFullYear(),
  };
}

function getDayPeriod(hourOfDay: number): DayPeriod {
  if (hourOfDay < 4 || hourOfDay >= 20) return 'night';
  if (hourOfDay < 12) return 'morning';
  return hourOfDay < 16 ? 'afternoon' : 'evening';
}

/** Returns the word for the part of the day that contains `timeOfDay`, an 'HH:mm' time. */
export function formatDayPeriod(timeOfDay: string, language: Language): string {
  const hourOfDay = Number(timeOfDay.slice(0, 2));
  const { dayPeriods } = CALENDAR_NAMES[language];
  if (dayPeriods) return dayPeriods[getDayPeriod(hourOfDay)];
  return hourOfDay < 12 ? 'am' : 'pm';
}

function formatTimeDigits(instant: Date, { includesSeconds = false } = {}): string {
  const timeOfDay = toBusinessTime(instant);
  const seconds = includesSeconds ? `:${String(instant.getUTCSeconds()).padStart(2, '0')}` : '';
  return `${Number(timeOfDay.slice(0, 2)) % 12 || 12}:${timeOfDay.slice(3)}${seconds}`;
}

function formatTime(instant: Date, language: Language, { includesSeconds = false } = {}): string {
  const digits = formatTimeDigits(instant, { includesSeconds });
  const dayPeriod = formatDayPeriod(toBusinessTime(instant), language);
  return (language === 'en' ? [digits, dayPeriod] : [dayPeriod, digits]).join(NO_BREAK_SPACE);
}

/** Formats a business date, an ISO instant or a Date in India time. */
export function formatDate(
  value: string | Date,
  language: Language,
  style: DateStyle = 'date',
): string {
  const instant = parseInstant(value);
  const { day, weekday, month, shortMonth, year } = getDateFields(instant, language);
  const dayAndMonth = `${day}${NO_BREAK_SPACE}${shortMonth}`;

  switch (style) {
    case 'date':
      return `${dayAndMonth} ${year}`;
    case 'shortDate':
      return dayAndMonth;
    case 'weekdayDate':
      return `${weekday} ${dayAndMonth}`;
    case 'fullDate':
      return `${weekday} ${dayAndMonth} ${year}`;
    case 'monthYear':
      return `${month} ${year}`;
    case 'month':
      return month;
    case 'time':
      return formatTime(instant, language);
    case 'timeWithSeconds':
      return formatTime(instant, language, { includesSeconds: true });
    case 'timeDigits':
      return formatTimeDigits(instant, { includesSeconds: true });
    case 'dateTime':
      return `${dayAndMonth} ${year}, ${formatTime(instant, language)}`;
  }
}
