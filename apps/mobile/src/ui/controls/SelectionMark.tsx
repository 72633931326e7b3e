import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  selected: boolean;
  invalid?: boolean;
}

export function SelectionMark({ kind, selected, invalid = false }: SelectionMarkProps) {
  const { colors } = useTheme();
  const unselectedColor = invalid ? colors.danger : colors.controlBorder;

  return (
    <View
      style={[
        styles.mark,
        {
          borderRadius: kind === 'radio' ? RADII.pill : RADII.sm,
          borderColor: selected ? colors.primary : unselectedColor,
          backgroundColor: selected ? colors.primary : colors.surface,
        },
      ]}
    >
      {selected && <Icon icon={Check} size="sm" color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
