import { signUp } from './steps/sign-in-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('keeps a new user signed in after a reload', async ({ server, openApp }) => {
  const app = await openApp();
  await signUp(app, server, { name: 'Lakshmi Raman', phone: '+919876543210' });

  await app.page.reload();

  await expect(app.page.getByRole('tab', { name: app.t('ui.tabs.home') })).toBeVisible();
});
