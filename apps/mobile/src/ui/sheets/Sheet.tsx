import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { DURATIONS_MS, RADII, SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { ThemeScope, useTheme } from '../theme/ThemeScope';
import { SheetScrollView } from './SheetScrollView';

const SLIDE_DISTANCE_DP = 120;

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called on a press outside the sheet, and by Android's back button. */
  onClose: () => void;
  headerRight?: ReactNode;
  /** Stays in view, above the keyboard, while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. It follows the system's scheme even above a screen that forces one. */
export function Sheet({ visible, ...panelProps }: SheetProps) {
  const isMotionReduced = useReducedMotion();
  // A native modal would stay above a screen that a notification or a link opens.
  const isScreenFocused = useIsFocused();

  useLayoutEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      visible={visible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <ThemeScope scheme="system">
        <SheetPanel {...panelProps} />
      </ThemeScope>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  headerRight,
  footer,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE_DP);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={t('ui.actions.dismiss')}
        onPress={onClose}
        style={[styles.backdrop, { minHeight: insets.top + TOUCH_TARGET_DP }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
          slideStyle,
        ]}
      >
        <SheetScrollView>
          <Row justify="between">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <View>{headerRight}</View>
          </Row>
          {children}
        </SheetScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
