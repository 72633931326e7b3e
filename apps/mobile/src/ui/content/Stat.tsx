import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';

/** The columns' share of a row. The rest is for the gaps between them. */
const COLUMNS_WIDTH_PERCENT = 84;

interface StatProps {
  label: string;
  value: string | number | ReactElement;
  color?: ColorName;
}

export function Stat({ label, value, color }: StatProps) {
  return (
    <Stack accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {isValidElement(value) ? (
        value
      ) : (
        <Text variant="heading" color={color}>
          {value}
        </Text>
      )}
    </Stack>
  );
}

/** Lays out stats in equal columns. A stat wider than its column wraps to the next line whole. */
export function StatRow({ children }: { children: ReactNode }) {
  const stats = Children.toArray(children).filter(isValidElement);
  const minWidth = `${COLUMNS_WIDTH_PERCENT / stats.length}%` as const;

  return (
    <Row align="start" wrap style={{ columnGap: SPACING.lg }}>
      {stats.map((stat) => (
        <View key={stat.key} style={{ minWidth, maxWidth: '100%' }}>
          {stat}
        </View>
      ))}
    </Row>
  );
}
