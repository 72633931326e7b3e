import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { confirmAsOperator } from '@chit/test/factories/payments.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, pressButton, pressText, selectTab } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

test('lists only the plans of the selected filter', async () => {
  const server = await startTestServer();
  await createOpenGroup(server, { planName: 'Suvarna', tags: ['Popular'] });
  await createOpenGroup(server, { planName: 'Vyapar', tags: ['Growth'] });
  await renderApp({ server, user: await createSubscriber(server), path: '/explore' });
  await screen.findByText('Suvarna');

  await selectTab(t('ui.planTag.Growth'));

  expect(await screen.findByText('Vyapar')).toBeOnTheScreen();
  expect(screen.queryByText('Suvarna')).not.toBeOnTheScreen();
});

test('opens the bye-laws in the app before joining', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server);
  await renderApp({ server, user: await createSubscriber(server), path: `/plans/${group.id}` });

  await pressText(t('plans.byeLaws'));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('offers other chits in place of Join when no ticket is left', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server, { memberCount: 2, foremanMonthNumber: 1 });
  await addMember(server, group.id);

  await renderApp({ server, user: await createSubscriber(server), path: `/plans/${group.id}` });

  expect(await screen.findByRole('button', { name: t('payments.join.explore') })).toBeEnabled();
  expect(screen.queryByRole('button', { name: t('explore.join') })).not.toBeOnTheScreen();
});

test('joins a running group by paying its arrears net of past dividends', async () => {
  const server = await startTestServer();
  const pastMonths = [{ discountPaise: 75_000_00 }, { discountPaise: 65_000_00 }];
  await createRunningGroup(server, { memberCount: 50, vacantCount: 48, pastMonths });
  const user = await createSubscriber(server);
  await renderApp({ server, user, path: '/explore' });

  await pressText(t('explore.vacancies.title'));
  await screen.findByText('₹28,200');
  await pressButton(t('explore.join'));
  await pressButton(t('payments.checkout.payByUpi'));
  await confirmSheet();
  await screen.findByText(t('payments.pending.status'));
  const [payment] = (await user.api.get('/payments')).data.items;
  await confirmAsOperator(server, payment, { amountPaise: 28_200_00 });

  expect(await screen.findByText(/Ticket 3 is yours/)).toBeOnTheScreen();
});
