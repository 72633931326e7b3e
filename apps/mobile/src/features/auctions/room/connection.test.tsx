import { MINUTE_MS } from '@chit/domain';
import { readRoom, submitBid } from '@chit/test/factories/auctions.ts';
import {
  findBidButton,
  placeConfirmedBid,
  setUpLiveAuction,
  stopMonotonicClock,
  typeBid,
} from '@chit/test/native/auction-steps.ts';
import { setDeviceTime } from '@chit/test/native/set-device-time.ts';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { startLossyProxy } from '@chit/test/server/lossy-proxy.ts';
import { screen, waitFor } from '@testing-library/react-native';

test("shows the server's remaining time on a phone whose clock is 10 s slow", async () => {
  const { server, enterRoom, setRemainingTime } = await setUpLiveAuction();
  setRemainingTime(20_000);
  stopMonotonicClock();
  await enterRoom();

  setDeviceTime(new Date(server.clock.getTime().getTime() - 10_000));
  await typeBid('40500');

  // The sheet's countdown is first computed after the phone's clock changed.
  await screen.findByText('Bid a discount of ₹40,500?');
  expect(screen.getAllByText('00:20')).toHaveLength(2);
});

test('catches up on the bids placed while the app was in the background', async () => {
  const { auction, observer, enterRoom } = await setUpLiveAuction();
  const { device } = await enterRoom();
  device.setForeground(false);
  await findBidButton({ disabled: true });
  await submitBid(observer, auction, 41_000_00);

  device.setForeground(true);

  await findBidButton({ disabled: false });
  expect(screen.getByTestId('top-bid')).toHaveTextContent(/₹41,000/);
  expect(await screen.findAllByLabelText('Ticket 3 bid ₹41,000')).toHaveLength(1);
});

test('catches up after the access token has expired', async () => {
  const { server, auction, observer, enterRoom } = await setUpLiveAuction();
  server.clock.advanceTime(-20 * MINUTE_MS);
  const { device } = await enterRoom();
  const expiredTokens = await device.secureStorage.getItem('session.tokens');

  server.clock.advanceTime(20 * MINUTE_MS);
  await waitFor(async () =>
    expect(await device.secureStorage.getItem('session.tokens')).not.toBe(expiredTokens),
  );
  await submitBid(observer, auction, 41_000_00);

  expect(await screen.findAllByLabelText('Ticket 3 bid ₹41,000')).toHaveLength(1);
  expect(await findBidButton({ disabled: false })).toBeOnTheScreen();
});

describe('on a lossy network', () => {
  let proxy;

  // Runs before the server closes, which would wait for a close frame that the proxy drops.
  afterEach(() => proxy?.close());

  async function enterThroughProxy() {
    const room = await setUpLiveAuction();
    proxy = await startLossyProxy(room.server);
    const { device } = await room.enterRoom({ apiUrl: proxy.url });
    return { ...room, device };
  }

  test('blocks input when packets are dropped silently, then shows each missed bid once', async () => {
    const { auction, rival, observer } = await enterThroughProxy();

    proxy.setLoss('all');
    await submitBid(observer, auction, 41_000_00);
    await submitBid(rival, auction, 42_000_00);

    expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
    expect(await findBidButton({ disabled: true })).toBeOnTheScreen();

    proxy.setLoss('none');

    await findBidButton({ disabled: false });
    await screen.findByLabelText('Ticket 2 bid ₹42,000');
    expect(screen.getAllByLabelText(/^Ticket \d bid/)).toHaveLength(3);
  });

  test('bids and follows the room by polling when the socket cannot connect', async () => {
    const { server, enterRoom } = await setUpLiveAuction();
    proxy = await startLossyProxy(server);
    proxy.setLoss('socket');
    await enterRoom({ apiUrl: proxy.url });

    await placeConfirmedBid('40500');

    expect(await screen.findByLabelText('Ticket 1 bid ₹40,500')).toBeOnTheScreen();
  });

  test('confirms a bid from the stream when its response is lost', async () => {
    const { auction, member } = await enterThroughProxy();
    proxy.setLoss('bidResponses');

    await placeConfirmedBid('40500');

    expect(await screen.findByText('Your bid is the highest')).toBeOnTheScreen();
    expect((await readRoom(member, auction)).bidCount).toBe(2);
  });

  test('offers to send a bid again when its request is lost', async () => {
    const { auction, member } = await enterThroughProxy();
    proxy.setLoss('bidRequests');
    await placeConfirmedBid('40500');
    await screen.findByText('Send again');
    proxy.setLoss('none');

    await pressButton('Send again');

    expect(await screen.findByText('Your bid is the highest')).toBeOnTheScreen();
    expect((await readRoom(member, auction)).bidCount).toBe(2);
  });

  test('does not accept input on cached data', async () => {
    const { device, renderRoom } = await enterThroughProxy();
    await waitUntilPersisted(device, 'seedHash');
    proxy.setLoss('all');

    await renderRoom({ user: undefined, device, apiUrl: proxy.url });

    expect(await screen.findByTestId('top-bid')).toHaveTextContent(/₹40,000/);
    expect(screen.getByRole('button', { name: 'Bid' })).toBeDisabled();
  });
});
