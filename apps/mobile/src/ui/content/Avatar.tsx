import { StyleSheet } from 'react-native';

import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useIsRowWidthLimited } from '../theme/use-text-width-scale';

const MAXIMUM_INITIAL_COUNT = 2;
/** A letter from Devanagari to Malayalam, with the vowel sign that it needs to be read. */
const INDIC_INITIAL_PATTERN = /^[\u0904-\u0D7F]\p{M}*/u;

interface AvatarProps {
  name: string;
  tone?: Tone;
  large?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/[\s.]+/, MAXIMUM_INITIAL_COUNT);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

/** A person's initials. It is decorative, so a row omits it when its text needs the width. */
export function Avatar({ name, tone = 'primary', large = false }: AvatarProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const isWidthLimited = useIsRowWidthLimited();
  if (isWidthLimited && !large) return null;

  const indicInitial = INDIC_INITIAL_PATTERN.exec(name)?.[0];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      radius="pill"
      background={background}
      style={large ? styles.large : styles.regular}
    >
      <Text
        variant={large ? 'heading' : 'label'}
        language={indicInitial ? undefined : 'en'}
        color={foreground}
        allowFontScaling={false}
      >
        {indicInitial ?? getInitials(name)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  regular: { width: 42, height: 42, flexShrink: 0 },
  large: { width: 56, height: 56, flexShrink: 0 },
});
