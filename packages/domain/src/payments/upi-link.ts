import { formatDecimalRupees } from '../money/format-rupees.ts';

const GENERIC_LINK_PREFIX = 'upi://pay';
export const MAXIMUM_PAYEE_NAME_LENGTH = 99;
const MAXIMUM_NOTE_LENGTH = 50;
const REFERENCE_PATTERN = /^[A-Za-z0-9]{1,35}$/;

type UpiPayment = {
  payeeAddress: string;
  payeeName: string;
  amountPaise: number;
  reference: string;
  note: string;
  merchantCode?: string | null;
  linkPrefix?: string;
};

/** Truncates by code point: `encodeURIComponent` throws on half of a surrogate pair. */
function encodeText(text: string, maximumLength: number): string {
  return encodeURIComponent(Array.from(text).slice(0, maximumLength).join(''));
}

/** UPI apps need `%20` for a space and a literal `@` in `pa`; URLSearchParams writes neither. */
export function buildUpiLink(payment: UpiPayment): string {
  if (!REFERENCE_PATTERN.test(payment.reference)) {
    throw new RangeError(`reference (${payment.reference}) must be 1 to 35 letters and digits`);
  }
  if (payment.amountPaise <= 0) {
    throw new RangeError(`amountPaise (${payment.amountPaise}) must be positive`);
  }

  const parameters = [
    `pa=${encodeURIComponent(payment.payeeAddress).replace('%40', '@')}`,
    `pn=${encodeText(payment.payeeName, MAXIMUM_PAYEE_NAME_LENGTH)}`,
    ...(payment.merchantCode ? [`mc=${encodeURIComponent(payment.merchantCode)}`] : []),
    `tr=${payment.reference}`,
    `tn=${encodeText(payment.note, MAXIMUM_NOTE_LENGTH)}`,
    `am=${formatDecimalRupees(payment.amountPaise)}`,
    'cu=INR',
  ];
  return `${payment.linkPrefix ?? GENERIC_LINK_PREFIX}?${parameters.join('&')}`;
}
