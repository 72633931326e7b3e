import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT_DP, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { getTextStyle } from '../theme/typography';
import { useTextLanguage } from '../theme/use-text-language';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  /** A label inside the box, where there is no room for one above it. */
  innerLabel?: string;
}

function getBorderColorName(isInvalid: boolean, isFocused: boolean): ColorName {
  if (isInvalid) return 'danger';
  return isFocused ? 'primary' : 'controlBorder';
}

/** A text box without a label or form state. Forms use `TextField`. */
export function Input({
  leading,
  trailing,
  invalid = false,
  innerLabel,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasInnerLabel = innerLabel !== undefined;
  const textStyle = getTextStyle(useTextLanguage(), 'heading', 'medium');
  // A development build throws when `transform` changes from an array to undefined.
  const { fontFamily, fontSize, transform = [] } = textStyle;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: inputProps.readOnly ? colors.surfaceMuted : colors.surface },
      ]}
    >
      {/* The border is an overlay so that a change of its width does not move the text. */}
      <View
        style={[
          styles.border,
          {
            borderColor: colors[getBorderColorName(invalid, isFocused)],
            borderWidth: invalid || isFocused ? 2 : 1,
          },
        ]}
      />
      {hasInnerLabel && (
        <Text variant="caption" color="textMuted" style={styles.innerLabel}>
          {innerLabel}
        </Text>
      )}
      <View style={styles.row}>
        {hasInnerLabel ? <View style={styles.underInnerLabel}>{leading}</View> : leading}
        <View style={styles.column}>
          <TextInput
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              hasInnerLabel && styles.underInnerLabel,
              { fontFamily, fontSize, transform, color: colors.text },
            ]}
          />
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.lg, borderRadius: RADII.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  border: { position: 'absolute', inset: 0, borderRadius: RADII.md, pointerEvents: 'none' },
  column: { flex: 1 },
  innerLabel: { marginTop: 6, pointerEvents: 'none' },
  // The input extends under the label, so that its touch target keeps the box's height.
  underInnerLabel: { marginTop: -26, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  input: {
    minHeight: CONTROL_HEIGHT_DP,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
