import { rejectSurety } from '@chit/server/modules/prizes/review-surety.ts';

import { BANK_ACCOUNT } from '../factories/identity.ts';
import { settleNextMonth } from '../factories/money.ts';
import { createGroupWithDues } from '../factories/payments.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithWinner,
  createPayout,
  createSubmittedSurety,
} from '../factories/prizes.ts';
import { getDefaultOperator, requestFreshCode } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const MAIN_STATE = { variants: 'narrow', states: ['loading', 'error', 'offline'] };

function selectSuretyType({ page, t }, type) {
  return page.getByRole('radio', { name: t(`ui.suretyType.${type}`) }).click();
}

async function openPayoutSheet({ page, t }) {
  await page.getByRole('button', { name: t('prizes.payout.record') }).click();
  await page.getByLabel(t('payments.fields.bankReference')).fill('HDFCN27018004512');
}

test('surety and prize of a subscriber', async ({ server, captureScreen }) => {
  const { winner: user } = await createGroupWithWinner(server, { code: 'SV-12' });
  await createGroupWithDues(server, { code: 'VY-04', subscribers: [user] });
  const chit = { user, path: `/chits/${user.membershipId}` };
  const form = { user, path: `${chit.path}/surety` };
  await captureScreen('chit-prize', 'surety-needed', { ...chit, variants: 'narrow' });
  await captureScreen('surety', 'default', { ...form, ...MAIN_STATE });
  await captureScreen('surety', 'invalid', {
    ...form,
    variants: 'narrow',
    async interact({ page, t }) {
      await selectSuretyType({ page, t }, 'Guarantors');
      await page.getByRole('button', { name: t('prizes.surety.send') }).click();
    },
  });
  await captureScreen('surety', 'gold', {
    ...form,
    interact: (app) => selectSuretyType(app, 'Gold'),
  });
  await captureScreen('surety', 'confirm-pledge', {
    ...form,
    async interact({ page, t }) {
      await selectSuretyType({ page, t }, 'Pledge');
      await page.getByRole('radio', { name: 'VY-04' }).click();
      await page.getByRole('button', { name: t('prizes.surety.send') }).click();
    },
  });

  const { id } = await createSubmittedSurety(server, user);
  await captureScreen('chit-prize', 'in-review', { ...chit, variants: 'all', states: ['offline'] });
  await captureScreen('surety', 'in-review', form);
  const operator = await getDefaultOperator(server);
  await rejectSurety(server.context, operator, id, 'The guarantee letter is not signed');
  await captureScreen('chit-prize', 'rejected', chit);
  await captureScreen('surety', 'rejected', form);

  await createAcceptedSurety(server, user);
  advanceDays(server, 2);
  await createPayout(server, user.membershipId);
  await captureScreen('chit-prize', 'paid', chit);
  await captureScreen('prize-voucher', 'default', {
    ...chit,
    async interact({ page, t }) {
      await page.getByRole('button', { name: t('prizes.voucher.title') }).click();
      await page.getByAltText('Page 1').waitFor();
    },
  });
});

test('prize queue and payout', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const queue = { user, path: '/operator/prizes' };
  const getScreen = (membershipId) => ({ user, path: `/operator/prizes/${membershipId}` });
  await captureScreen('prize-queue', 'empty', queue);

  const { winner: lateWinner } = await createGroupWithWinner(server, {
    code: 'SV-12',
    startDate: '2026-12-10',
  });
  await createAcceptedSurety(server, lateWinner);
  advanceDays(server, 6);
  const { group, winner } = await createGroupWithWinner(server, {
    code: 'VY-04',
    chitValuePaise: 10_00_000_00,
  });
  await captureScreen('prize', 'surety-needed', getScreen(winner.membershipId));
  await captureScreen('surety-entry', 'default', {
    user,
    path: `/operator/prizes/${winner.membershipId}/surety`,
    ...MAIN_STATE,
  });
  await createSubmittedSurety(server, winner);
  advanceDays(server, 3);
  const foremanWin = await settleNextMonth(server, group.id, {
    method: 'VacantTicket',
    winnerTicketNumber: 27,
  });
  await captureScreen('prize-queue', 'default', { ...queue, ...MAIN_STATE });
  await captureScreen('prize', 'review', { ...getScreen(winner.membershipId), ...MAIN_STATE });
  await captureScreen('prize', 'reject', {
    ...getScreen(winner.membershipId),
    interact: ({ page, t }) => page.getByRole('button', { name: t('ui.actions.reject') }).click(),
  });
  await captureScreen('prize', 'foreman', getScreen(foremanWin.winnerMembershipId));

  const payable = getScreen(lateWinner.membershipId);
  await captureScreen('prize', 'late', { ...payable, variants: 'narrow' });
  await captureScreen('prize', 'record-payout', {
    ...payable,
    variants: 'narrow',
    states: ['submitting'],
    interact: openPayoutSheet,
  });
  await captureScreen('prize', 'already-handled', {
    ...payable,
    async interact(app) {
      await openPayoutSheet(app);
      await createPayout(server, lateWinner.membershipId);
      await app.page.getByText(app.t('errors.ALREADY_HANDLED')).waitFor();
    },
  });
  await captureScreen('prize', 'paid', payable);
});

test('payout to an unverified account', async ({ server, captureScreen }) => {
  const { winner } = await createGroupWithWinner(server, { code: 'SV-12' });
  await createAcceptedSurety(server, winner);
  await winner.api.put('/me/bank-account', {
    ...BANK_ACCOUNT,
    code: await requestFreshCode(server, winner),
  });

  const user = await getDefaultOperator(server);
  await captureScreen('prize', 'blocked', {
    user,
    path: `/operator/prizes/${winner.membershipId}`,
  });
  await captureScreen('chit-prize', 'blocked', {
    user: winner,
    path: `/chits/${winner.membershipId}`,
  });
});
