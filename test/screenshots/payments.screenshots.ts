import { DAY_MS } from '@chit/domain';

import { waitForText } from '../browser/support/user-actions.ts';
import { createOpenGroup } from '../factories/groups.ts';
import { settleNextMonth } from '../factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createPendingPayment,
} from '../factories/payments.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { createSubscriber, createUser, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const THREE_MONTHS = {
  vacantCount: 47,
  pastMonths: [{ discountPaise: 75_000_00 }, { discountPaise: 65_000_00 }],
};

function createPressStep(messageKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(messageKey) }).click();
}

async function confirmWithoutResponse({ page, t, network }) {
  await network.holdRequests('POST');
  await page.getByRole('button', { name: t('payments.checkout.payByUpi') }).click();
  await page.getByTestId('confirm-sheet-button').click();
}

/** Restarts the app on its cached quote, and leaves its socket and its requests unanswered. */
async function restartWithoutServer({ page, network }) {
  await page.waitForFunction(() => localStorage['cache.queries']?.includes('upiLimitPaise'));
  await page.routeWebSocket('**/socket', () => undefined);
  await network.holdRequests('GET');
  await page.reload();
}

test('pay without the server', async ({ server, captureScreen }) => {
  const { member: user } = await createGroupWithDues(server);
  const screen = { user, path: `/chits/${user.membershipId}/pay`, variants: 'narrow' };

  await captureScreen('pay', 'connecting', {
    ...screen,
    async interact(app) {
      await restartWithoutServer(app);
      await waitForText(app, app.t('payments.checkout.connecting'));
    },
  });
  await captureScreen('pay', 'unreachable', {
    ...screen,
    async interact(app) {
      await restartWithoutServer(app);
      await waitForText(app, app.t('errors.NETWORK_ERROR'));
    },
  });
});

test("pay after the month's auction", async ({ server, captureScreen }) => {
  const { group, member: user } = await createGroupWithDues(server);
  await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });
  const screen = { user, path: `/chits/${user.membershipId}/pay`, variants: 'narrow' };

  await captureScreen('pay', 'later-instalment', screen);
  await captureScreen('pay', 'later-included', {
    ...screen,
    interact: ({ page }) => page.getByRole('checkbox').first().click(),
  });
});

test('pay', async ({ server, captureScreen }) => {
  const { member: user } = await createGroupWithDues(server);
  const screen = { user, path: `/chits/${user.membershipId}/pay` };

  await captureScreen('pay', 'default', {
    ...screen,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('pay', 'rooted', { ...screen, simulation: { isRooted: true } });
  await captureScreen('pay', 'no-upi-app', { ...screen, simulation: { upi: 'none' } });
  await captureScreen('pay', 'choose-app', {
    ...screen,
    variants: 'narrow',
    simulation: { upi: 'appList' },
    interact: createPressStep('payments.checkout.payByUpi'),
  });
  await captureScreen('pay', 'invalid', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('checkbox').click();
      await page.getByLabel(t('payments.pay.partAmount')).fill('9,000');
      await page.getByRole('button', { name: t('payments.checkout.payByUpi') }).click();
    },
  });
  await captureScreen('pay', 'submitting', {
    ...screen,
    interact: confirmWithoutResponse,
  });
  const payment = await createPendingPayment(server, user);
  await captureScreen('pay', 'already-started', screen);
  await confirmAsOperator(server, payment);
  await captureScreen('pay', 'empty', screen);

  const { member } = await createGroupWithDues(server, {
    planName: 'Samruddhi',
    chitValuePaise: 1_00_00_000_00,
    pastMonths: [{ discountPaise: 20_00_000_00 }],
  });
  server.clock.advanceTime(7 * DAY_MS);
  await createPendingPayment(server, member, { amountPaise: 50_000_00 });
  await captureScreen('pay', 'over-upi-limit', {
    user: member,
    path: `/chits/${member.membershipId}/pay`,
    variants: 'narrow',
  });
});

