import { DAY_MS } from '@chit/domain';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createOpenClaim,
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

test("rejects a Failed payment's UTR from the queue", async () => {
  const { server, member, user } = await setUpDues();
  await createOpenClaim(server, member, await createPendingPayment(server, member));
  const reason = t('operatorPayments.reject.reasons.notInStatement');
  await renderApp({ server, user, path: '/operator/payments' });

  await pressText(t('operatorPayments.queue.openClaim'));
  await pressButton(t('ui.actions.reject'));
  await selectOption(reason);
  await confirmSheet();

  expect(await screen.findByText(`Rejected: ${reason}`)).toBeOnTheScreen();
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

describe('after ₹2,000 in cash gets no answer', () => {
  async function submitCounterForm() {
    await pressButton(t('operatorPayments.counter.title'));
    await confirmSheet();
  }

  async function enterCash() {
    await fillField(t('operatorPayments.form.amount'), '2,000');
    await submitCounterForm();
  }

  async function enterUnansweredCash(lostPart: 'request' | 'response') {
    const { restoreRequests } = failRequests('/payments', lostPart);
    const { server, member, user } = await setUpDues();
    const path = `/operator/record-payment?membershipId=${member.membershipId}`;
    const { device } = await renderApp({ server, user, path });
    await enterCash();
    await screen.findByText(t('ui.outcomeUnknown'));
    restoreRequests();
    return { server, member, restartApp: () => renderApp({ server, device, path }) };
  }

  test('records it once when its sheet is reopened', async () => {
    const { member } = await enterUnansweredCash('response');
    await pressButton(t('ui.actions.cancel'));

    await submitCounterForm();

    await screen.findByText(t('operatorPayments.counter.done'));
    expect(await getOutstandingPaise(member)).toBe(6_500_00);
  });

  test.each(['request', 'response'])(
    'records it once after a lost %s and a restart',
    async (lostPart) => {
      const { member, restartApp } = await enterUnansweredCash(lostPart);
      await restartApp();

      await submitCounterForm();

      await screen.findByText(t('operatorPayments.counter.done'));
      expect(await getOutstandingPaise(member)).toBe(6_500_00);
    },
  );

  test('does not offer to resend it once the server may have deleted its key', async () => {
    const { server, restartApp } = await enterUnansweredCash('response');
    server.clock.advanceTime(30 * DAY_MS);

    await restartApp();

    await screen.findByRole('button', { name: t('operatorPayments.counter.title'), busy: false });
    expect(
      screen.queryByText(t('operatorPayments.counter.unresolvedMessage')),
    ).not.toBeOnTheScreen();
  });

  test('records an equal payment once the first has its receipt', async () => {
    const { member, restartApp } = await enterUnansweredCash('response');
    await confirmSheet();
    await screen.findByText(t('operatorPayments.counter.done'));
    await restartApp();

    await enterCash();

    await screen.findByText(t('operatorPayments.counter.done'));
    expect(await getOutstandingPaise(member)).toBe(4_500_00);
  });

  test('records an equal payment that the operator declares to be another one', async () => {
    const { member, restartApp } = await enterUnansweredCash('response');
    await restartApp();

    await pressButton(t('operatorPayments.counter.enterAnother'));
    await enterCash();

    await screen.findByText(t('operatorPayments.counter.done'));
    expect(await getOutstandingPaise(member)).toBe(4_500_00);
  });
});

test("shows the ticket's latest payment at the counter", async () => {
  const { server, member, user } = await setUpDues();
  const payment = await createPendingPayment(server, member, { amountPaise: 2_000_00 });
  await confirmAsOperator(server, payment);
  const path = `/operator/record-payment?membershipId=${member.membershipId}`;

  await renderApp({ server, user, path });

  expect(await screen.findByText('Last payment: ₹2,000')).toBeOnTheScreen();
});

test("proposes this month's instalment at the counter, without next month's", async () => {
  const server = await startTestServer();
  const { group, member } = await createGroupWithDues(server);
  await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });
  const path = `/operator/record-payment?membershipId=${member.membershipId}`;

  await renderApp({ server, user: await createOperator(server), path });

  expect(await screen.findByLabelText(t('operatorPayments.form.amount'))).toHaveDisplayValue(
    '8,500',
  );
});

describe('after a colleague records ₹2,000, the confirmation sheet', () => {
  async function reviewAmount(amountText: string, { elapsedMs = 0 } = {}) {
    const { server, member, user } = await setUpDues();
    await createConfirmedPayment(server, member.membershipId, { amountPaise: 2_000_00 });
    server.clock.advanceTime(elapsedMs);
    const path = `/operator/record-payment?membershipId=${member.membershipId}`;
    await renderApp({ server, user, path });
    await screen.findByText('Last payment: ₹2,000');
    await fillField(t('operatorPayments.form.amount'), amountText);
    await pressButton(t('operatorPayments.counter.title'));
    await screen.findByText(t('operatorPayments.confirm.effect'));
  }

  test('warns of the same amount on the same day', async () => {
    await reviewAmount('2,000');

    expect(screen.getByText('₹2,000 is already recorded today')).toBeOnTheScreen();
  });

  test('does not warn of another amount', async () => {
    await reviewAmount('3,000');

    expect(screen.queryByText(/already recorded today/)).not.toBeOnTheScreen();
  });

  test('does not warn on the next day', async () => {
    await reviewAmount('2,000', { elapsedMs: DAY_MS });

    expect(screen.queryByText(/already recorded today/)).not.toBeOnTheScreen();
  });
});
