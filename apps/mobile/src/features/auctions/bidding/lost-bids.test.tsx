import { closeAuction, submitBid, transitionAuctionAt } from '@chit/test/factories/auctions.ts';
import { placeConfirmedBid, setUpLiveAuction, typeBid } from '@chit/test/native/auction-steps.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { startLossyProxy } from '@chit/test/server/lossy-proxy.ts';
import { cleanup, screen } from '@testing-library/react-native';

const EXPIRED_MESSAGE = 'Your bid of ₹40,500 did not count. It did not reach us in time.';

async function placeLostBid() {
  const room = await setUpLiveAuction();
  const { restoreRequests } = failRequests('/bids', 'request');
  const { device } = await room.enterRoom();
  await placeConfirmedBid('40500');
  await screen.findByText('Send again');
  return { ...room, device, restoreRequests };
}

test('keeps the typed amount of an unconfirmed bid', async () => {
  await placeLostBid();

  expect(screen.getByLabelText('Your discount')).toHaveDisplayValue('40500');
});

test('still reports an unconfirmed bid while the phone is offline', async () => {
  const { device } = await placeLostBid();

  device.setOnline(false);

  expect(await screen.findByText(/^We are checking whether your bid of ₹40,500/)).toBeOnTheScreen();
});

test('reports that a lost bid did not count once it is outbid', async () => {
  const { auction, rival } = await placeLostBid();

  await submitBid(rival, auction, 42_000_00);

  expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('reports on the result that a lost bid did not count', async () => {
  const { server, auction } = await placeLostBid();

  await closeAuction(server, auction);

  await screen.findByText('Ticket 2 wins');
  expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('reports a lost bid on her next visit, if she left before the result', async () => {
  const { server, auction, device, renderRoom } = await placeLostBid();
  await cleanup();
  await closeAuction(server, auction);

  await renderRoom({ user: undefined, device });

  expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('sends a lost bid again after she returns to the room', async () => {
  const { restoreRequests } = await placeLostBid();
  await pressButton('Back');
  restoreRequests();

  await pressButton('Enter');
  await pressButton('Send again');

  expect(await screen.findByLabelText('Ticket 1 bid ₹40,500')).toBeOnTheScreen();
});

test('reports a lost bid in the waiting room after an outage', async () => {
  const { server, auction } = await placeLostBid();

  await transitionAuctionAt(server, auction, auction.endsAt);

  await screen.findByText(/^Our service was interrupted/);
  expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test('does not present a cached bid as the highest after an offline launch', async () => {
  const { enterRoom, renderRoom } = await setUpLiveAuction();
  const { device } = await enterRoom();
  await waitUntilPersisted(device, 'seedHash');
  device.setOnline(false);

  await renderRoom({ user: undefined, device });

  expect(await screen.findByText('Last bid seen · Ticket 2')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

describe('while the socket drops its packets', () => {
  let proxy;

  // Runs before the server closes, which would wait for a close frame that the proxy drops.
  afterEach(() => proxy.close());

  test("confirms a bid from the server's response", async () => {
    const { server, enterRoom } = await setUpLiveAuction();
    proxy = await startLossyProxy(server);
    await enterRoom({ apiUrl: proxy.url });
    await typeBid('40500');
    await screen.findByRole('button', { name: 'Confirm bid', disabled: false });
    proxy.setLoss('socket');

    await pressButton('Confirm bid');

    expect(await screen.findByText('Your bid of ₹40,500 was placed')).toBeOnTheScreen();
  });
});
