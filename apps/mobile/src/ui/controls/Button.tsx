import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../device';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT_DP, RADII, SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

export type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'danger' | 'text';

interface ButtonColors {
  label: ColorName;
  icon?: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  accent: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'text', icon: 'primary', fill: 'surface', border: 'border' },
  danger: { label: 'onPrimary', fill: 'danger' },
  text: { label: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  compact?: boolean;
  /** Takes the height of its column, to match a taller control beside it. */
  fillsHeight?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string | null;
  /** Disables the button, with a reason, while the phone is offline. */
  requiresConnection?: boolean;
  /** For a reason that is shown elsewhere: under a `ButtonRow`, or under the screen's main action. */
  hidesReason?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** The button of a component that chooses the variant itself. */
export type ButtonAction = Omit<ButtonProps, 'variant' | 'compact'>;

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return COLORS_BY_VARIANT[variant];
  return { label: 'textMuted', fill: variant === 'text' ? undefined : 'border' };
}

/** Returns the first `disabledReason` of `buttons`, or else the offline reason if it applies. */
export function useDisabledReason(
  buttons: readonly Pick<ButtonProps, 'disabledReason' | 'requiresConnection'>[],
): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const needsConnection = !isOnline && buttons.some((button) => button.requiresConnection);
  const statedReason = buttons.find((button) => button.disabledReason)?.disabledReason;
  return statedReason ?? (needsConnection ? t('ui.offline.actionDisabled') : undefined);
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  fillsHeight = false,
  busy = false,
  disabled = false,
  disabledReason,
  requiresConnection = false,
  hidesReason = false,
  accessibilityLabel = label,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const reason = useDisabledReason([{ disabledReason, requiresConnection }]);
  const isDisabled = disabled || reason !== undefined;
  const compactVariant = icon ? 'caption' : 'body';
  const buttonColors = getButtonColors(variant, isDisabled);

  return (
    <View style={[styles.container, fillsHeight && styles.fullHeight]}>
      <Touchable
        testID={testID}
        aria-label={accessibilityLabel}
        aria-busy={busy}
        accessibilityHint={reason}
        disabled={isDisabled || busy}
        onPress={() => onPress()}
        style={[
          styles.button,
          fillsHeight && styles.fullHeight,
          compact && styles.compact,
          compact && icon && styles.compactWithIcon,
          variant === 'text' && styles.text,
          buttonColors.fill && { backgroundColor: colors[buttonColors.fill] },
          buttonColors.border && { borderWidth: 1, borderColor: colors[buttonColors.border] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[buttonColors.label]} />}
        {!busy && icon && <Icon icon={icon} color={buttonColors.icon ?? buttonColors.label} />}
        <Text
          variant={compact ? compactVariant : 'button'}
          weight="semibold"
          align="center"
          color={buttonColors.label}
        >
          {label}
        </Text>
      </Touchable>
      {reason !== undefined && !hidesReason && (
        <Text variant="caption" color="textMuted" align="center">
          {reason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TOUCH_TARGET_DP,
    minHeight: CONTROL_HEIGHT_DP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  fullHeight: { flexGrow: 1 },
  compact: { minHeight: TOUCH_TARGET_DP, paddingHorizontal: 20 },
  compactWithIcon: { gap: 6, paddingHorizontal: SPACING.sm },
  text: { minHeight: TOUCH_TARGET_DP, paddingHorizontal: 0 },
});
