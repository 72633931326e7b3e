import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createOtherBranches } from '@chit/test/factories/other-branches.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, selectOption } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

test("leads from one branch's empty list to the items of every branch", async () => {
  const server = await startTestServer();
  await createOpenGroup(server, { code: 'SV-12' });
  await createOtherBranches(server);
  await renderApp({ server, user: await getDefaultOperator(server), path: '/operator/groups' });
  await pressButton(t('groups.branch'));
  await selectOption('Ernakulam');
  await screen.findByText(t('groups.empty.title'));

  await pressButton(t('groups.allBranches'));

  expect(await screen.findByText('SV-12 · Suvarna')).toBeOnTheScreen();
});
