import { calculateWheelAngle, formatTicketNumber } from '@chit/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { FIXED_BOX_FONT_SCALE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { WHEEL_SIZE_DP, WHEEL_VIEW_BOX, WheelFace } from './WheelFace';

const SPIN_DURATION_MS = 4000;
const POINTER_PATH = 'M-11-142H11L0-120Z';

interface DrawWheelProps {
  ticketNumbers: readonly number[];
  winnerTicketNumber: number;
  /** When false, the wheel is shown at rest on the winner. */
  animated?: boolean;
  onSettled?: () => void;
}

export function DrawWheel({
  ticketNumbers,
  winnerTicketNumber,
  animated = true,
  onSettled,
}: DrawWheelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const shouldSpin = animated && !isMotionReduced;
  const finalAngle = calculateWheelAngle(ticketNumbers, winnerTicketNumber);
  const [isSettled, setIsSettled] = useState(!shouldSpin);
  const angle = useSharedValue(shouldSpin ? 0 : finalAngle);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  const handleSpinEnd = useEffectEvent(() => {
    setIsSettled(true);
    onSettled?.();
  });

  useEffect(() => {
    const duration = shouldSpin ? SPIN_DURATION_MS : 0;
    angle.set(withTiming(finalAngle, { duration, easing: Easing.out(Easing.cubic) }));
    const timer = setTimeout(() => handleSpinEnd(), duration);
    return () => clearTimeout(timer);
  }, [angle, finalAngle, shouldSpin]);

  const label = isSettled
    ? t('ui.wheel.settled', { ticketNumber: winnerTicketNumber })
    : t('ui.wheel.spinning');
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.wheel}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <WheelFace
          ticketNumbers={ticketNumbers}
          highlightedTicketNumber={isSettled ? winnerTicketNumber : null}
          finalAngle={finalAngle}
        />
      </Animated.View>
      <Svg
        width={WHEEL_SIZE_DP}
        height={WHEEL_SIZE_DP}
        viewBox={WHEEL_VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={POINTER_PATH}
          fill={colors.text}
          stroke={colors.background}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Stack
        align="center"
        justify="center"
        radius="pill"
        background="background"
        style={styles.hub}
      >
        {isSettled ? (
          <Text
            variant="title"
            language="en"
            color="warning"
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          >
            {formatTicketNumber(winnerTicketNumber)}
          </Text>
        ) : (
          <Stack padding="sm" radius="pill" background="accent" />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: WHEEL_SIZE_DP,
    height: WHEEL_SIZE_DP,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hub: { width: 62, height: 62 },
});
