import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '../ui';

/** `Screen` draws the header. The background colour prevents a white flash in the dark theme. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
