import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { FIXED_BOX_FONT_SCALE, TOUCH_TARGET_DP } from '../theme/metrics';

const MAXIMUM_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. It should include `badgeCount`, which they skip. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  disabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size="lg" color={disabled ? 'controlBorder' : color} />
      {badgeCount > 0 && (
        <Stack aria-hidden background="live" radius="pill" paddingX="xs" style={styles.badge}>
          <Text
            variant="label"
            language="en"
            color="white"
            align="center"
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          >
            {badgeCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : badgeCount}
          </Text>
        </Stack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 4, right: 4, minWidth: 18 },
});
