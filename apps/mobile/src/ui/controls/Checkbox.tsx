import { StyleSheet } from 'react-native';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  value: boolean;
  invalid: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, invalid, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <SelectionMark kind="checkbox" selected={value} invalid={invalid} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_DP,
    paddingVertical: SPACING.md,
  },
});
