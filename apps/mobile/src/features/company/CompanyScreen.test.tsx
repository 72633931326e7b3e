import { setUpCompany } from '@chit/test/factories/company.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import { fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function renderCompanyScreen() {
  const server = await startTestServer();
  await setUpCompany(server);
  const user = await getDefaultOperator(server);
  await renderApp({ server, user, path: '/operator/company' });
  return { server, user };
}

test('changes the UPI address after a fresh code', async () => {
  const { server, user } = await renderCompanyScreen();

  await fillField(t('company.upiAddress'), 'chits@sbi');
  await pressButton(t('ui.actions.save'));
  await enterReceivedCode(server, user.phone);
  await pressButton(t('ui.actions.confirm'));

  await screen.findByText(t('company.saved'));
  const { data } = await user.api.get('/operator/company');
  expect(data.settings.upiAddress).toBe('chits@sbi');
});

test('requires a new account number twice', async () => {
  await renderCompanyScreen();

  await fillField(t('bankAccounts.accountNumber'), '123456789012');
  await pressButton(t('ui.actions.save'));

  expect(await screen.findByText(t('bankAccounts.form.numbersDiffer'))).toBeOnTheScreen();
});
