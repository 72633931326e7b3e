import { createOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fireEvent, screen } from '@testing-library/react-native';

async function typeNewPlan({ memberCount }) {
  const server = await startTestServer();
  await renderApp({ server, user: await createOperator(server), path: '/operator/plans' });
  await fireEvent.press(await screen.findByRole('button', { name: t('plans.newPlan') }));
  await fireEvent.changeText(await screen.findByLabelText(t('plans.editor.name')), 'Suvarna');
  await fireEvent.changeText(screen.getByLabelText(t('plans.terms.chitValue')), '5,00,000');
  await fireEvent.changeText(screen.getByLabelText(t('plans.terms.members')), memberCount);
}

test('previews the instalment as the terms are typed', async () => {
  await typeNewPlan({ memberCount: '40' });

  expect(await screen.findByText('₹12,500')).toBeOnTheScreen();
});

test('says why it refuses terms that do not divide', async () => {
  await typeNewPlan({ memberCount: '30' });

  expect(await screen.findByText(t('errors.PLAN_VALUE_NOT_DIVISIBLE'))).toBeOnTheScreen();
});

test('lists a plan after saving it', async () => {
  await typeNewPlan({ memberCount: '40' });
  await fireEvent.press(screen.getByRole('checkbox', { name: t('ui.planTag.Growth') }));

  await fireEvent.press(screen.getByRole('button', { name: t('ui.actions.save') }));

  expect(await screen.findByText('0 groups · Growth')).toBeOnTheScreen();
});
