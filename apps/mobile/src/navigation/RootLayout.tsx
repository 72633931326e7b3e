import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useDevice } from '../device';
import { useOptionalUser, type User } from '../session';
import { hasProfile } from '../session/has-profile';
import { SessionSync } from '../session/SessionSync';
import { ToastProvider } from '../ui';
import { DeferredLinkProvider } from './DeferredLink';
import { useStackOptions } from './use-stack-options';

const AUTH_ROUTE = '(auth)';
const PROFILE_SETUP_ROUTE = '(onboarding)/profile-setup';
const MAIN_ROUTE = '(main)';

function getAllowedRoute(user: User | null): string {
  if (user === null) return AUTH_ROUTE;
  return hasProfile(user) ? MAIN_ROUTE : PROFILE_SETUP_ROUTE;
}

export function RootLayout() {
  const { screen } = useDevice();
  const user = useOptionalUser();
  const allowedRoute = getAllowedRoute(user);
  const stackOptions = useStackOptions();

  useEffect(() => screen.hideSplash(), [screen]);

  return (
    <KeyboardProvider>
      <ToastProvider>
        <DeferredLinkProvider>
          {user !== null && <SessionSync />}
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={allowedRoute === AUTH_ROUTE} redirectTo={allowedRoute}>
              <Stack.Screen name={AUTH_ROUTE} />
            </Stack.Protected>
            <Stack.Protected guard={allowedRoute === PROFILE_SETUP_ROUTE} redirectTo={allowedRoute}>
              <Stack.Screen name={PROFILE_SETUP_ROUTE} />
            </Stack.Protected>
            {/* `MainLayout` guards itself, because `Stack.Protected` would discard a deep link. */}
            <Stack.Screen name={MAIN_ROUTE} />
          </Stack>
        </DeferredLinkProvider>
      </ToastProvider>
    </KeyboardProvider>
  );
}
