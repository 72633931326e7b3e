import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';

const ICON_SIZES_DP = { sm: 16, md: 20, lg: 24, xl: 30 };

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES_DP;
  color?: ColorName;
}

/** A decorative icon: the adjacent text or the enclosing control supplies the label. */
export function Icon({ icon: Glyph, size = 'md', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES_DP[size]} color={colors[color]} />
    </View>
  );
}
