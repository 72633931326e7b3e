import type { Language } from '@chit/domain';

import { getFontFamily, type FontWeight } from './fonts';

/** Sizes for the Latin script. */
export const TEXT_VARIANTS = {
  display: { fontSize: 46, lineHeight: 52, weight: 'semibold' },
  headline: { fontSize: 32, lineHeight: 38, weight: 'semibold' },
  title: { fontSize: 26, lineHeight: 34, weight: 'semibold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  button: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  caption: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 18, weight: 'semibold' },
  tab: { fontSize: 13, lineHeight: 18, weight: 'medium' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

const AVERAGE_DIGIT_WIDTH_EM = 0.5;
const INDIC_SIZE_REDUCTION_DP = 2;

/**
 * `lineHeightEm` contains the tallest vowel signs, because a phone clips text to its line box. Fonts
 * with a deep descender draw above the line's centre, and `baselineShiftEm` aligns them with icons.
 */
const INDIC_METRICS = {
  hi: { lineHeightEm: 1.7, baselineShiftEm: 0.14 },
  ta: { lineHeightEm: 1.5, baselineShiftEm: 0 },
  te: { lineHeightEm: 1.8, baselineShiftEm: 0.12 },
  kn: { lineHeightEm: 1.7, baselineShiftEm: 0.1 },
  ml: { lineHeightEm: 1.5, baselineShiftEm: 0 },
};

/** Returns the size of `variant`, reduced if `numberText` would be wider than `widthDp`. */
export function fitFontSize(numberText: string, variant: TextVariant, widthDp: number): number {
  const widthEm = numberText.length * AVERAGE_DIGIT_WIDTH_EM;
  return Math.min(TEXT_VARIANTS[variant].fontSize, widthDp / widthEm);
}

/** The style has no `fontWeight`: with a custom font, Android would fall back to the system font. */
export function getTextStyle(language: Language, variant: TextVariant, weight?: FontWeight) {
  const latin = TEXT_VARIANTS[variant];
  const fontFamily = getFontFamily(language, weight ?? latin.weight);
  if (language === 'en') {
    return { fontFamily, fontSize: latin.fontSize, lineHeight: latin.lineHeight };
  }

  const { lineHeightEm, baselineShiftEm } = INDIC_METRICS[language];
  const fontSize = latin.fontSize - INDIC_SIZE_REDUCTION_DP;
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * lineHeightEm),
    transform: [{ translateY: Math.round(fontSize * baselineShiftEm) }],
  };
}
