import { DAY_MS, toBusinessDate } from '@chit/domain';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const SERIAL_NUMBER_EPOCH_MS = Date.UTC(1899, 11, 30);

const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
const ZONED_TIMESTAMP = /^20\d\d-\d\d-\d\d[T ][\d:.]+ ?(Z|UTC|[+-]\d\d:?\d\d)$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_SUFFIX =
  /(t|,? (at )?)\d\d?(:\d\d|\.\d\d\.\d\d)[\d:.]*( ?[ap]m)?( ?(ist|z|utc|[+-]\d\d:?\d\d))?$/;
const DATE_FORMATS = [
  /^(?<day>\d\d?)[-/. ]+(?<month>\d\d?)[-/. ]+(?<year>(20)?\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,9})[-/., ']*(?<year>(20)?\d\d)$/,
  /^(?<month>[a-z]{3,9})[-/. ]+(?<day>\d\d?)(st|nd|rd|th)?[-/., ]+(?<year>(20)?\d\d)$/,
  /^(?<year>20\d\d)[-/. ](?<month>\d\d?|[a-z]{3,9})[-/. ](?<day>\d\d?)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>20\d\d)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
];

/**
 * Returns the date in India as 'YYYY-MM-DD', or null unless `text` is a date in 2000 to 2099.
 * Numeric dates are day first, as Indian banks write them.
 */
export function parseDateCell(text: string): string | null {
  if (SERIAL_NUMBER.test(text)) {
    return formatUtcDate(SERIAL_NUMBER_EPOCH_MS + Math.floor(Number(text)) * DAY_MS);
  }
  const date = parseCalendarDate(
    text.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, ''),
  );
  if (date === null || !ZONED_TIMESTAMP.test(text)) return date;
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? null : toBusinessDate(time);
}

/** Returns the only order in which a numeric date is valid, or null if it proves neither. */
export function detectDateOrder(text: string): 'dayFirst' | 'monthFirst' | null {
  const swappedText = text.replace(/^(\d\d?)([-/. ])(\d\d?)\b/, '$3$2$1');
  const isValidDayFirst = parseDateCell(text) !== null;
  const isValidMonthFirst = parseDateCell(swappedText) !== null;
  if (isValidDayFirst === isValidMonthFirst) return null;
  return isValidDayFirst ? 'dayFirst' : 'monthFirst';
}

function parseCalendarDate(text: string): string | null {
  const { day, month, year } =
    DATE_FORMATS.find((format) => format.test(text))?.exec(text)?.groups ?? {};
  if (!day || !month || !year) return null;

  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const timestampMs = Date.UTC(2000 + (Number(year) % 100), monthIndex, Number(day));
  // Date.UTC carries an out-of-range day or month over into another month.
  return new Date(timestampMs).getUTCMonth() === monthIndex ? formatUtcDate(timestampMs) : null;
}

function formatUtcDate(timestampMs: number): string | null {
  const date = new Date(timestampMs);
  const year = date.getUTCFullYear();
  return year >= 2000 && year <= 2099 ? date.toISOString().slice(0, 10) : null;
}
