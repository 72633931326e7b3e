import { useWindowDimensions } from 'react-native';

import { useTextWidthScale } from './use-text-width-scale';

const MINIMUM_TITLE_SCREEN_WIDTH_DP = 270;

/** Returns the smaller variant where one long word at the title size would not fit on a line. */
export function useTitleVariant(): 'title' | 'heading' {
  const { width } = useWindowDimensions();
  return width < MINIMUM_TITLE_SCREEN_WIDTH_DP * useTextWidthScale() ? 'heading' : 'title';
}