test('join', async ({ server, captureScreen }) => {
  const { group } = await createGroupWithDues(server, THREE_MONTHS);
  const newGroup = await createOpenGroup(server, {
    planName: 'Vyapar',
    chitValuePaise: 10_00_000_00,
    memberCount: 40,
  });
  const fullGroup = await createRunningGroup(server, { memberCount: 2 });
  const user = await createSubscriber(server);
  const screen = { user, path: `/join/${group.id}` };

  await captureScreen('join', 'default', {
    user,
    path: `/join/${newGroup.id}`,
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('join', 'vacant-ticket', { ...screen, variants: 'narrow' });
  await captureScreen('join', 'confirm', {
    ...screen,
    interact: createPressStep('payments.checkout.payByUpi'),
  });
  await captureScreen('join', 'submitting', { ...screen, interact: confirmWithoutResponse });
  await captureScreen('join', 'rooted', { ...screen, simulation: { isRooted: true } });
  await captureScreen('join', 'blocked', { ...screen, user: await createUser(server) });
  await captureScreen('join', 'no-ticket', { user, path: `/join/${fullGroup.id}` });

  const hold = await createHold(server, user, group.id, { method: 'BankTransfer' });
  await createHold(server, user, newGroup.id);
  await captureScreen('join', 'hold-limit', screen);
  const paymentScreen = { user, path: `/payments/${hold.id}` };
  await captureScreen('payment', 'bank-transfer', { ...paymentScreen, variants: 'narrow' });
  await captureScreen('payment', 'rooted', { ...paymentScreen, simulation: { isRooted: true } });
  await captureScreen('payment', 'cancel', {
    ...paymentScreen,
    interact: createPressStep('payments.send.cancel'),
  });
  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();
  await captureScreen('payment', 'expired', { ...paymentScreen, variants: 'narrow' });
  await confirmAsOperator(server, hold, { amountPaise: 20_000_00 });
  await captureScreen('payment', 'refundable', { ...paymentScreen, variants: 'narrow' });

  const joining = await confirmAsOperator(server, await createHold(server, user, group.id));
  await captureScreen('receipt', 'joined', { user, path: `/payments/${joining.id}` });
});

test('payment', async ({ server, captureScreen }) => {
  const operator = await getDefaultOperator(server);
  const { member: user } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, user);
  const path = `/payments/${payment.id}`;
  const screen = { user, path };

  await captureScreen('payment', 'pending', {
    ...screen,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('payment', 'invalid', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('textbox').fill('7009 4418');
      await page.getByRole('button', { name: t('payments.reference.send') }).click();
    },
  });
  await captureScreen('payment', 'submitting', {
    ...screen,
    async interact({ page, t, network }) {
      await network.holdRequests('PUT');
      await page.getByRole('textbox').fill('7009 4418 2635');
      await page.getByRole('button', { name: t('payments.reference.send') }).click();
    },
  });
  await captureScreen('payment', 'retry', {
    user,
    path: `${path}?view=retry`,
    simulation: { upi: 'appList' },
  });
  await user.api.put(`${path}/bank-reference`, { bankReference: '700944182635' });
  await captureScreen('payment', 'reference-sent', screen);
  await operator.api.post(`/operator${path}/reject`, { reason: 'Not in the bank statement' });
  await captureScreen('payment', 'failed', { ...screen, variants: 'narrow' });
  await confirmAsOperator(server, payment, { bankReference: '700944182635' });
  await captureScreen('receipt', 'default', { ...screen, variants: 'all' });
  await captureScreen('receipt', 'pdf', {
    ...screen,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('payments.receipt.view') }).click();
      await page.getByAltText('Page 1').waitFor();
    },
  });
  await operator.api.post(`/operator${path}/reverse`, { reason: 'Confirmed by mistake' });
  await captureScreen('payment', 'reversed', { ...screen, variants: 'narrow' });
});
