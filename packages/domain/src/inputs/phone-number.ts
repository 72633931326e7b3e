import { parseIdentifier } from './normalize.ts';

const COUNTRY_CODE = '+91';
const NATIONAL_NUMBER_LENGTH = 10;
const MOBILE_NUMBER_PATTERN = /^(\+91|0091|91)?0?[6-9]\d{9}$/;

/** Parses an Indian mobile number into E.164 format. */
export function parsePhoneNumber(text: string): string | null {
  const digits = parseIdentifier(text.replace(/[().]/g, ''), MOBILE_NUMBER_PATTERN);
  return digits === null ? null : COUNTRY_CODE + digits.slice(-NATIONAL_NUMBER_LENGTH);
}

/** Formats '+919876543210' as '+91 98765 43210'. Other text is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}
