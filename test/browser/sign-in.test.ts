import { expect, test } from './support/fixtures.ts';

test('keeps a new user signed in after a reload', async ({ server, openApp }) => {
  const { page, t } = await openApp();
  const homeTab = page.getByRole('tab', { name: t('ui.tabs.home') });
  const codeField = page.getByLabel(t('auth.code.label'));
  await page.getByLabel(t('auth.signIn.phone')).fill('098765 43210');
  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
  await codeField.waitFor();
  await codeField.fill(server.codeSender.getLastCode('+919876543210'));
  await page.getByLabel(t('auth.profile.name')).fill('Lakshmi Raman');
  await page.getByLabel(t('auth.profile.dateOfBirth')).fill('14031972');
  await page.getByRole('button', { name: t('ui.actions.continue') }).click();
  await homeTab.waitFor();

  await page.reload();

  await expect(homeTab).toBeVisible();
});
