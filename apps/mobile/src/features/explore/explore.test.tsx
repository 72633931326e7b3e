import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fireEvent, screen } from '@testing-library/react-native';

test('lists only the plans of the selected filter', async () => {
  const server = await startTestServer();
  await createOpenGroup(server, { planName: 'Suvarna', tags: ['Popular'] });
  await createOpenGroup(server, { planName: 'Vyapar', tags: ['Growth'] });
  await renderApp({ server, user: await createSubscriber(server), path: '/explore' });
  await screen.findByText('Suvarna');

  await fireEvent.press(screen.getByRole('tab', { name: t('ui.planTag.Growth') }));

  expect(await screen.findByText('Vyapar')).toBeOnTheScreen();
  expect(screen.queryByText('Suvarna')).not.toBeOnTheScreen();
});

test('opens the bye-laws in the app before joining', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server);
  await renderApp({ server, user: await createSubscriber(server), path: `/plans/${group.id}` });

  await fireEvent.press(await screen.findByText(t('plans.byeLaws')));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});
