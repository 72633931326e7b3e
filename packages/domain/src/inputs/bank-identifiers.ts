import { normalizeDigits, parseIdentifier } from './normalize.ts';

const NO_BREAK_SPACE = '\u00A0';

/** Checks the format only, because offline IFSC lists omit thousands of real branches. */
export function parseIfsc(text: string): string | null {
  return parseIdentifier(text, /^[A-Z]{4}0[A-Z\d]{6}$/);
}

export function parseAccountNumber(text: string): string | null {
  return parseIdentifier(text, /^\d{9,18}$/);
}

/** A UPI or IMPS reference has 12 digits; NEFT has 16 letters and digits, and RTGS 22. */
export function parseBankReference(text: string): string | null {
  return parseIdentifier(text, /^(\d{12}|[A-Z\d]{16}|[A-Z\d]{22})$/);
}

export function parseChequeNumber(text: string): string | null {
  return parseIdentifier(text, /^\d{6}$/);
}

/** Hyphens are significant in a UPI address, so only spaces are removed. */
export function parseUpiAddress(text: string): string | null {
  const address = normalizeDigits(text).replace(/\s/g, '').toLowerCase();
  return /^[a-z\d._-]{2,64}@[a-z][a-z\d.]{1,34}$/.test(address) ? address : null;
}

/** Formats an account as 'HDFC •••• 4821'. The first four letters of an IFSC identify the bank. */
export function formatMaskedAccount(account: {
  ifsc: string;
  accountNumberLastFour: string;
}): string {
  return [account.ifsc.slice(0, 4), '••••', account.accountNumberLastFour].join(NO_BREAK_SPACE);
}
