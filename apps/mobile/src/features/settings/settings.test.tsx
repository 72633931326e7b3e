import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import { fillField, pressButton, toggleSwitch } from '@chit/test/native/user-actions.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

async function openScreen(path: string, { role = 'subscriber', device = createFakeDevice() } = {}) {
  const server = await startTestServer();
  const user = await createUser(server, { role });
  await renderApp({ server, user, path, device });
  return { server, user };
}

test("links to the Branch desk from an operator's More tab", async () => {
  await openScreen('/more', { role: 'operator' });

  expect(await screen.findByText(t('settings.more.branchDesk'))).toBeOnTheScreen();
});

test("omits the Branch desk from a subscriber's More tab", async () => {
  await openScreen('/more');

  await screen.findByText(t('settings.title'));
  expect(screen.queryByText(t('settings.more.branchDesk'))).not.toBeOnTheScreen();
});

test('shows a saved UPI ID in Settings', async () => {
  await openScreen('/settings');
  await pressButton(new RegExp(t('settings.upi.title')));
  await fillField(t('settings.upi.label'), 'Lakshmi@OKHDFCBank');

  await pressButton(t('ui.actions.save'));

  expect(await screen.findByText('lakshmi@okhdfcbank')).toBeOnTheScreen();
});

test('warns before an offline sign-out that notifications may continue', async () => {
  const device = createFakeDevice();
  await openScreen('/settings', { device });
  await pressButton(t('auth.signOut'));

  await act(() => device.setOnline(false));

  expect(screen.getByText(t('settings.signOut.offline'))).toBeOnTheScreen();
});

test('saves a notification toggle on the server', async () => {
  const { user } = await openScreen('/settings/notifications');

  await toggleSwitch(t('ui.alertKind.Auction'));

  await waitFor(async () =>
    expect((await user.api.get('/me')).data.mutedAlertKinds).toEqual(['Auction']),
  );
});

test('hides the permission notice once she returns from granting it in Settings', async () => {
  const device = createFakeDevice({ notificationPermission: 'denied' });
  await openScreen('/settings/notifications', { device });
  await screen.findByText(t('settings.notifications.offTitle'));
  await pressButton(t('ui.actions.openSettings'));

  device.setForeground(false);
  device.state.notificationPermission = 'granted';
  device.setForeground(true);

  await waitFor(() =>
    expect(screen.queryByText(t('settings.notifications.offTitle'))).not.toBeOnTheScreen(),
  );
});

test('returns to sign-in after deleting the account', async () => {
  const { server, user } = await openScreen('/settings/delete-account');
  await pressButton(t('settings.deletion.submit'));
  await enterReceivedCode(server, user.phone);

  await pressButton(t('settings.deletion.confirm'));

  expect(await screen.findByLabelText(t('auth.signIn.phone'))).toBeOnTheScreen();
});

test('gives the reason in place of the delete button while she has a ticket', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);

  await renderApp({ server, user: member, path: '/settings/delete-account' });

  expect(await screen.findByText(t('errors.DELETION_WITH_OPEN_TICKET'))).toBeOnTheScreen();
  expect(screen.queryByText(t('settings.deletion.submit'))).not.toBeOnTheScreen();
});
