import { createOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillPlanTerms, submitPlanForm } from '@chit/test/native/setup-steps.ts';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openNewPlanForm() {
  const server = await startTestServer();
  await renderApp({ server, user: await createOperator(server), path: '/operator/plans' });
  await pressButton(t('plans.newPlan'));
}

test('previews the instalment as the terms are typed', async () => {
  await openNewPlanForm();

  await fillPlanTerms({ memberCount: '40' });

  expect(await screen.findByText('₹12,500')).toBeOnTheScreen();
});

test('says why it refuses terms that do not divide', async () => {
  await openNewPlanForm();

  await fillPlanTerms({ memberCount: '30' });

  expect(await screen.findByText(t('errors.PLAN_VALUE_NOT_DIVISIBLE'))).toBeOnTheScreen();
});

test('lists a plan after saving it', async () => {
  await openNewPlanForm();

  await submitPlanForm();

  expect(await screen.findByText('0 groups · Growth')).toBeOnTheScreen();
});
