import type { Language } from '@chit/domain';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { FontWeight } from '../theme/fonts';
import { useTheme } from '../theme/ThemeScope';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { useTextLanguage } from '../theme/use-text-language';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  tabular?: boolean;
  /** The language of the text, where it differs from the app's. Its fonts must be loaded. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  language,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const appLanguage = useTextLanguage();

  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getTextStyle(language ?? appLanguage, variant, weight),
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
