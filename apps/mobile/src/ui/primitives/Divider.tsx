import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

interface DividerProps {
  dashed?: boolean;
  /** Aligns the line with the content of the rows that it separates. */
  inset?: boolean;
}

export function Divider({ dashed = false, inset = false }: DividerProps) {
  const { colors } = useTheme();
  const style = { height: 1, marginHorizontal: inset ? SPACING.lg : 0 };
  if (!dashed) return <View style={[style, { backgroundColor: colors.border }]} />;

  // iOS does not draw a dashed border on a single side of a view.
  return (
    <View style={style}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}
