import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useDevice } from '../device';
import { EmptyState, Screen } from '../ui';

/** Replaces `RootLayout` after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter, network, screen } = useDevice();
  const queryClient = useQueryClient();

  useEffect(() => {
    crashReporter.reportError(error);
    screen.hideSplash();
  }, [crashReporter, screen, error]);

  function restartApp() {
    // A cached response may be the cause. Offline it is kept, as it could not be fetched again.
    if (network.isOnline()) queryClient.clear();
    return retry();
  }

  return (
    <KeyboardProvider>
      <Screen onBack={null}>
        <EmptyState
          illustration="error"
          title={t('auth.crash.title')}
          message={t('auth.crash.message')}
          action={{ label: t('ui.actions.retry'), onPress: restartApp }}
        />
      </Screen>
    </KeyboardProvider>
  );
}
