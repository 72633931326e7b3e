import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage } from '../../api/use-error-message';
import { useDevice } from '../../device';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { DURATIONS_MS, RADII, SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { ThemeScope, useTheme } from '../theme/ThemeScope';

/** Clears the screen's header, whose back button is the usual next action after a command. */
const TOP_OFFSET_DP = TOUCH_TARGET_DP + 2 * SPACING.sm;

const TOAST_KINDS = {
  success: { icon: CircleCheck, color: 'success', background: 'successSubtle', durationMs: 3500 },
  error: { icon: CircleAlert, color: 'danger', background: 'dangerSubtle', durationMs: 7000 },
} as const;

interface ToastProps {
  kind: keyof typeof TOAST_KINDS;
  message: string;
}

const SetToastContext = createContext<((toast: ToastProps) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { haptics } = useDevice();
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) return;
    haptics.playFeedback(toast.kind);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [haptics, toast]);

  return (
    <SetToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </SetToastContext>
  );
}

export function useToast() {
  const setToast = use(SetToastContext);
  const getErrorMessage = useErrorMessage();
  if (!setToast) throw new Error('useToast must be called inside ToastProvider');

  return {
    showSuccess: (message: string) => setToast({ kind: 'success', message }),
    showErrorMessage: (message: string) => setToast({ kind: 'error', message }),
    showError: (error: unknown) => setToast({ kind: 'error', message: getErrorMessage(error) }),
  };
}

/** At the top of the screen, where neither the keyboard nor the main action is. */
function Toast({ kind, message }: ToastProps) {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { icon, color, background } = TOAST_KINDS[kind];

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS_MS.short)}
      pointerEvents="none"
      style={[styles.toast, { top: insets.top + TOP_OFFSET_DP, borderColor: colors.border }]}
    >
      <ThemeScope scheme="dark">
        <Row role="status" gap="md" padding="lg" radius="md" background={background}>
          <Icon icon={icon} size="lg" color={color} />
          <Text weight="medium">{message}</Text>
        </Row>
      </ThemeScope>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    // The outline separates the toast from a summary card of a similar colour.
    borderWidth: 1,
    borderRadius: RADII.md + 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});
