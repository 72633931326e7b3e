import { createAuctionGroup, insertBids } from '@chit/test/factories/auction-rooms.ts';
import { createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import {
  findBidButton,
  setUpLiveAuction,
  stopMonotonicClock,
} from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { screen } from '@testing-library/react-native';

import { Text } from '../../../ui/primitives/Text';

// Records the renders of the real component.
jest.mock('../../../ui/primitives/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../ui/primitives/Text').Text),
}));

const QUIET_PERIOD_MS = 500;

/** Waits until rendering has stopped, and returns the texts rendered since the previous call. */
async function collectRenderedTexts() {
  let renderCount;
  do {
    renderCount = Text.mock.calls.length;
    await new Promise((resolve) => setTimeout(resolve, QUIET_PERIOD_MS));
  } while (Text.mock.calls.length > renderCount);

  const texts = Text.mock.calls.map(([props]) => props.children);
  Text.mockClear();
  return texts;
}

async function countRendersOfNewBid(server, bidCount: number) {
  const group = await createAuctionGroup(server, { chitValuePaise: 1_00_00_000_00 });
  const [member, rival] = group.members;
  const auction = await createLiveAuction(server, group);
  await insertBids(server, auction, rival, bidCount);
  await renderApp({ server, user: member, path: `/auctions/${auction.id}` });
  await screen.findByText('Month 1 · 1 in the room');
  await collectRenderedTexts();

  await submitBid(rival, auction, 20_00_000_00);
  await screen.findByLabelText('Ticket 2 bid ₹20,00,000');
  return (await collectRenderedTexts()).length;
}

test('re-renders only the countdown on a tick', async () => {
  const { enterRoom } = await setUpLiveAuction();
  const clock = stopMonotonicClock();
  await enterRoom();
  await screen.findByText('Month 1 · 1 in the room');
  await collectRenderedTexts();

  clock.advanceTime(1000);
  await screen.findByLabelText('04:59 left');

  const texts = await collectRenderedTexts();
  expect(texts).toContain('04:59');
  expect(texts.filter((text) => !String(text).endsWith('04:59'))).toEqual([]);
});

test('renders no more for a new bid after 1,000 bids than after 50', async () => {
  const server = await startTestServer();
  stopMonotonicClock();

  const baselineRenderCount = await countRendersOfNewBid(server, 50);
  const renderCount = await countRendersOfNewBid(server, 1000);

  expect(renderCount).toBeLessThanOrEqual(baselineRenderCount);
});

test('keeps the screen awake', async () => {
  const { enterRoom } = await setUpLiveAuction();

  const { device } = await enterRoom();

  expect(device.state.keepAwakeCount).toBe(1);
});

test('blocks input at the end time, before the result arrives', async () => {
  const { renderRoom, setRemainingTime } = await setUpLiveAuction();
  setRemainingTime(0);

  await renderRoom();

  expect(await screen.findByText(t('auctionRoom.bid.awaitingResult'))).toBeOnTheScreen();
  expect(await findBidButton({ disabled: true })).toBeOnTheScreen();
});

test('lets an operator watch but not bid', async () => {
  const { server, renderRoom } = await setUpLiveAuction();

  await renderRoom({ user: await createOperator(server) });

  expect(await screen.findByLabelText('Ticket 2 bid ₹40,000')).toBeOnTheScreen();
  expect(screen.getByText(t('auctionRoom.operatorCannotBid'))).toBeOnTheScreen();
});
