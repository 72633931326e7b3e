import { scheduleAuction } from '../factories/auctions.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createOpenClaim,
  createPendingPayment,
} from '../factories/payments.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const OVERDUE_GROUP = { code: 'SV-12', startDate: '2026-12-02', vacantCount: 46 };

test('payment queue', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const queue = { user, path: '/operator/payments' };
  await captureScreen('payment-queue', 'empty', queue);

  const { group, member } = await createGroupWithDues(server, OVERDUE_GROUP);
  const { member: trader } = await createGroupWithDues(server, {
    code: 'VY-04',
    planName: 'Vyapar',
    chitValuePaise: 10_00_000_00,
  });
  await scheduleAuction(server, group);
  await createPendingPayment(server, trader, { method: 'BankTransfer' });
  await createPendingPayment(server, group.members[3], { claimedBankReference: '700944182635' });
  await createHold(server, await createSubscriber(server), group.id);
  const payment = await createPendingPayment(server, member, {
    claimedBankReference: '700944182635',
  });
  await captureScreen('payment-queue', 'default', {
    ...queue,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });

  const path = `/operator/payments/${payment.id}`;
  const screen = { user, path };
  await captureScreen('operator-payment', 'pending', {
    ...screen,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('operator-payment', 'different-amount', {
    ...screen,
    variants: 'narrow',
    states: ['submitting'],
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('operatorPayments.confirm.action') }).click();
      await page.getByLabel(t('operatorPayments.form.amount')).fill('8,000');
    },
  });
  await captureScreen('operator-payment', 'reject', {
    ...screen,
    interact: ({ page, t }) => page.getByRole('button', { name: t('ui.actions.reject') }).click(),
  });
  await captureScreen('operator-payment', 'already-handled', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('operatorPayments.confirm.action') }).click();
      await user.api.post(`${path}/reject`, { reason: 'Not in the bank statement' });
      await page.getByText(t('errors.ALREADY_HANDLED')).waitFor();
    },
  });
  await captureScreen('operator-payment', 'failed', screen);
  await confirmAsOperator(server, payment, { bankReference: '700944182635' });
  await captureScreen('operator-payment', 'confirmed', screen);
  await captureScreen('operator-payment', 'reverse', {
    ...screen,
    interact: ({ page, t }) => page.getByText(t('operatorPayments.reverse.action')).click(),
  });
  await user.api.post(`${path}/reverse`, { reason: 'Confirmed by mistake' });
  await captureScreen('operator-payment', 'reversed', screen);
});

test('open claim', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const { member } = await createGroupWithDues(server, OVERDUE_GROUP);
  const { id } = await createOpenClaim(server, member, await createPendingPayment(server, member));
  const screen = { user, path: `/operator/payments/${id}` };

  await captureScreen('payment-queue', 'claim', {
    user,
    path: '/operator/payments',
    variants: 'narrow',
  });
  await captureScreen('operator-payment', 'claim', screen);
  await captureScreen('operator-payment', 'reject-claim', {
    ...screen,
    interact: ({ page, t }) => page.getByRole('button', { name: t('ui.actions.reject') }).click(),
  });
});

test('counter', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const { group, member } = await createGroupWithDues(server, OVERDUE_GROUP);
  await confirmAsOperator(server, await createPendingPayment(server, group.members[1]));
  await createHold(server, await createSubscriber(server), group.id);

  const search = { user, path: '/operator/record-payment' };
  await captureScreen('record-payment', 'empty', search);
  await captureScreen('record-payment', 'search', {
    ...search,
    variants: 'narrow',
    async interact({ page, t }) {
      await page.getByLabel(t('operatorPayments.counter.search')).fill('SV-12');
      await page.getByText(member.name).waitFor();
    },
  });

  const screen = { user, path: `${search.path}?membershipId=${member.membershipId}` };
  await captureScreen('record-payment', 'default', {
    ...screen,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('record-payment', 'invalid', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('radio', { name: t('ui.paymentMethod.Cheque') }).click();
      await page.getByRole('radio', { name: t('operatorPayments.counter.guarantor') }).click();
      await page.getByLabel(t('operatorPayments.form.chequeNumber')).fill('4512');
      await page.getByRole('button', { name: t('operatorPayments.counter.title') }).click();
    },
  });
  await captureScreen('record-payment', 'confirm', {
    ...screen,
    states: ['submitting'],
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('operatorPayments.counter.title') }).click(),
  });
  await captureScreen('record-payment', 'unresolved', {
    ...screen,
    variants: 'narrow',
    async interact({ page, t, network }) {
      await network.failRequests('POST');
      await page.getByRole('button', { name: t('operatorPayments.counter.title') }).click();
      await page.getByTestId('confirm-sheet-button').click();
      await page.getByText(t('errors.SERVICE_UNAVAILABLE')).waitFor();
      await page.reload();
      await page.getByText(t('operatorPayments.counter.unresolvedMessage')).waitFor();
    },
  });
  await captureScreen('record-payment', 'cash-limit', {
    ...screen,
    async interact({ page, t }) {
      await page.getByLabel(t('operatorPayments.form.amount')).fill('2,00,000');
      await page.getByRole('button', { name: t('operatorPayments.counter.title') }).click();
      await page.getByTestId('confirm-sheet-button').click();
    },
  });
});

test('counter after an equal payment', async ({ server, captureScreen }) => {
  const { member } = await createGroupWithDues(server, OVERDUE_GROUP);
  const payment = await createPendingPayment(server, member, { amountPaise: 4_250_00 });
  await confirmAsOperator(server, payment, { method: 'Cash' });

  await captureScreen('record-payment', 'duplicate', {
    user: await getDefaultOperator(server),
    path: `/operator/record-payment?membershipId=${member.membershipId}`,
    variants: 'narrow',
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('operatorPayments.counter.title') }).click(),
  });
});
