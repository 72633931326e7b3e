import { createGroupWithDues } from '../factories/payments.ts';
import { createOperator, createSubscriber } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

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
  await captureScreen('settings-upi', 'invalid', {
    user,
    path: '/settings/upi',
    async interact({ page, t }) {
      await page.getByLabel(t('settings.upi.label')).fill('lakshmi');
      await page.getByRole('button', { name: t('ui.actions.save') }).click();
    },
  });
  await captureScreen('settings-notifications', 'denied', {
    user,
    path: '/settings/notifications',
    simulation: { notifications: 'denied' },
    states: ['offline'],
  });
});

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
