import type { Language } from '@chit/domain';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RADII, SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const UNSELECTED_COLORS = { text: 'text', fill: 'surface', border: 'border' } as const;
const SELECTED_COLORS = {
  solid: { text: 'background', fill: 'text', border: 'text' },
  accent: { text: 'warning', fill: 'surface', border: 'warning' },
} as const;

interface ChoiceChipProps {
  label: string;
  /** The language of `label`, where it differs from the app's. */
  language?: Language;
  /** A second line, above the label. */
  caption?: string;
  onPress: () => void;
  onPressIn?: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  selected?: boolean;
  disabled?: boolean;
  variant?: keyof typeof SELECTED_COLORS;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

/** A pressable pill that grows to share its row. */
export function ChoiceChip({
  label,
  language,
  caption,
  onPress,
  onPressIn,
  onLayout,
  selected = false,
  disabled = false,
  variant = 'solid',
  role = 'button',
}: ChoiceChipProps) {
  const { colors } = useTheme();
  const { text, fill, border } = selected ? SELECTED_COLORS[variant] : UNSELECTED_COLORS;
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Touchable
      role={role}
      aria-label={caption === undefined ? label : `${caption}, ${label}`}
      aria-checked={isCheckable ? selected : undefined}
      aria-selected={isCheckable ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      onPressIn={onPressIn}
      onLayout={onLayout}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Row
        justify="center"
        gap="xs"
        paddingY="xs"
        radius="xl"
        background={fill}
        style={[
          styles.chip,
          caption !== undefined && styles.twoLines,
          { borderColor: colors[border] },
        ]}
      >
        {role === 'checkbox' && selected && <Icon icon={Check} size="sm" color={text} />}
        <Stack>
          {caption !== undefined && (
            <Text
              variant="label"
              weight="regular"
              align="center"
              color={selected ? text : 'textMuted'}
            >
              {caption}
            </Text>
          )}
          <Text variant="caption" weight="semibold" align="center" color={text} language={language}>
            {label}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_DP, maxWidth: '100%' },
  chip: { minWidth: TOUCH_TARGET_DP, minHeight: 44, paddingHorizontal: 10, borderWidth: 1 },
  twoLines: { paddingHorizontal: SPACING.xs, borderRadius: RADII.md },
  disabled: { opacity: 0.45 },
});
