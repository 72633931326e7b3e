import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

export function SelectionMark({
  kind,
  selected,
}: {
  kind: 'radio' | 'checkbox';
  selected: boolean;
}) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.mark,
        {
          borderRadius: kind === 'radio' ? RADII.pill : RADII.sm,
          borderColor: selected ? colors.primary : colors.controlBorder,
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
