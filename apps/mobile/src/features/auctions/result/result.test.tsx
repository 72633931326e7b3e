import { DAY_MS } from '@chit/domain';
import {
  CAP_PAISE,
  createAuctionGroup,
  replaceDrawSeed,
} from '@chit/test/factories/auction-rooms.ts';
import { closeAuction, createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { setUpLiveAuction } from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { cleanup, screen } from '@testing-library/react-native';

async function setUpTie() {
  const room = await setUpLiveAuction();
  await submitBid(room.rival, room.auction, CAP_PAISE);
  await submitBid(room.observer, room.auction, CAP_PAISE);
  return room;
}

test('reports a seed that was replaced after the phone saw its hash, also after a restart', async () => {
  const { server, auction, renderRoom } = await setUpTie();
  const { device } = await renderRoom();
  await screen.findByLabelText('Ticket 3 bid ₹2,00,000');
  await cleanup();
  await device.cache.removeItem('queries');
  await replaceDrawSeed(server, auction);
  await closeAuction(server, auction);

  await renderRoom({ user: undefined, device });

  expect(await screen.findByText(t('auctionRoom.draw.verdict.failed'))).toBeOnTheScreen();
});

test('tells a late visitor what her phone could not check', async () => {
  const { server, auction, renderRoom } = await setUpTie();
  await closeAuction(server, auction);
  await renderRoom();

  await pressButton(/Draw repeated on this phone/);

  expect(await screen.findByText(t('auctionRoom.draw.seenAfterClose'))).toBeOnTheScreen();
});

test('shows a late visitor the whole history', async () => {
  const { server, auction, renderRoom } = await setUpTie();
  await closeAuction(server, auction);
  await renderRoom();

  await pressButton(/Bid history/);

  expect(await screen.findByLabelText('Ticket 2 bid ₹40,000')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/bid ₹2,00,000$/)).toHaveLength(2);
});

test("shows the user's losing bid", async () => {
  const { server, auction, member, rival, renderRoom } = await setUpLiveAuction();
  await submitBid(member, auction, 45_000_00);
  await submitBid(rival, auction, 46_000_00);
  await closeAuction(server, auction);

  await renderRoom();

  expect(await screen.findByText('You bid ₹45,000')).toBeOnTheScreen();
});

test('explains why an auction without bids has no dividend', async () => {
  const server = await startTestServer();
  const group = await createAuctionGroup(server);
  const auction = await closeAuction(server, await createLiveAuction(server, group));

  await renderApp({ server, user: group.members[0], path: `/auctions/${auction.id}` });

  expect(await screen.findByText(t('auctionRoom.result.noBids.NoBidDraw'))).toBeOnTheScreen();
});

test("deducts an Overdue instalment from the winner's payout", async () => {
  const { server, auction, rival, renderRoom } = await setUpLiveAuction();
  await closeAuction(server, auction);
  server.clock.advanceTime(40 * DAY_MS);

  await renderRoom({ user: rival });

  await screen.findByText('You receive, after ₹4,500 GST and ₹9,700 overdue');
  expect(screen.getByText('₹4,45,800')).toBeOnTheScreen();
});

test("omits the next instalment from an earlier month's result", async () => {
  const { server, auction, renderRoom } = await setUpLiveAuction();
  await closeAuction(server, auction);
  server.clock.advanceTime(60 * DAY_MS);

  await renderRoom();

  await screen.findByText('Ticket 2 wins');
  expect(screen.queryByText(/next instalment/)).not.toBeOnTheScreen();
});

test('opens the minutes', async () => {
  const { server, auction, renderRoom } = await setUpLiveAuction();
  await closeAuction(server, auction);
  await renderRoom();

  await pressButton(new RegExp(t('settlements.minutes.title')));

  expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/minutes-.+-month-1\.pdf/);
});
