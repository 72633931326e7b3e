import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';

import { NotificationSync } from '../features/alerts';
import { PaymentRestorer } from '../features/payments';
import { useOptionalUser } from '../session';
import { hasProfile } from '../session/has-profile';
import { DeferredLinkOpener, DeferringRedirect } from './DeferredLink';
import { useStackOptions } from './use-stack-options';

/** Renders its routes only for a signed-in user who has a profile. */
export function MainLayout() {
  const user = useOptionalUser();
  const stackOptions = useStackOptions();
  const [hadAccessAtMount] = useState(hasProfile(user));

  if (!hasProfile(user)) {
    const href = user === null ? '/sign-in' : '/profile-setup';
    // After a sign-out, the URL is the previous user's and must not open for the next.
    return hadAccessAtMount ? <Redirect href={href} /> : <DeferringRedirect href={href} />;
  }

  return (
    <>
      <Stack screenOptions={stackOptions} />
      <DeferredLinkOpener />
      <PaymentRestorer />
      <NotificationSync />
    </>
  );
}
