import { normalizeDigits } from './normalize.ts';

const BASIS_POINTS_PER_PERCENT = 100;
const PERCENT_PATTERN = /^(\d{1,3})(?:\.(\d{0,2}))?\s*%?$/;

/** Parses a typed percentage such as '5' or '4.25 %' into basis points. */
export function parsePercent(text: string): number | null {
  const match = PERCENT_PATTERN.exec(normalizeDigits(text));
  if (!match) return null;

  const [, whole, fraction = ''] = match;
  return Number(whole) * BASIS_POINTS_PER_PERCENT + Number(fraction.padEnd(2, '0'));
}
