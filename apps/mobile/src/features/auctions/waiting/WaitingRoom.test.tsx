import { DAY_MS, MINUTE_MS } from '@chit/domain';
import { createAuctionGroup } from '@chit/test/factories/auction-rooms.ts';
import {
  openAuction,
  readRoom,
  scheduleAuction,
  submitAdvanceBid,
  transitionAuctionAt,
} from '@chit/test/factories/auctions.ts';
import { updateMembership } from '@chit/test/factories/groups.ts';
import { findBidButton, setUpLiveAuction } from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

/** Month 2's instalment is unpaid, and was due `timeSinceDueMs` ago. */
async function setUpScheduledAuction({ timeSinceDueMs = 0 } = {}) {
  const server = await startTestServer();
  const group = await createAuctionGroup(server, { pastMonths: [{}] });
  server.clock.advanceTime(timeSinceDueMs);
  const startsAt = new Date(server.clock.getTime().getTime() + 5 * MINUTE_MS);
  const auction = await scheduleAuction(server, group, { startsAt });
  return { server, auction, user: group.members[0], path: `/auctions/${auction.id}` };
}

test('leads from the list to a waiting room that opens by itself', async () => {
  const { server, auction, user } = await setUpScheduledAuction();
  await renderApp({ server, user, path: '/auctions' });
  await pressButton(/Ticket 1 can bid/);
  await screen.findByText(t('auctionRoom.waiting.tickets'));

  await openAuction(server, auction);

  expect(await findBidButton({ disabled: false })).toBeOnTheScreen();
});

test('gives the overdue amount and a Pay button for an Overdue ticket', async () => {
  const fixture = await setUpScheduledAuction({ timeSinceDueMs: 7 * DAY_MS });

  await renderApp(fixture);

  expect(await screen.findByText(/^₹10,000 is overdue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
});

test('leads from a pledged ticket to the release form', async () => {
  const fixture = await setUpScheduledAuction();
  await updateMembership(fixture.server, fixture.user.membershipId, { isPledged: true });
  await renderApp(fixture);

  await pressButton('Ask for release');

  expect(await screen.findByRole('heading', { name: 'Pledge release' })).toBeOnTheScreen();
});

test('tells the highest bidder that she still leads after an outage', async () => {
  const { server, auction, rival, renderRoom } = await setUpLiveAuction();
  await transitionAuctionAt(server, auction, auction.endsAt);

  await renderRoom({ user: rival });

  await screen.findByText(t('auctionRoom.waiting.outage'));
  expect(screen.getByText('Your bid is the highest')).toBeOnTheScreen();
});

test('saves an advance bid', async () => {
  const fixture = await setUpScheduledAuction();
  await renderApp(fixture);

  await pressButton('Set an advance bid');
  await fillField('Maximum discount', '90,000');
  await confirmSheet();

  await screen.findByText('Advance bid saved');
  const { advanceBid } = await readRoom(fixture.user, fixture.auction);
  expect(advanceBid.maximumDiscountPaise).toBe(90_000_00);
});

test('refuses to change an advance bid to an amount between steps', async () => {
  const fixture = await setUpScheduledAuction();
  await submitAdvanceBid(fixture.user, fixture.auction, 90_000_00);
  await renderApp(fixture);

  await pressButton('Change bid');
  await fillField('Maximum discount', '90,200');
  await confirmSheet();

  expect(await screen.findByText(/^Choose a multiple of ₹500/)).toBeOnTheScreen();
});

test('withdraws an advance bid', async () => {
  const fixture = await setUpScheduledAuction();
  await submitAdvanceBid(fixture.user, fixture.auction, 90_000_00);
  await renderApp(fixture);

  await pressButton('Withdraw bid');
  await confirmSheet();

  await screen.findByText('Advance bid withdrawn');
  expect((await readRoom(fixture.user, fixture.auction)).advanceBid).toBeNull();
});
