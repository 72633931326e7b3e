import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useDevice } from '../device';
import { useOptionalUser } from '../session';
import { hasProfile } from '../session/has-profile';
import { SessionSync } from '../session/SessionSync';
import { ToastProvider } from '../ui';
import { DeferredLinkProvider } from './DeferredLink';
import { useStackOptions } from './use-stack-options';

export function RootLayout() {
  const { screen } = useDevice();
  const user = useOptionalUser();
  const stackOptions = useStackOptions();

  useEffect(() => screen.hideSplash(), [screen]);

  return (
    <KeyboardProvider>
      <ToastProvider>
        <DeferredLinkProvider>
          {user !== null && <SessionSync />}
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={user === null}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Protected guard={user !== null && !hasProfile(user)}>
              <Stack.Screen name="(onboarding)/profile-setup" />
            </Stack.Protected>
            {/* `MainLayout` guards itself, because `Stack.Protected` would discard a deep link. */}
            <Stack.Screen name="(main)" />
          </Stack>
        </DeferredLinkProvider>
      </ToastProvider>
    </KeyboardProvider>
  );
}
