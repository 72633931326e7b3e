import { formatRupees, normalizeDigits } from '@chit/domain';
import { formatPercent } from '@chit/locales';

export const CODE_LENGTH = 6;

const TIME_PATTERN = /^(\d{1,2})[:. ]?(\d{2})? ?(am|pm)$/;

/** Returns the text of an `AmountField` for `amountPaise`. */
export function formatAmountInput(amountPaise: number): string {
  return formatRupees(amountPaise).replace('₹', '');
}

/** Returns the text of a `PercentField` for `basisPoints`. */
export function formatPercentInput(basisPoints: number): string {
  return formatPercent(basisPoints).replace('%', '');
}

/** Returns the text of a `DateField` for a 'YYYY-MM-DD' date. */
export function formatDateInput(date: string): string {
  return date.split('-').reverse().join('/');
}

/** Returns the text of a `TimeField` for an 'HH:mm' time. */
export function formatTimeInput(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Parses a 12-hour time such as '6:30 pm' or '7 pm' into 'HH:mm'. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;

  const [, hourText, minutes = '00', meridiem] = match;
  const hour = Number(hourText);
  if (hour < 1 || hour > 12 || Number(minutes) > 59) return null;
  return `${String((hour % 12) + (meridiem === 'pm' ? 12 : 0)).padStart(2, '0')}:${minutes}`;
}

/**
 * Inserts the slashes of DD/MM/YYYY and keeps those that the user typed. A slash appears only
 * with the digit after it, so that backspace can remove it.
 */
export function insertDateSeparators(text: string): string {
  return normalizeDigits(text)
    .replace(/\D+/g, '/')
    .replace(/^\//, '')
    .replace(/^([0-3]\d|[4-9])(\d)/, '$1/$2')
    .replace(/^(\d+\/(?:[01]\d|[2-9]))(\d)/, '$1/$2');
}

/** Inserts the colon of a 12-hour time, and keeps one that the user typed. */
export function insertTimeSeparator(text: string): string {
  return normalizeDigits(text)
    .replace(/\D+/g, ':')
    .replace(/^(0\d|1[0-2]|1(?=[3-5])|[2-9])(\d)/, '$1:$2');
}

export function extractCodeDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
