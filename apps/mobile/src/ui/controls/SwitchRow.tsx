import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IconTile } from '../primitives/IconTile';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/colors';
import { DURATIONS_MS, RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { useIsRowWidthLimited } from '../theme/use-text-width-scale';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a `RowGroup`. The whole row is the switch's touch target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const isWidthLimited = useIsRowWidthLimited();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL_DP : 0, { duration: DURATIONS_MS.short }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row gap="md" paddingX="lg" paddingY="md">
        {icon && !isWidthLimited && <IconTile icon={icon} tone={tone} />}
        <Stack flex>
          <Text weight="semibold">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Stack>
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.primary : colors.controlBorder },
            disabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
  disabled: { opacity: 0.45 },
});
