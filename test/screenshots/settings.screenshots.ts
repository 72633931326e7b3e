import { createGroupWithDues } from '../factories/payments.ts';
import { createOperator, createSubscriber, createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';
import { saveScreenshot } from './support/save-screenshot.ts';

const FORMS = [
  {
    name: 'account',
    method: 'PATCH',
    labelKey: 'auth.profile.email',
    validInput: 'lakshmi@example.com',
  },
  { name: 'upi', method: 'PUT', labelKey: 'settings.upi.label', validInput: 'lakshmi@okhdfcbank' },
];

test('More and Settings', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server, {
    name: 'Lakshmi Raman',
    email: 'lakshmi@example.com',
  });
  await user.api.put('/me/upi-address', { upiAddress: 'lakshmi@okhdfcbank' });
  await user.api.patch('/me/notification-settings', { kind: 'Agreement', isMuted: true });

  await captureScreen('more', 'default', { user, path: '/more', variants: 'all' });
  await captureScreen('more', 'operator', { user: await createOperator(server), path: '/more' });
  await captureScreen('settings', 'default', { user, path: '/settings', variants: 'narrow' });
  await captureScreen('settings', 'sign-out', {
    user,
    path: '/settings',
    interact: ({ page, t }) => page.getByRole('button', { name: t('auth.signOut') }).click(),
  });
  for (const name of ['account', 'upi', 'language', 'notifications']) {
    await captureScreen(`settings-${name}`, 'default', {
      user,
      path: `/settings/${name}`,
      variants: 'narrow',
    });
  }
  await captureScreen('settings-notifications', 'denied', {
    user,
    path: '/settings/notifications',
    simulation: { notifications: 'denied' },
    states: ['offline'],
  });
});

for (const { name, method, labelKey, validInput } of FORMS) {
  test(`${name} form`, async ({ server, openApp }) => {
    const app = await openApp({ user: await createUser(server), path: '/settings' });
    const { page, t, network } = app;
    const screen = `settings-${name}`;
    const field = page.getByRole('textbox', { name: t(labelKey) });
    const saveButton = page.getByRole('button', { name: t('ui.actions.save') });
    await page
      .getByRole('button', { name: t(`settings.${name}.title`) })
      .first()
      .click();

    await field.fill('lakshmi');
    await saveButton.click();
    await saveScreenshot(app, screen, 'invalid');

    await field.fill(validInput);
    await page.getByRole('button', { name: t('ui.actions.back') }).click();
    await saveScreenshot(app, screen, 'discard');
    await page.getByRole('button', { name: t('ui.discard.cancel') }).click();

    await network.setOffline(true);
    await saveScreenshot(app, screen, 'offline');
    await network.setOffline(false);

    await network.failRequests(method);
    await saveButton.click();
    await saveScreenshot(app, screen, 'error');

    await network.holdRequests(method);
    await saveButton.click();
    await saveScreenshot(app, screen, 'submitting');
  });
}

test('account deletion', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server);
  const { member } = await createGroupWithDues(server);
  const path = '/settings/delete-account';

  await captureScreen('delete-account', 'default', {
    user,
    path,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('delete-account', 'code', {
    user,
    path,
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('settings.deletion.submit') }).click(),
  });
  await captureScreen('delete-account', 'blocked', { user: member, path });
});
