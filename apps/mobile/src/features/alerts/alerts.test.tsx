import { getTranslator } from '@chit/locales';
import { createAlert } from '@chit/test/factories/alerts.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { findHomeTab, signIn, signOutFromSettings } from '@chit/test/native/sign-in-steps.ts';
import { pressButton, pressText, toggleSwitch } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

/** The alert opens the Support screen. */
async function setUpAlert() {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  return { server, user, alert: await createAlert(server, user, { path: '/support' }) };
}

/** Opens the app of a member who owes ₹8,500 today, and waits for her reminders. */
async function renderWithReminders(options = {}) {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const device = createFakeDevice({ notificationPermission: 'granted' });
  await renderApp({ server, user: member, device, ...options });
  await waitFor(() => expect(device.state.reminders).toHaveLength(2));
  return { server, member, device };
}

async function countUnreadAlerts(user) {
  return (await user.api.get('/dashboard')).data.unreadAlertCount;
}

async function openAlertFromInbox() {
  const { server, user } = await setUpAlert();
  await renderApp({ server, user, path: '/alerts' });
  await pressText(t('alertMessages.kycApproved.title'));
  return { user };
}

async function launchAppFromPush() {
  const { server, user, alert } = await setUpAlert();
  const device = createFakeDevice();
  device.tapNotification(alert.path, alert.id);
  await renderApp({ server, user, device });
  return { user };
}

function waitForTokenOwner(server, device, { userId }) {
  const query = server.database
    .selectFrom('sessions')
    .select('userId')
    .where('pushToken', '=', device.state.pushToken);
  return waitFor(async () => expect(await query.execute()).toEqual([{ userId }]));
}

describe.each([
  ['an alert in the inbox, for which no push arrived,', openAlertFromInbox],
  ['the push that launched the app', launchAppFromPush],
])('%s', (_description, openAlert) => {
  test("opens the alert's screen", async () => {
    await openAlert();

    expect(await screen.findByText(t('support.fraudWarning'))).toBeOnTheScreen();
  });

  test('is marked read', async () => {
    const { user } = await openAlert();

    await waitFor(async () => expect(await countUnreadAlerts(user)).toBe(0));
  });
});

test('marks all alerts read', async () => {
  const { server, user } = await setUpAlert();
  await createAlert(server, user);
  await renderApp({ server, user, path: '/alerts' });
  await screen.findAllByText(t('alerts.unread'));

  await pressButton(t('alerts.markAllRead'));

  await waitFor(() => expect(screen.queryAllByText(t('alerts.unread'))).toHaveLength(0));
});

test('asks for the permission and registers the push token only when she allows notifications', async () => {
  const { server, user } = await setUpAlert();
  const { device } = await renderApp({ server, user });
  await screen.findByText(t('alerts.prompt.title'));
  expect(device.state.notificationPermission).toBe('undetermined');

  await pressButton(t('alerts.prompt.allow'));

  await waitForTokenOwner(server, device, user);
});

test('hides the prompt when she postpones it', async () => {
  const { server, user } = await setUpAlert();
  await renderApp({ server, user });

  await pressButton(t('alerts.prompt.postpone'));

  await waitFor(() => expect(screen.queryByText(t('alerts.prompt.title'))).not.toBeOnTheScreen());
});

test('registers the push token on return from granting the permission in Settings', async () => {
  const { server, user } = await setUpAlert();
  const device = createFakeDevice({ notificationPermission: 'denied' });
  await renderApp({ server, user, device, path: '/settings/notifications' });
  await pressButton(t('ui.actions.openSettings'));
  device.setForeground(false);

  device.state.notificationPermission = 'granted';
  device.setForeground(true);

  await waitForTokenOwner(server, device, user);
});

test('cancels the reminders of an instalment that becomes Paid', async () => {
  const { server, member, device } = await renderWithReminders();
  device.setOnline(false);
  await confirmAsOperator(server, await createPendingPayment(server, member));

  device.setOnline(true);

  await waitFor(() => expect(device.state.reminders).toEqual([]));
});

test('cancels the reminders when she turns due alerts off', async () => {
  const { device } = await renderWithReminders({ path: '/settings/notifications' });

  await toggleSwitch(t('ui.alertKind.Due'));

  await waitFor(() => expect(device.state.reminders).toEqual([]));
});

test('rewrites the reminders when her language changes', async () => {
  const { member, device } = await renderWithReminders();

  await member.api.patch('/me', { language: 'ta' });

  const title = getTranslator('ta')('alerts.reminder.dueToday', { amountPaise: 8_500_00 });
  await waitFor(() => expect(device.state.reminders[0].title).toBe(title));
});

test('gives the next user of a shared phone no reminder or push of the first', async () => {
  const { server, member, device } = await renderWithReminders({ path: '/settings' });
  const nextUser = await createUser(server);
  await waitForTokenOwner(server, device, member);

  await signOutFromSettings();
  await signIn(server, nextUser.phone);
  await findHomeTab();
  await waitForTokenOwner(server, device, nextUser);
  await createAlert(server, member);
  await server.runDueJobs();

  expect(device.state.reminders).toEqual([]);
  expect(server.pushSender.messages).toEqual([]);
});
