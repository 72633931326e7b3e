import type { Language } from '@chit/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../primitives/IconTile';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CONTROL_HEIGHT_DP, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { useIsRowWidthLimited } from '../theme/use-text-width-scale';
import { SelectionMark } from './SelectionMark';

interface OptionRowProps {
  label: string;
  description?: string;
  /** Leads the row, and moves the selection mark to its end. */
  icon?: LucideIcon;
  /** The language of `label`, where it differs from the app's. */
  language?: Language;
  trailing?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  language,
  trailing,
  selected,
  disabled = false,
  onPress,
}: OptionRowProps) {
  const { colors } = useTheme();
  const isWidthLimited = useIsRowWidthLimited();
  const hasIcon = icon !== undefined && !isWidthLimited;
  const mark = <SelectionMark kind="radio" selected={selected} />;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.row,
        icon && styles.withIcon,
        { backgroundColor: colors.surface, borderColor: colors.border },
        selected && { backgroundColor: colors.primarySubtle, borderColor: colors.primary },
        disabled && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {hasIcon ? (
        <IconTile icon={icon} tone={disabled ? 'neutral' : 'primary'} selected={selected} />
      ) : (
        mark
      )}
      <Stack flex>
        <Text weight="semibold" language={language} color={disabled ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      {hasIcon && mark}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT_DP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  withIcon: { paddingVertical: SPACING.md },
});
