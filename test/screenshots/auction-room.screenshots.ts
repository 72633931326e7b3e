import { toInstant } from '@chit/domain';

import { placeConfirmedBid, typeBid } from '../browser/support/auction-steps.ts';
import { CAP_PAISE, createAuctionGroup, replaceDrawSeed } from '../factories/auction-rooms.ts';
import {
  closeAuction,
  createLiveAuction,
  openAuction,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
} from '../factories/auctions.ts';
import { createSubscriber, getDefaultOperator } from '../factories/users.ts';
import { startLossyProxy } from '../server/lossy-proxy.ts';
import type { TestServer } from '../server/test-server.ts';
import { test } from './support/fixtures.ts';
import { saveScreenshot } from './support/save-screenshot.ts';

async function openRoom(server: TestServer) {
  server.clock.setTime(toInstant('2027-01-09', '18:00'));
  const group = await createAuctionGroup(server, {
    code: 'SV-12',
    vacantCount: 44,
    pastMonths: [{ discountPaise: 1_25_000_00 }],
  });
  const auction = await createLiveAuction(server, group);
  const { members } = group;
  return { auction, members, scene: { user: members[2], path: `/auctions/${auction.id}` } };
}

/** Ticket 3 is outbid by a bid that resets the timer, which then shows 00:24. */
async function placeBids(server: TestServer, { auction, members }) {
  const bids = [
    { delaySeconds: 95, ticketNumber: 2, discountPaise: 50_000_00 },
    { delaySeconds: 125, ticketNumber: 3, discountPaise: 65_000_00 },
    { delaySeconds: 22, ticketNumber: 5, discountPaise: 70_000_00 },
    { delaySeconds: 17, ticketNumber: 1, discountPaise: 72_000_00 },
    { delaySeconds: 8, ticketNumber: 3, discountPaise: 73_000_00 },
    { delaySeconds: 14, ticketNumber: 4, discountPaise: 74_500_00 },
  ];
  for (const { delaySeconds, ticketNumber, discountPaise } of bids) {
    server.clock.advanceTime(delaySeconds * 1000);
    await submitBid(members[ticketNumber - 1], auction, discountPaise);
  }
  server.clock.advanceTime(6000);
}

function saveRoom(app, state: string) {
  return saveScreenshot(app, 'auction-room', state, { isViewportOnly: true });
}

