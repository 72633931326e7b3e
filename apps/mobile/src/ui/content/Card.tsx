import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../primitives/Touchable';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADII, SPACING, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  padding?: Spacing;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the card's text as the label of a pressable card. */
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  tone,
  onPress,
  accessibilityLabel,
  ...viewProps
}: CardProps) {
  const { colors } = useTheme();
  const toneColor = tone && colors[TONE_COLORS[tone].background];
  const style = {
    gap: SPACING[gap],
    padding: SPACING[padding],
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: toneColor ?? colors.border,
    backgroundColor: toneColor ?? colors.surface,
  };

  if (!onPress) return <View {...viewProps} style={style} />;
  return (
    <Touchable {...viewProps} aria-label={accessibilityLabel} onPress={onPress} style={style} />
  );
}
