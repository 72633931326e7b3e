import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  selectOption,
} from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function setUpDues() {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  return { server, member, user: await createOperator(server) };
}

async function getOutstandingPaise({ api, membershipId }) {
  return (await api.get(`/memberships/${membershipId}/payment-quote`)).data.outstandingPaise;
}

test('reverses a payment with a reason, and its instalment reopens', async () => {
  const { server, member, user } = await setUpDues();
  const payment = await confirmAsOperator(server, await createPendingPayment(server, member));
  const reason = t('operatorPayments.reverse.reasons.wrongConfirmation');
  await renderApp({ server, user, path: `/operator/payments/${payment.id}` });

  await pressText(t('operatorPayments.reverse.action'));
  await selectOption(reason);
  await confirmSheet();

  expect(await screen.findByText(t('payments.failed.reason', { reason }))).toBeOnTheScreen();
  expect(await getOutstandingPaise(member)).toBe(8_500_00);
});

test('tells the second operator that the payment was just confirmed', async () => {
  const { server, member, user } = await setUpDues();
  const payment = await createPendingPayment(server, member);
  await renderApp({ server, user, path: `/operator/payments/${payment.id}` });
  await pressButton(t('operatorPayments.confirm.action'));

  await confirmAsOperator(server, payment);

  expect(await screen.findByText(t('errors.ALREADY_HANDLED'))).toBeOnTheScreen();
});

test('records a cheque for a ticket found by phone number', async () => {
  const { server, member, user } = await setUpDues();
  await renderApp({ server, user, path: '/operator/record-payment' });

  await fillField(t('operatorPayments.counter.search'), member.phone);
  await pressText(member.name);
  await selectOption(t('ui.paymentMethod.Cheque'));
  await fillField(t('operatorPayments.form.chequeNumber'), '004512');
  await fillField(t('operatorPayments.form.chequeBankName'), 'Canara Bank');
  await pressButton(t('operatorPayments.counter.title'));
  await confirmSheet();

  expect(await screen.findByText('004512 · Canara Bank')).toBeOnTheScreen();
  expect(await getOutstandingPaise(member)).toBe(0);
});

test('records cash once when its sheet is reopened after a lost response', async () => {
  const { restoreRequests } = failRequests('/payments', 'response');
  const { server, member, user } = await setUpDues();
  const path = `/operator/record-payment?membershipId=${member.membershipId}`;
  await renderApp({ server, user, path });
  await fillField(t('operatorPayments.form.amount'), '2,000');
  await pressButton(t('operatorPayments.counter.title'));
  await confirmSheet();
  await screen.findByText(t('ui.outcomeUnknown'));
  await pressButton(t('ui.actions.cancel'));
  restoreRequests();

  await pressButton(t('operatorPayments.counter.title'));
  await confirmSheet();

  await screen.findByText(t('operatorPayments.counter.done'));
  expect(await getOutstandingPaise(member)).toBe(6_500_00);
});