test('live room', async ({ server, captureScreen }) => {
  const room = await openRoom(server);
  const scene = { ...room.scene, isViewportOnly: true };
  await captureScreen('auction-room', 'no-bids', scene);

  await placeBids(server, room);
  await captureScreen('auction-room', 'live', { ...scene, variants: 'all', states: ['offline'] });
  await captureScreen('auction-room', 'confirm', {
    ...room.scene,
    variants: 'narrow',
    interact: (app) => typeBid(app, '90,000'),
  });
  await captureScreen('auction-room', 'refused-step', {
    ...scene,
    variants: 'narrow',
    interact: (app) => typeBid(app, '74,700'),
  });
  await captureScreen('auction-room', 'rooted', { ...scene, simulation: { isRooted: true } });
  await captureScreen('auction-room', 'watching', { ...scene, user: room.members[5] });
  await captureScreen('auction-room', 'operator', {
    ...scene,
    user: await getDefaultOperator(server),
  });

  await closeAuction(server, room.auction);
  await captureScreen('auction-result', 'default', { ...room.scene, states: ['offline'] });
  await captureScreen('auction-result', 'won', {
    ...room.scene,
    user: room.members[3],
    variants: 'narrow',
  });
  await captureScreen('bid-history', 'default', {
    ...scene,
    path: `${scene.path}/history`,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
});

test('bidding to a tie', async ({ server, openApp }) => {
  const room = await openRoom(server);
  const { auction, members } = room;
  await placeBids(server, room);
  const app = await openApp(room.scene);
  const { page, t, network } = app;

  await typeBid(app, '2,50,000');
  await saveRoom(app, 'refused-cap');

  await typeBid(app, '80,000');
  await page.getByText(t('auctionRoom.confirm.submit')).waitFor();
  await submitBid(members[0], auction, 82_000_00);
  await page.getByText(t('auctionRoom.confirm.outbid')).waitFor();
  await saveRoom(app, 'confirm-outbid');

  await network.holdRequests('POST', '/bids');
  await page.getByText(t('auctionRoom.confirm.raise', { minimumBidPaise: 82_500_00 })).click();
  await page.getByRole('button', { name: t('auctionRoom.confirm.submit') }).click();
  await saveRoom(app, 'submitting');
  await page.getByText(t('auctionRoom.bid.resend'), { exact: true }).waitFor();
  await saveRoom(app, 'unconfirmed');

  await submitBid(members[2], auction, 82_500_00);
  await page.getByText(t('auctionRoom.standing.leading')).waitFor();
  await saveRoom(app, 'leading');

  await submitBid(members[4], auction, CAP_PAISE);
  await page.getByText(t('auctionRoom.standing.outbid')).waitFor();
  await saveRoom(app, 'cap-reached');
  await submitBid(members[2], auction, CAP_PAISE);
  await page.getByText(t('auctionRoom.standing.tied')).waitFor();
  await saveRoom(app, 'tied');

  server.clock.advanceTime(24_000);
  await page.getByText(t('auctionRoom.bid.awaitingResult')).waitFor();
  await saveRoom(app, 'time-up');

  await closeAuction(server, auction);
  const verdict = page.getByText(t('auctionRoom.draw.verdict.verified'));
  await verdict.waitFor();
  await saveScreenshot(app, 'auction-result', 'wheel-2');
  await verdict.click();
  await saveScreenshot(app, 'auction-result', 'draw-explained');
});

test('several tickets and a failed draw check', async ({ server, openApp, captureScreen }) => {
  const user = await createSubscriber(server);
  const group = await createAuctionGroup(server, {
    code: 'SV-12',
    vacantCount: 42,
    subscribers: [user, user],
  });
  const auction = await scheduleAuction(server, group);
  await submitAdvanceBid(group.members[1], auction, 90_000_00);
  await openAuction(server, auction);
  await submitBid(group.members[4], auction, 60_000_00);
  const scene = { user, path: `/auctions/${auction.id}` };
  const app = await openApp(scene);
  const { page, t } = app;
  await saveRoom(app, 'several-tickets');

  for (const member of group.members.slice(2)) await submitBid(member, auction, CAP_PAISE);
  await replaceDrawSeed(server, auction);
  await closeAuction(server, auction);
  await page.getByText(t('auctionRoom.history')).waitFor();
  await saveScreenshot(app, 'auction-result', 'check-failed');
  await page.getByText(t('auctionRoom.draw.verdict.failed')).click();
  await saveScreenshot(app, 'auction-result', 'check-failed-explained');

  await captureScreen('auction-result', 'tie', { ...scene, variants: 'all' });
});

test('equal advance bids', async ({ server, captureScreen }) => {
  const group = await createAuctionGroup(server, { code: 'SV-12' });
  const [user, rival] = group.members;
  const auction = await scheduleAuction(server, group);
  await submitAdvanceBid(rival, auction, 80_000_00);
  server.clock.advanceTime(1000);
  await submitAdvanceBid(user, auction, 80_000_00);
  await openAuction(server, auction);
  const scene = { user, path: `/auctions/${auction.id}`, variants: 'narrow' };
  await captureScreen('auction-room', 'advance-bid-outbid', { ...scene, isViewportOnly: true });

  await closeAuction(server, auction);
  await captureScreen('auction-result', 'advance-bid-outbid', scene);
});

test('vacant ticket wins', async ({ server, captureScreen }) => {
  const group = await createAuctionGroup(server, {
    code: 'SV-12',
    memberCount: 5,
    vacantCount: 2,
    pastMonths: [{}],
  });
  server.clock.setTime(toInstant('2027-01-17', '18:00'));
  const auction = await closeAuction(server, await createLiveAuction(server, group));

  await captureScreen('auction-result', 'vacant-ticket', {
    user: group.members[0],
    path: `/auctions/${auction.id}`,
    variants: 'narrow',
  });
});

test('draw among 50 tickets', async ({ server, openApp }) => {
  const group = await createAuctionGroup(server, { code: 'SV-12', vacantCount: 0 });
  const auction = await createLiveAuction(server, group);
  const app = await openApp({ user: group.members[17], path: `/auctions/${auction.id}` });
  const { page, t } = app;
  // The app reads the motion preference when it starts.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await page.getByText(t('auctionRoom.live.startingBid')).waitFor();

  await closeAuction(server, auction);
  await page.getByText(t('auctionRoom.result.drawing')).waitFor();
  await saveScreenshot(app, 'auction-result', 'spinning', {
    isViewportOnly: true,
    isTransient: true,
  });
  await page.getByText(t('auctionRoom.draw.verdict.verified')).waitFor();
  await saveScreenshot(app, 'auction-result', 'wheel-50');
});

test('lost connection', async ({ server, openApp }) => {
  const room = await openRoom(server);
  await placeBids(server, room);
  const lostBid = { discountPaise: 90_000_00 };
  const proxy = await startLossyProxy(server);
  const app = await openApp({ ...room.scene, apiUrl: proxy.url });
  await app.page.getByText(app.t('auctionRoom.standing.outbid')).waitFor();

  await app.network.holdRequests('POST', '/bids');
  await placeConfirmedBid(app, '90,000');
  proxy.setLoss('all');
  await app.page.getByText(app.t('auctionRoom.reconnecting')).waitFor();
  await app.page.getByText(app.t('auctionRoom.bid.checking', lostBid)).waitFor();
  await saveScreenshot(app, 'auction-room', 'reconnecting', {
    isViewportOnly: true,
    isTransient: true,
  });

  await closeAuction(server, room.auction);
  proxy.setLoss('none');
  await app.page.getByText(app.t('auctionRoom.bid.expired', lostBid)).waitFor();
  await saveScreenshot(app, 'auction-result', 'lost-bid', {
    isViewportOnly: true,
    isTransient: true,
  });
  await proxy.close();
});
