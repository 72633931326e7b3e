import { toInstant } from '@chit/domain';
import { rescheduleAuction } from '@chit/server/modules/auctions/reschedule-auction.ts';

import { createAuctionGroup } from '../factories/auction-rooms.ts';
import {
  closeAuction,
  createLiveAuction,
  openAuction,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
  transitionAuctionAt,
} from '../factories/auctions.ts';
import { updateMembership } from '../factories/groups.ts';
import { createConfirmedPayment } from '../factories/money.ts';
import { createPendingPayment } from '../factories/payments.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const PAST_MONTHS = [1_50_000_00, 1_32_500_00, 1_10_000_00, 96_000_00].map((discountPaise) => ({
  discountPaise,
}));

test('auctions list', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server);
  const scene = { user, path: '/auctions' };
  await captureScreen('auctions', 'empty', scene);

  const suvarna = await createAuctionGroup(server, { code: 'SV-12', subscribers: [user] });
  const vyapar = await createAuctionGroup(server, {
    planName: 'Vyapar',
    code: 'VY-04',
    chitValuePaise: 10_00_000_00,
    subscribers: [user, user],
  });
  for (const [group, winner, discountPaise] of [
    [vyapar, vyapar.members[0], 2_70_000_00],
    [suvarna, suvarna.members[2], 1_25_000_00],
  ]) {
    const auction = await createLiveAuction(server, group);
    await submitBid(winner, auction, discountPaise);
    await closeAuction(server, auction);
  }
  await submitAdvanceBid(vyapar.members[1], await scheduleAuction(server, vyapar), 2_20_000_00);
  const auction = await scheduleAuction(server, suvarna, {
    startsAt: toInstant('2027-01-09', '10:30'),
  });
  await scheduleAuction(server, vyapar, {
    monthNumber: 3,
    startsAt: toInstant('2027-03-09', '18:00'),
  });
  await captureScreen('auctions', 'upcoming', { ...scene, variants: 'narrow' });

  await submitBid(suvarna.members[1], await openAuction(server, auction), 74_500_00);
  await captureScreen('auctions', 'live', {
    ...scene,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('auctions', 'closed', {
    ...scene,
    variants: 'narrow',
    interact: ({ page, t }) => page.getByRole('tab', { name: t('ui.auctionState.Closed') }).click(),
  });
});

test('waiting room', async ({ server, captureScreen }) => {
  const group = await createAuctionGroup(server, {
    code: 'SV-12',
    vacantCount: 44,
    pastMonths: PAST_MONTHS,
  });
  const [user, rival] = group.members;
  const auction = await scheduleAuction(server, group, {
    startsAt: toInstant('2027-01-09', '18:00'),
  });
  const scene = { user, path: `/auctions/${auction.id}` };
  await captureScreen('auction-waiting', 'default', {
    ...scene,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('auction-waiting', 'rules', {
    ...scene,
    interact: ({ page, t }) => page.getByText(t('auctionRoom.rules.title')).click(),
  });
  await captureScreen('auction-waiting', 'rooted', { ...scene, simulation: { isRooted: true } });
  await captureScreen('auction-waiting', 'members-only', {
    ...scene,
    user: await createSubscriber(server),
  });

  async function typeAdvanceBid({ page, t }, text: string) {
    await page.getByRole('button', { name: t('auctionRoom.advance.set') }).click();
    await page.getByLabel(t('auctionRoom.advance.maximum')).fill(text);
  }
  await captureScreen('advance-bid', 'default', {
    ...scene,
    variants: 'narrow',
    interact: (app) => typeAdvanceBid(app, '90,000'),
  });
  await captureScreen('advance-bid', 'invalid', {
    ...scene,
    async interact(app) {
      await typeAdvanceBid(app, '90,200');
      await app.page.getByTestId('confirm-sheet-button').click();
    },
  });
  await captureScreen('advance-bid', 'submitting', {
    ...scene,
    async interact(app) {
      await typeAdvanceBid(app, '90,000');
      await app.network.holdRequests('PUT');
      await app.page.getByTestId('confirm-sheet-button').click();
    },
  });
  await submitAdvanceBid(user, auction, 90_000_00);
  await captureScreen('advance-bid', 'saved', { ...scene, variants: 'narrow' });
  await captureScreen('advance-bid', 'withdraw', {
    ...scene,
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('auctionRoom.advance.withdraw') }).click(),
  });

  await rescheduleAuction(server.context, await getDefaultOperator(server), auction.id, {
    startsAt: toInstant('2027-01-12', '18:00'),
    reason: 'The branch is closed because of heavy rain.',
  });
  await captureScreen('auction-waiting', 'postponed', scene);

  const { endsAt } = await openAuction(server, auction);
  await submitBid(rival, auction, 60_000_00);
  await transitionAuctionAt(server, auction, endsAt);
  await captureScreen('auction-waiting', 'rescheduled', { ...scene, variants: 'narrow' });
});

test('eligibility', async ({ server, captureScreen }) => {
  const user = await createSubscriber(server);
  const group = await createAuctionGroup(server, {
    code: 'SV-12',
    vacantCount: 45,
    subscribers: Array(5).fill(user),
    pastMonths: PAST_MONTHS.slice(0, 1),
  });
  const [paid, , pending, pledged] = group.members;
  await createConfirmedPayment(server, paid.membershipId);
  await createConfirmedPayment(server, pledged.membershipId);
  await updateMembership(server, pledged.membershipId, { isPledged: true });
  const auction = await scheduleAuction(server, group, {
    startsAt: toInstant('2027-01-17', '18:00'),
  });
  const scene = { user, path: `/auctions/${auction.id}` };
  await captureScreen('auction-waiting', 'due', scene);

  server.clock.setTime(toInstant('2027-01-17', '10:00'));
  await createPendingPayment(server, pending);
  await captureScreen('auction-waiting', 'ineligible', { ...scene, variants: 'narrow' });
});

test('suspended auction', async ({ server, captureScreen }) => {
  const group = await createRunningGroup(server, {
    code: 'SV-12',
    pastMonths: PAST_MONTHS.slice(0, 1),
  });
  server.clock.setTime(toInstant('2027-01-17', '18:00'));
  const auction = await createLiveAuction(server, group);
  const scene = { user: group.members[0], path: `/auctions/${auction.id}` };
  await captureScreen('auction-room', 'overdue', {
    ...scene,
    variants: 'narrow',
    isViewportOnly: true,
  });

  await closeAuction(server, auction);
  await captureScreen('auction-waiting', 'suspended', scene);
});
