const INDIC_DIGITS = /[०-९௦-௯౦-౯೦-೯൦-൯]/g;
/** In each of these scripts, the code point of zero is 6 modulo 16. */
const INDIC_ZERO_OFFSET = 6;
/** Zero-width and bidirectional marks, which contact lists and chat apps add to copied text. */
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const SPACES_AND_DASHES = /[\s\u2010-\u2015-]/g;

/** Converts Devanagari, Tamil, Telugu, Kannada and Malayalam digits to ASCII, and trims. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET))
    .replace(INVISIBLE_MARKS, '')
    .trim();
}

/** Returns `text` in upper case without spaces and dashes, or null if that fails `pattern`. */
export function parseIdentifier(text: string, pattern: RegExp): string | null {
  const identifier = normalizeDigits(text).replace(SPACES_AND_DASHES, '').toUpperCase();
  return pattern.test(identifier) ? identifier : null;
}
