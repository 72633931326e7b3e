import type { Language } from '@chit/domain';
import { useWindowDimensions } from 'react-native';

import { useTextLanguage } from './use-text-language';

const MINIMUM_SCREEN_WIDTH_FOR_ROW_ICON_DP = 200;
const WORD_WIDTH_RATIOS: Record<Language, number> = {
  en: 1,
  hi: 1,
  te: 1.15,
  kn: 1.15,
  ta: 1.3,
  ml: 1.3,
};

/** Returns the factor by which a text column must widen for the language and the font size. */
export function useTextWidthScale(): number {
  const { fontScale } = useWindowDimensions();
  return WORD_WIDTH_RATIOS[useTextLanguage()] * fontScale;
}

/** Returns whether a row needs the width of its decorative icon to fit its longest word. */
export function useIsRowWidthLimited(): boolean {
  const { width } = useWindowDimensions();
  return width < MINIMUM_SCREEN_WIDTH_FOR_ROW_ICON_DP * useTextWidthScale();
}
