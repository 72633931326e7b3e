import type { Language } from '@chit/domain';
import type { ReactNode } from 'react';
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

/** Anek Devanagari's middle dot has no advance width, so it covers the space that follows it. */
function padMiddleDots(content: ReactNode): ReactNode {
  return typeof content === 'string' ? content.replaceAll('· ', '·  ') : content;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  language,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const appLanguage = useTextLanguage();
  const textLanguage = language ?? appLanguage;

  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getTextStyle(textLanguage, variant, weight),
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    >
      {textLanguage === 'hi' ? padMiddleDots(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
