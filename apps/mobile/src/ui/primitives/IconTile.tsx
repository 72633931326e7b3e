import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Stack } from './Stack';

const SELECTED_COLORS = { foreground: 'onPrimary', background: 'primary' } as const;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A circle that heads a screen, in place of a row's rounded square. */
  large?: boolean;
  /** Fills the tile, whose tint would match the background of a selected row. */
  selected?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  large = false,
  selected = false,
}: IconTileProps) {
  const { foreground, background } = selected ? SELECTED_COLORS : TONE_COLORS[tone];
  return (
    <Stack
      align="center"
      justify="center"
      background={background}
      style={large ? styles.large : styles.regular}
    >
      <Icon icon={icon} color={foreground} size={large ? 'xl' : 'md'} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  regular: { width: 42, height: 42, borderRadius: 14, flexShrink: 0 },
  large: { width: 64, height: 64, borderRadius: 32, flexShrink: 0 },
});
