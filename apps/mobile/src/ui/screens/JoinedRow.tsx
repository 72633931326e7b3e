import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../primitives/Divider';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

interface JoinedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card's outline, as a virtualized list has no view around all its rows. */
export function JoinedRow({ isFirst, isLast, children }: JoinedRowProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
});
