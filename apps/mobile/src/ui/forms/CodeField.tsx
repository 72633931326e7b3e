import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeScope';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { CODE_LENGTH, extractCodeDigits } from './input-formats';

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  autoFocus?: boolean;
  /** Called when the last digit is entered. */
  onComplete?: () => unknown;
}

/** One transparent input covers the cells, so that paste and SMS autofill enter the whole code. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  autoFocus = true,
  onComplete,
}: CodeFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code = String(value);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const nextCode = extractCodeDigits(text);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) onComplete?.();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_cell, index) => (
            <CodeCell
              key={index}
              digit={code.charAt(index)}
              isActive={isFocused && index === activeIndex}
              isInvalid={error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          textContentType="oneTimeCode"
          autoFocus={autoFocus}
          style={styles.input}
        />
      </View>
    </FieldLayout>
  );
}

function CodeCell({
  digit,
  isActive,
  isInvalid,
}: {
  digit: string;
  isActive: boolean;
  isInvalid: boolean;
}) {
  const { colors } = useTheme();

  return (
    <Stack
      flex
      align="center"
      justify="center"
      radius="md"
      background="surface"
      style={[
        styles.cell,
        { borderColor: colors.controlBorder },
        isActive && { borderWidth: 2, borderColor: colors.primary },
        isInvalid && { borderColor: colors.danger },
      ]}
    >
      <Text variant="title" language="en">
        {digit}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: 60, borderWidth: 1 },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS delivers no touches to a view whose opacity is under 0.01.
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
