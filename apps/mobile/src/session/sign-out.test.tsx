import { createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { findHomeTab, signIn } from '@chit/test/native/sign-in-steps.ts';
import { pressText } from '@chit/test/native/user-actions.ts';
import { useQueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '../ui';
import { useCurrentUser, useSessionStore } from './SessionProvider';

const recordQueryClient = jest.fn();

/** `useCurrentUser` throws if this screen renders after the session has ended. */
function SignOutScreen() {
  recordQueryClient(useQueryClient());
  return (
    <Button
      label="Sign out"
      accessibilityLabel={useCurrentUser().name}
      onPress={useSessionStore().signOut}
    />
  );
}

async function openSignOutScreen() {
  const server = await startTestServer();
  const user = await createUser(server);
  const { device } = await renderApp({ server, user, TestScreen: SignOutScreen });
  await screen.findByText('Sign out');
  const listDeviceSessions = () =>
    server.database.selectFrom('sessions').select('id').where('id', '!=', user.sessionId).execute();
  return { server, device, listDeviceSessions, queryClient: recordQueryClient.mock.lastCall[0] };
}

async function signOut() {
  await pressText('Sign out');
  await screen.findByLabelText(t('auth.signIn.phone'));
}

test('removes tokens, queries, drafts, files and notifications from the phone', async () => {
  const { device, queryClient } = await openSignOutScreen();
  await queryClient.prefetchQuery({ queryKey: ['chits'], queryFn: () => 'data', gcTime: Infinity });
  await device.cache.setItem('draft', 'ABCPE1234F');
  await device.camera.capturePhoto('selfie');
  await device.notifications.replaceReminders([{ title: '₹9,000 due' }]);

  await signOut();

  expect(await device.secureStorage.getItem('session.tokens')).toBeNull();
  expect(queryClient.getQueryData(['chits'])).toBeUndefined();
  expect(await device.cache.getItem('draft')).toBeNull();
  expect(device.state.fileBytesByUri.size).toBe(0);
  expect(device.state).toMatchObject({ reminders: [], dismissAllCount: 1 });
});

test('revokes the session on the server', async () => {
  const { listDeviceSessions } = await openSignOutScreen();

  await signOut();

  await waitFor(async () => expect(await listDeviceSessions()).toEqual([]));
});

test('unregisters the push token without waiting for the server', async () => {
  const { device } = await openSignOutScreen();
  device.setOnline(false);

  await signOut();

  expect(device.state.pushUnregistrationCount).toBe(1);
});

test('revokes the session of an offline sign-out at the next online start', async () => {
  const { server, device, listDeviceSessions } = await openSignOutScreen();
  device.setOnline(false);
  await signOut();
  await screen.unmount();
  expect(await listDeviceSessions()).toHaveLength(1);

  device.setOnline(true);
  await renderApp({ server, device });

  await waitFor(async () => expect(await listDeviceSessions()).toEqual([]));
});

test("opens the home tab for the next user, not the previous user's screen", async () => {
  const { server } = await openSignOutScreen();
  const nextUser = await createUser(server);
  await signOut();

  await signIn(server, nextUser.phone);

  expect(await findHomeTab()).toBeOnTheScreen();
});
