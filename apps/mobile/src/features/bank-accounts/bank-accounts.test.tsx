import {
  BANK_ACCOUNT,
  createImportedUser,
  createUnverifiedBankAccount,
} from '@chit/test/factories/identity.ts';
import { createOperator, createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import { fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function fillAccountForm(repeatedNumber = BANK_ACCOUNT.accountNumber) {
  await fillField(t('bankAccounts.accountNumber'), BANK_ACCOUNT.accountNumber);
  await fillField(t('bankAccounts.form.repeatedAccountNumber'), repeatedNumber);
  await fillField(t('bankAccounts.ifsc'), 'sbin0000800');
}

test('refuses two account numbers that differ', async () => {
  const server = await startTestServer();
  await renderApp({ server, user: await createUser(server), path: '/bank-account' });
  await fillAccountForm('30219876547309');

  await pressButton(t('bankAccounts.form.save'));

  expect(await screen.findByText(t('bankAccounts.form.numbersDiffer'))).toBeOnTheScreen();
});

test('adds the first account without a code', async () => {
  const server = await startTestServer();
  await renderApp({ server, user: await createUser(server), path: '/bank-account' });
  await fillAccountForm();

  await pressButton(t('bankAccounts.form.save'));

  expect(await screen.findByText('SBIN •••• 7390')).toBeOnTheScreen();
});

test('changes the account with a fresh code', async () => {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  await renderApp({ server, user, path: '/bank-account' });
  await pressButton(t('bankAccounts.form.changeTitle'));
  await fillAccountForm();

  await pressButton(t('ui.actions.continue'));
  await enterReceivedCode(server, user.phone);
  await pressButton(t('ui.actions.confirm'));

  expect(await screen.findByText('SBIN •••• 7390')).toBeOnTheScreen();
  expect(screen.getByText(t('bankAccounts.states.Waiting'))).toBeOnTheScreen();
});

test('reveals the number that an operator entered for an imported user', async () => {
  const server = await startTestServer();
  const { userId } = await createImportedUser(server);
  await renderApp({
    server,
    user: await createOperator(server),
    path: `/operator/bank-accounts/${userId}`,
  });
  await pressButton(t('bankAccounts.form.addTitle'));
  await fillAccountForm();
  await pressButton(t('bankAccounts.form.save'));

  await pressButton(t('bankAccounts.review.reveal'));

  expect(await screen.findByText(BANK_ACCOUNT.accountNumber)).toBeOnTheScreen();
});

test('gives the offline reason once on the review screen', async () => {
  const server = await startTestServer();
  const subscriber = await createUser(server);
  await createUnverifiedBankAccount(server, subscriber);
  const path = `/operator/bank-accounts/${subscriber.userId}`;
  const { device } = await renderApp({ server, user: await createOperator(server), path });
  await screen.findByText(t('bankAccounts.review.reveal'));

  device.setOnline(false);

  expect(await screen.findAllByText(t('ui.offline.actionDisabled'))).toHaveLength(1);
});
