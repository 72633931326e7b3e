import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollIntoViewContext } from '../forms/FocusTarget';
import { FIELD_MESSAGE_HEIGHT_DP, SPACING, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** When false, the body has no padding or gap and fills the height, for a list or a document. */
  scroll?: boolean;
  gap?: Spacing;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  children,
  footer,
  scroll = true,
  gap,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      <ScreenHeader {...headerProps} />
      {scroll ? (
        <ScrollingBody footer={footer} gap={gap} onRefresh={onRefresh}>
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={styles.fill}>{children}</View>
          {footer ? <Footer>{footer}</Footer> : null}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

function ScrollingBody({
  children,
  footer,
  gap = 'md',
  onRefresh,
}: Pick<ScreenProps, 'children' | 'footer' | 'gap' | 'onRefresh'>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollIntoView(view: ViewInstance) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={heightAboveKeyboard + FIELD_MESSAGE_HEIGHT_DP}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        <View ref={contentRef} collapsable={false} style={{ flexGrow: 1, gap: SPACING[gap] }}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      {...props}
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
