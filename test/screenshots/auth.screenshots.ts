import type { AppWindow } from '../browser/support/phone.ts';
import { createPhoneNumber, createUser } from '../factories/users.ts';
import { test } from './support/fixtures.ts';
import { saveScreenshot } from './support/save-screenshot.ts';

async function submitPhone({ page, t }: AppWindow, phone = createPhoneNumber()) {
  await page.getByLabel(t('auth.signIn.phone')).fill(phone.replace('+91', ''));
  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
}

async function openCodeScreen(app: AppWindow, phone?: string) {
  await submitPhone(app, phone);
  await app.page.getByLabel(app.t('auth.code.label')).waitFor();
}

test('sign-in', async ({ server, captureScreen }) => {
  await captureScreen('sign-in', 'default', { variants: 'all', states: ['offline'] });
  await captureScreen('sign-in', 'language', {
    variants: 'narrow',
    isViewportOnly: true,
    interact: ({ page, t }) => page.getByRole('button', { name: t('auth.language') }).click(),
  });
  await captureScreen('sign-in', 'invalid', { interact: (app) => submitPhone(app, '98765') });
  await captureScreen('sign-in', 'submitting', {
    prepareNetwork: (network) => network.holdRequests('POST'),
    interact: submitPhone,
  });

  server.codeSender.isDown = true;
  await captureScreen('sign-in', 'error', { interact: submitPhone });
});

test('sign-in code', async ({ server, captureScreen, openApp }) => {
  await captureScreen('sign-in-code', 'default', { variants: 'narrow', interact: openCodeScreen });

  const app = await openApp();
  const { page, t, network } = app;
  const phone = createPhoneNumber();
  await openCodeScreen(app, phone);
  const codeField = page.getByLabel(t('auth.code.label'));
  const wrongCode = server.codeSender.getLastCode(phone) === '482913' ? '482914' : '482913';

  await network.setOffline(true);
  await saveScreenshot(app, 'sign-in-code', 'offline');
  await network.setOffline(false);

  for (const count of [4, 3, 2, 1]) {
    await codeField.fill(wrongCode);
    await page.getByText(t('auth.code.attemptsLeft', { count })).waitFor();
  }
  await saveScreenshot(app, 'sign-in-code', 'incorrect');

  await codeField.fill(wrongCode);
  await saveScreenshot(app, 'sign-in-code', 'locked');

  await network.holdRequests('POST');
  await codeField.fill(wrongCode);
  await saveScreenshot(app, 'sign-in-code', 'submitting');
});

test('profile setup', async ({ server, captureScreen, openApp }) => {
  const user = await createUser(server, { name: null });
  await server.database.updateTable('users').set({ dateOfBirth: null }).execute();
  await captureScreen('profile-setup', 'default', {
    user,
    variants: 'narrow',
    states: ['offline'],
  });

  const app = await openApp({ user });
  const { page, t, network } = app;
  const continueButton = page.getByRole('button', { name: t('ui.actions.continue') });

  await page.getByLabel(t('auth.profile.dateOfBirth')).fill('14/03/2012');
  await page.getByLabel(t('auth.profile.email')).fill('lakshmi@');
  await continueButton.click();
  await saveScreenshot(app, 'profile-setup', 'invalid');

  await page.getByLabel(t('auth.profile.name')).fill('Lakshmi Raman');
  await page.getByLabel(t('auth.profile.dateOfBirth')).fill('14/03/1972');
  await page.getByLabel(t('auth.profile.email')).fill('lakshmi@example.com');
  await network.failRequests('PATCH');
  await continueButton.click();
  await saveScreenshot(app, 'profile-setup', 'error');

  await network.holdRequests('PATCH');
  await continueButton.click();
  await saveScreenshot(app, 'profile-setup', 'submitting');
});

test('routes that cannot open', async ({ server, captureScreen }) => {
  const user = await createUser(server);

  await captureScreen('operator-only', 'blocked', { user, path: '/operator', variants: 'narrow' });
  await captureScreen('not-found', 'default', { user, path: '/unknown', variants: 'narrow' });
});
