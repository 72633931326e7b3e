import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../theme/colors';
import { RADII, SPACING, type Spacing } from '../theme/metrics';
import { ThemeScope } from '../theme/ThemeScope';

const COLORS = COLORS_BY_SCHEME.summary;
const RING_RADII_DP = [35, 60, 85, 110];

/** The green card that holds a screen's one large amount. */
export function SummaryCard({ children, gap = 'md' }: { children: ReactNode; gap?: Spacing }) {
  const gradientId = useId();

  return (
    <View style={[styles.card, { gap: SPACING[gap] }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={COLORS.surface} />
              <Stop offset="1" stopColor={COLORS.background} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
        <Svg width={160} height={150} style={styles.rings}>
          {RING_RADII_DP.map((radius) => (
            <Circle
              key={radius}
              cx={115}
              cy={35}
              r={radius}
              fill="none"
              stroke={COLORS.accent}
              strokeOpacity={0.2}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      <ThemeScope scheme="summary">{children}</ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.background,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', top: 0, right: 0 },
});
