import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ChoiceChip } from './ChoiceChip';
import type { Option } from './option';

interface FilterTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

/** Tabs that fill the width, and scroll past the screen's padding when they need more. */
export function FilterTabs<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: FilterTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role="tab"
          label={option.label}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
