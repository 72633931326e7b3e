import { parseIdentifier } from './inputs/normalize.ts';

export const DEFAULT_PAYOUT_PERIOD_DAYS = 7;
export const MAXIMUM_PAYOUT_PERIOD_DAYS = 90;
export const MAXIMUM_GST_BASIS_POINTS = 4000;
export const MAXIMUM_BRANCH_HOURS_LENGTH = 100;
export const MINIMUM_UPI_LIMIT_PAISE = 1_000_00;
export const MAXIMUM_UPI_LIMIT_PAISE = 10_00_000_00;

const PAYEE_FIELDS = [
  'upiAddress',
  'upiMerchantCode',
  'payeeName',
  'accountNumber',
  'ifsc',
] as const;

type CompanyPayee = Record<(typeof PAYEE_FIELDS)[number], string | null>;

/** Returns whether a setting that determines who receives subscribers' payments differs. */
export function isPayeeChanged(current: CompanyPayee, next: CompanyPayee): boolean {
  return PAYEE_FIELDS.some((field) => current[field] !== next[field]);
}

export function parseMerchantCode(text: string): string | null {
  return parseIdentifier(text, /^\d{4}$/);
}

/** Accepts an 1800 or 1860 number, a mobile number, or a landline with its area code. */
export function parseHelplineNumber(text: string): string | null {
  return parseIdentifier(text.replace(/[().]/g, ''), /^(18[06]0\d{4,9}|(\+91|0)?[1-9]\d{9})$/);
}

/** Groups the digits of an 1800 or 1860 number, as in 1800 123 4567. */
export function formatHelplineNumber(digits: string): string {
  return digits.replace(/^(18\d\d)(\d{2,4})(\d{4})$/, '$1 $2 $3');
}
