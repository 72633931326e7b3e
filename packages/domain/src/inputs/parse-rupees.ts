import { PAISE_PER_RUPEE } from '../money/paise.ts';
import { normalizeDigits } from './normalize.ts';

const CURRENCY_PREFIX = /^(₹|rs\.?|inr)\s*/i;
const WHOLE_AMOUNT_SUFFIX = /\/[-=]?$/;
/** The last digit group has three digits, so a decimal comma ('19,99') is not read as ₹1,999. */
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d{0,2}))?$/;

/** Parses a typed amount such as 'Rs. 1,00,000/-' or '19.99' into paise. */
export function parseRupees(text: string): number | null {
  const amountText = normalizeDigits(text)
    .replace(CURRENCY_PREFIX, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '')
    .trim();
  const match = AMOUNT_PATTERN.exec(amountText);
  if (!match) return null;

  const [, rupees = '', fraction = ''] = match;
  const amountPaise =
    Number(rupees.replace(/\D/g, '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
  return Number.isSafeInteger(amountPaise) ? amountPaise : null;
}
