import { DAY_MS } from '@chit/domain';
import { closeAuction, createLiveAuction } from '@chit/test/factories/auctions.ts';
import { createSecondBranch } from '@chit/test/factories/company.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createOperator, getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import {
  fillGroupForm,
  submitBranchForm,
  submitCompanyForm,
  submitNewOperator,
  submitPlanForm,
} from '@chit/test/native/setup-steps.ts';
import { pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openNextStep({ doneCount }) {
  await screen.findByText(t('operatorHome.setup.progress', { doneCount, stepCount: 5 }));
  await pressButton(t('operatorHome.setup.continue'));
}

test('leads from an empty database to the first group', async () => {
  const server = await startTestServer();
  await renderApp({ server, user: await createOperator(server), path: '/operator' });

  await openNextStep({ doneCount: 0 });
  await submitCompanyForm();
  await openNextStep({ doneCount: 1 });
  await submitBranchForm();
  await openNextStep({ doneCount: 2 });
  await submitNewOperator('94440 55555');
  await pressButton(t('ui.actions.back'));
  await openNextStep({ doneCount: 3 });
  await submitPlanForm();
  await openNextStep({ doneCount: 4 });
  await fillGroupForm({ branchName: 'Adyar' });
  await pressButton(t('ui.actions.save'));
  await screen.findByText(t('groups.requirements.PSO'));
  await pressButton(t('ui.actions.back'));

  expect(await screen.findByText(t('operatorHome.nothingWaiting'))).toBeOnTheScreen();
});

test('shows a new payment without a refresh', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  await renderApp({ server, user: await getDefaultOperator(server), path: '/operator' });
  await screen.findByRole('button', { name: /Payments to confirm\s*0/ });

  await createPendingPayment(server, member);

  expect(await screen.findByRole('button', { name: /Payments to confirm.*1$/ })).toBeOnTheScreen();
});

async function openSuspendedAuction() {
  const server = await startTestServer();
  const group = await createRunningGroup(server, { memberCount: 4, pastMonths: [{}] });
  server.clock.advanceTime(7 * DAY_MS);
  await closeAuction(server, await createLiveAuction(server, group));
  await renderApp({ server, user: await getDefaultOperator(server), path: '/operator' });
  await pressText('Needs a new date');
  return group;
}

test("leads from today's suspended auction to the form for its new date", async () => {
  await openSuspendedAuction();

  await pressButton('Set a new date');

  expect(await screen.findByText(t('operatorAuctions.reschedule.title'))).toBeOnTheScreen();
});

test("leads from today's suspended auction to its overdue tickets", async () => {
  const group = await openSuspendedAuction();

  await pressButton(t('groups.roster.title'));

  expect(await screen.findByText(group.members[0].name)).toBeOnTheScreen();
});

test('keeps the chosen branch after a restart', async () => {
  const server = await startTestServer();
  await createGroupWithDues(server);
  await createSecondBranch(server);
  const user = await getDefaultOperator(server);
  const { device } = await renderApp({ server, user, path: '/operator' });
  await pressButton(t('groups.branch'));
  await pressText('Gandhipuram');
  await screen.findByText(t('operatorHome.collection.nothingDue'));

  await renderApp({ server, device, path: '/operator' });

  expect(await screen.findByText('Gandhipuram')).toBeOnTheScreen();
});
