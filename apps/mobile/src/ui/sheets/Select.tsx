import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Option } from '../controls/option';
import { OptionRow } from '../controls/OptionRow';
import { Icon } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CONTROL_HEIGHT_DP, RADII, SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { Sheet } from './Sheet';

interface SelectProps<Value> {
  /** The sheet's title and the control's accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A pill, for a list's filter. */
  compact?: boolean;
  /** Replaces the selected option's label in a `compact` pill, where the screen shows that label. */
  icon?: LucideIcon;
  invalid?: boolean;
  /** Shown in the sheet above the options, such as a search field. */
  children?: ReactNode;
}

/** Shows the selected option and opens a sheet to change it. Forms use `SelectField`. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  compact = false,
  icon,
  invalid = false,
  children,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: Option<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[
          styles.box,
          compact && styles.compact,
          icon && styles.withIcon,
          {
            backgroundColor: colors.surface,
            borderColor: compact ? colors.border : colors.controlBorder,
          },
          invalid && { borderWidth: 2, borderColor: colors.danger },
        ]}
      >
        {icon ? (
          <Icon icon={icon} color="primary" />
        ) : (
          <Text
            variant={compact ? 'caption' : 'heading'}
            weight={compact ? 'semibold' : 'medium'}
            color={selectedOption ? 'text' : 'textMuted'}
          >
            {selectedOption?.label ?? t('ui.actions.choose')}
          </Text>
        )}
        <Icon icon={ChevronDown} />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {children}
        <Stack role="radiogroup" gap="sm">
          {options.map((option, index) => (
            <OptionRow
              key={index}
              label={option.label}
              description={option.description}
              icon={option.icon}
              disabled={option.disabled}
              selected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT_DP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET_DP, borderRadius: RADII.xl },
  withIcon: { gap: 0, paddingHorizontal: SPACING.sm },
});
