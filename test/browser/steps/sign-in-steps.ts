import type { TestServer } from '../../server/test-server.ts';
import type { AppWindow } from '../support/phone.ts';
import { fillField, pressButton } from '../support/user-actions.ts';

/** Signs in with a number that has no profile yet, and ends on the Dashboard. */
export async function signUp(app: AppWindow, server: TestServer, { name, phone }) {
  const { page, t } = app;
  await fillField(app, t('auth.signIn.phone'), phone);
  await pressButton(app, t('auth.signIn.sendCode'));
  await page.getByLabel(t('auth.code.label')).waitFor();
  await fillField(app, t('auth.code.label'), server.codeSender.getLastCode(phone));
  await fillField(app, t('auth.profile.name'), name);
  await fillField(app, t('auth.profile.dateOfBirth'), '14031972');
  await pressButton(app, t('ui.actions.continue'));
  await page.getByRole('tab', { name: t('ui.tabs.home') }).waitFor();
}
