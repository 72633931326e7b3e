import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { findHomeTab } from '@chit/test/native/sign-in-steps.ts';
import { confirmSheet, fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function renderOperatorList(server) {
  const user = await createOperator(server, { name: 'Ravi Shankar' });
  await renderApp({ server, user, path: '/operator/operators' });
}

test('names the owner of a number before adding her', async () => {
  const server = await startTestServer();
  const { phone } = await createUser(server, { name: 'Nirmala Rao' });
  await renderOperatorList(server);

  await pressButton(t('operators.add.title'));
  await fillField(t('operators.add.phone'), phone);

  expect(await screen.findByText('Nirmala Rao')).toBeOnTheScreen();
});

test('leaves the operator area when an operator removes her own role', async () => {
  const server = await startTestServer();
  await createOperator(server);
  await renderOperatorList(server);

  await pressButton(t('operators.remove.title', { name: 'Ravi Shankar' }));
  await confirmSheet();

  expect(await findHomeTab()).toBeOnTheScreen();
});
