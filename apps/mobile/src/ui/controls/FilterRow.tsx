import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface FilterRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label' | 'onLayout'> {
  ref?: Ref<ScrollViewInstance>;
}

/** Filters on one line, which scrolls past the screen's padding when they need more width. */
export function FilterRow(props: FilterRowProps) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
