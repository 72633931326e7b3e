import { parseRupees } from '@chit/domain';

const BLANK_PLACEHOLDER = /^([-–—]*|n\/?a|nil|null|none)$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d\d$/i;
/** A two-decimal amount that a program printed unrounded, such as 116965.64000000001. */
const FLOATING_POINT_ERROR = /^\d{1,10}\.\d\d(0{5}|9{5})\d+$/;
const NEGATIVE_FORMATS = [
  /^[-−](.+)$/,
  /^(?:₹|rs\.?|inr) ?-(.+)$/i,
  /^(.*\d)-$/,
  /^\((.+)\)$/,
  /^(.+?)\(?dr\.?\)?$/i,
];
const POSITIVE_FORMATS = [/^\+(.+)$/, /^(.+?)\(?cr\.?\)?$/i];

export function isBlankCell(text = ''): boolean {
  return BLANK_PLACEHOLDER.test(text);
}

/** True for a long number that Excel saved as, for example, 7.00411E+11, losing its last digits. */
export function isScientificNotation(text = ''): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

/** Returns paise, 0 for a blank cell, or null if `text` is not an unsigned amount. */
export function parseAmountCell(text = ''): number | null {
  const amountText = text.replace(/^(inr|₹)|(inr|₹)$/i, '').trim();
  if (FLOATING_POINT_ERROR.test(amountText)) return parseRupees(Number(amountText).toFixed(2));
  // Some banks write an amount below one rupee, or zero, without its integer part.
  return isBlankCell(amountText) ? 0 : parseRupees(amountText.replace(/^\./, '0.'));
}

/** Like `parseAmountCell`, but a minus sign, parentheses or "Dr" make the result negative. */
export function parseSignedAmountCell(text = ''): number | null {
  const negativeText = removeSign(text, NEGATIVE_FORMATS);
  if (negativeText === undefined) {
    return parseAmountCell(removeSign(text, POSITIVE_FORMATS) ?? text);
  }
  const amountPaise = parseAmountCell(negativeText);
  return amountPaise === null || amountPaise === 0 ? amountPaise : -amountPaise;
}

/** True if a plus sign or "Cr" states that the amount is a credit. */
export function hasCreditSign(text = ''): boolean {
  return removeSign(text, POSITIVE_FORMATS) !== undefined;
}

function removeSign(text: string, formats: RegExp[]): string | undefined {
  return formats
    .find((format) => format.test(text))
    ?.exec(text)?.[1]
    ?.trim();
}
