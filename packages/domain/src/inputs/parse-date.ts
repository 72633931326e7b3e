import { isBusinessDate } from '../dates/business-date.ts';
import { normalizeDigits } from './normalize.ts';

const SEPARATED_PATTERN = /^(\d{1,2})[\W_]+(\d{1,2})[\W_]+(\d{4})$/;
const UNSEPARATED_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;

/** Parses a day-first date such as '9/1/2027' or '09012027' into a business date. */
export function parseDate(text: string): string | null {
  const dateText = normalizeDigits(text);
  const match = SEPARATED_PATTERN.exec(dateText) ?? UNSEPARATED_PATTERN.exec(dateText);
  if (!match) return null;

  const [, day = '', month = '', year = ''] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isBusinessDate(date) ? date : null;
}
