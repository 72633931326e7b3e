import { setUpCompany } from '@chit/test/factories/company.ts';
import { createCompletedGroup } from '@chit/test/factories/completed-groups.ts';
import { createTestPlan } from '@chit/test/factories/draft-groups.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillGroupForm } from '@chit/test/native/setup-steps.ts';
import { uploadPdf } from '@chit/test/native/upload-steps.ts';
import { confirmSheet, fillField, pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function renderAsOperator(server, path) {
  return renderApp({ server, user: await getDefaultOperator(server), path });
}

async function saveNewGroup() {
  await fillGroupForm({ branchName: 'T. Nagar' });
  await fillField(t('groups.terms.registrationNumber'), 'TN/21');
  await pressButton(t('ui.actions.save'));
}

async function uploadPso(device) {
  await pressText(t('groups.requirements.PSO'));
  await uploadPdf(device);
  await confirmSheet();
  await screen.findByText(t('groups.certificates.saved'));
}

async function confirmTransition(transition) {
  await pressButton(t(`groups.transitions.${transition}.action`));
  await confirmSheet();
}

test('takes a new group from its plan to Open', async () => {
  const server = await startTestServer();
  await setUpCompany(server);
  await createTestPlan(server);
  const { device } = await renderAsOperator(server, '/operator/groups/new');

  await saveNewGroup();
  await uploadPso(device);
  await confirmTransition('open');

  expect(await screen.findByText('0 of 5 tickets taken')).toBeOnTheScreen();
});

test('starts a Full group', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server, { memberCount: 2, foremanMonthNumber: 1 });
  await addMember(server, group.id);
  await renderAsOperator(server, `/operator/groups/${group.id}`);

  await confirmTransition('start');

  expect(await screen.findByText(t('ui.groupStatus.Running'))).toBeOnTheScreen();
});

test('leads from the closure checklist to an unpaid prize', async () => {
  const server = await startTestServer();
  const pastMonths = [{ discountPaise: 75_000_00 }, {}];
  const group = await createRunningGroup(server, { memberCount: 2, pastMonths });
  await renderAsOperator(server, `/operator/groups/${group.id}`);

  await pressText(t('groups.requirements.AccountsCleared'));

  expect(await screen.findByText('₹4,25,000 to pay out')).toBeOnTheScreen();
});

test('closes a group whose accounts are all cleared', async () => {
  const server = await startTestServer();
  const group = await createCompletedGroup(server);
  await renderAsOperator(server, `/operator/groups/${group.id}`);

  await confirmTransition('close');

  expect(await screen.findByText(t('ui.groupStatus.Closed'))).toBeOnTheScreen();
});

test('shows no closing checklist before the last month is settled', async () => {
  const server = await startTestServer();
  const group = await createRunningGroup(server);

  await renderAsOperator(server, `/operator/groups/${group.id}`);

  await screen.findByText(t('groups.certificates.title'));
  expect(screen.queryByText(t('groups.transitions.close.checklist'))).not.toBeOnTheScreen();
});

test('cancels an Open group with a reason', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server);
  await renderAsOperator(server, `/operator/groups/${group.id}`);

  await pressText(t('groups.cancellation.action'));
  await pressText(t('groups.cancellation.reasons.tooFewSubscribers'));
  await confirmSheet();

  expect(await screen.findByText(t('ui.groupStatus.Cancelled'))).toBeOnTheScreen();
});
