import { useWindowDimensions } from 'react-native';

import { useTextWidthScale } from '../../../ui';

/** For English at the default font size. */
const MINIMUM_FULL_LAYOUT_WIDTH_DP = 270;

/** Returns whether the room must drop its decorations and shrink its labels to avoid wrapping. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return width < MINIMUM_FULL_LAYOUT_WIDTH_DP * useTextWidthScale();
}
