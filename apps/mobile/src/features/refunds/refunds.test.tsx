import { createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import { createUnappliedPayment } from '@chit/test/factories/payments.ts';
import {
  createGroupWithDefaulter,
  createRefund,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

/** She was removed with a refund of ₹8,000, and her ticket has been taken again. */
async function setUpDueRefund() {
  const server = await startTestServer();
  const { group, member } = await createGroupWithDefaulter(server);
  await createRemoval(server, member.membershipId, { feePaise: 2_000_00 });
  await addMember(server, group.id);
  return { server, member };
}

test('records a refund from the queue', async () => {
  const { server } = await setUpDueRefund();
  await renderApp({ server, user: await createOperator(server), path: '/operator/refunds' });

  await pressText('₹8,000');
  await pressButton(t('refunds.record'));
  await fillField(t('payments.fields.bankReference'), '7009 4418 2635');
  await confirmSheet();

  expect(await screen.findByText('700944182635')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: t('refunds.voucher') })).toBeOnTheScreen();
});

test('leads from the Dashboard to her unpaid refund', async () => {
  const { server, member } = await setUpDueRefund();
  await renderApp({ server, user: member });

  await pressText('₹8,000 refund');

  expect(await screen.findByText(t('refunds.removalFee'))).toBeOnTheScreen();
});

test('removes her refund from the Dashboard when it is paid', async () => {
  const { server, member } = await setUpDueRefund();
  await renderApp({ server, user: member });
  await screen.findByText('₹8,000 refund');

  await createRefund(server, member.membershipId);

  await waitFor(() => expect(screen.queryByText('₹8,000 refund')).not.toBeOnTheScreen());
});

test('opens the voucher of her refund from Chit detail', async () => {
  const { server, member } = await setUpDueRefund();
  await createRefund(server, member.membershipId);
  await renderApp({ server, user: member, path: `/chits/${member.membershipId}` });

  await pressButton(t('refunds.voucher'));

  expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/refund-voucher/);
});

test('gives the offline reason once on a due refund', async () => {
  const { server, member } = await setUpDueRefund();
  const path = `/operator/refunds/${member.membershipId}`;
  const { device } = await renderApp({ server, user: await createOperator(server), path });
  await screen.findByText(t('bankAccounts.review.reveal'));

  device.setOnline(false);

  expect(await screen.findAllByText(t('ui.offline.actionDisabled'))).toHaveLength(1);
});

test('tells her that an unverified account delays the refund of a payment', async () => {
  const server = await startTestServer();
  const user = await createUser(server, { kycState: 'Verified' });
  await createUnverifiedBankAccount(server, user);
  const payment = await createUnappliedPayment(server, user);

  await renderApp({ server, user, path: `/payments/${payment.id}` });

  expect(await screen.findByText(t('errors.PAYEE_ACCOUNT_UNVERIFIED'))).toBeOnTheScreen();
});
