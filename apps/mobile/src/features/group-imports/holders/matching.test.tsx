import { createImportedHolder } from '@chit/test/factories/group-imports.ts';
import { createImportedUser } from '@chit/test/factories/identity.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

async function openMatchScreen() {
  const server = await startTestServer();
  const { api, phone } = await createSubscriber(server, { name: 'Saroja Devi Raman' });
  await createImportedHolder(server, { name: 'R. Saroja', phone });
  await renderApp({
    server,
    user: await getDefaultOperator(server),
    path: '/operator/imported-holders',
  });
  await pressButton(/R\. Saroja/);
  return { api };
}

test('gives a subscriber her tickets when the operator matches the names', async () => {
  const { api } = await openMatchScreen();

  await pressButton(t('groupImports.match.action'));
  await confirmSheet();

  expect(await screen.findByText(t('groupImports.match.done'))).toBeOnTheScreen();
  expect((await api.get('/chits')).data.chits).toHaveLength(2);
});

test('shows the account of a corrected number', async () => {
  const server = await startTestServer();
  await createSubscriber(server, { name: 'Saroja Devi Raman', phone: '+919444012345' });
  const { userId } = await createImportedUser(server);
  await renderApp({
    server,
    user: await getDefaultOperator(server),
    path: `/operator/subscribers/${userId}`,
  });

  await pressButton(new RegExp(t('groupImports.match.title')));
  await pressButton(t('groupImports.phone.action'));
  await fillField(t('auth.signIn.phone'), '94440 12345');
  await confirmSheet();

  expect(await screen.findByRole('button', { name: /Saroja Devi Raman/ })).toBeOnTheScreen();
});

test('shows no earlier failure when the confirmation opens again', async () => {
  failRequests('/match', 'request');
  await openMatchScreen();
  await pressButton(t('groupImports.match.action'));
  await confirmSheet();
  await screen.findByText(t('ui.outcomeUnknown'));

  await pressButton(t('ui.actions.cancel'));
  await pressButton(t('groupImports.match.action'));

  expect(screen.getByText(t('groupImports.match.question'))).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(t('ui.outcomeUnknown'))).not.toBeOnTheScreen());
});
