import { formatCountdown } from '@chit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../primitives/Text';
import { DURATIONS_MS, FIXED_BOX_FONT_SCALE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { fitFontSize } from '../theme/typography';

const SIZE_DP = 84;
/** The width that the ring takes from a row, with the gap beside it. */
export const COUNTDOWN_RING_WIDTH_DP = SIZE_DP + SPACING.sm;
const STROKE_WIDTH_DP = 5;
const CENTER_DP = SIZE_DP / 2;
const RADIUS_DP = CENTER_DP - STROKE_WIDTH_DP / 2;
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP;
const HALF_ARC = `a${RADIUS_DP} ${RADIUS_DP} 0 0 1 0`;
/** A circle drawn clockwise from its top. */
const RING_PATH = `M${CENTER_DP} ${CENTER_DP - RADIUS_DP}${HALF_ARC} ${2 * RADIUS_DP}${HALF_ARC} ${-2 * RADIUS_DP}`;
const DIGITS_WIDTH_DP = 54;
const URGENT_THRESHOLD_MS = 10_000;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CountdownRingProps {
  /** The caller updates this from server time. The ring has no clock of its own. */
  remainingMs: number;
  /** The duration that a full ring represents. */
  totalMs: number;
}

export function CountdownRing({ remainingMs, totalMs }: CountdownRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_BOX_FONT_SCALE);
  const countdown = formatCountdown(remainingMs);
  const fontSize = fitFontSize(countdown, 'heading', DIGITS_WIDTH_DP / fontScale);
  const elapsedFraction = 1 - Math.min(Math.max(remainingMs / totalMs, 0), 1);
  const dashOffset = useDerivedValue(() =>
    withTiming(elapsedFraction * CIRCUMFERENCE_DP, { duration: DURATIONS_MS.long }),
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View accessible role="timer" aria-label={t('ui.timeLeft', { countdown })} style={styles.ring}>
      <Svg width={SIZE_DP} height={SIZE_DP} fill="none" style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER_DP}
          cy={CENTER_DP}
          r={RADIUS_DP}
          stroke={colors.border}
          strokeWidth={STROKE_WIDTH_DP}
        />
        <AnimatedPath
          d={RING_PATH}
          stroke={remainingMs <= URGENT_THRESHOLD_MS ? colors.danger : colors.progressPending}
          strokeWidth={STROKE_WIDTH_DP}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE_DP, CIRCUMFERENCE_DP]}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text
        variant="heading"
        language="en"
        tabular
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        style={{ fontSize }}
      >
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE_DP, height: SIZE_DP, alignItems: 'center', justifyContent: 'center' },
});
