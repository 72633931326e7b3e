import { useRef, type PropsWithChildren } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScrollIntoViewContext } from '../forms/FocusTarget';
import { FIELD_MESSAGE_HEIGHT_DP, SPACING } from '../theme/metrics';

/** The body of a sheet. The keyboard shrinks it, and iOS does not then scroll to the focused input. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const fieldBottom = y + height + FIELD_MESSAGE_HEIGHT_DP;
        scrollViewRef.current?.scrollTo({
          y: Math.max(fieldBottom - viewportHeight, 0),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {/* A field in the sheet must not scroll the screen behind it. */}
        <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
