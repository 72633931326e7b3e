import { isValidElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useTextWidthScale } from '../theme/use-text-width-scale';

/** With less width than this for the label, the value wraps to the next line. */
const MINIMUM_LABEL_WIDTH_DP = 104;
/** A label of up to this many characters needs less than `MINIMUM_LABEL_WIDTH_DP`. */
const SHORT_LABEL_LENGTH = 12;

interface DetailRowProps {
  label: string;
  value: string | number | ReactElement;
  hint?: string;
  color?: ColorName;
  /** Emphasizes the row as the sum of those above it. */
  total?: boolean;
}

export function DetailRow({ label, value, hint, color, total = false }: DetailRowProps) {
  const textWidthScale = useTextWidthScale();
  const isShortLabel = label.length <= SHORT_LABEL_LENGTH;
  const flexBasis = isShortLabel ? 'auto' : MINIMUM_LABEL_WIDTH_DP * textWidthScale;

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.label, { flexBasis }]}>
          <Text color={total ? 'text' : 'textMuted'} weight={total ? 'semibold' : 'regular'}>
            {label}
          </Text>
        </View>
        <Row>
          {isValidElement(value) ? (
            value
          ) : (
            <Text
              variant={total ? 'heading' : 'body'}
              weight="semibold"
              align="right"
              color={color}
              tabular
            >
              {value}
            </Text>
          )}
        </Row>
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
