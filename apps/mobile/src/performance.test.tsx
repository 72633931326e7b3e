import { createAuctionGroup, insertBids } from '@chit/test/factories/auction-rooms.ts';
import { createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { setUpLiveAuction, stopMonotonicClock } from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { useIsFetching } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { useIsSocketConnected } from './api';
import { AuctionRoomScreen } from './features/auctions/AuctionRoomScreen';
import { DashboardScreen } from './features/dashboard/DashboardScreen';
import { Text } from './ui';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn() }));
// Records the renders of the real component.
jest.mock('./ui/primitives/Text', () => ({
  Text: jest.fn(jest.requireActual('./ui/primitives/Text').Text),
}));

/** Longer than the timers on which LegendList finishes a layout. */
const IDLE_PERIOD_MS = 500;

function SynchronizationStatus() {
  const isConnected = useIsSocketConnected();
  const fetchCount = useIsFetching();
  return <Text>{isConnected && fetchCount === 0 ? 'Synchronized' : 'Synchronizing'}</Text>;
}

function addSynchronizationStatus(Screen) {
  return function ScreenWithStatus() {
    return (
      <>
        <Screen />
        <SynchronizationStatus />
      </>
    );
  };
}

function listHostElements(root = screen.container) {
  return root.queryAll(({ type }) => type !== '', { includeSelf: true });
}

/** Returns the host elements that are rendered during `runAction`, which gives them new props. */
async function listRenderedElements(runAction) {
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  await runAction();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}

/** Waits until no request is pending and rendering has stopped. */
function waitUntilIdle() {
  return waitFor(async () => {
    expect(screen.queryByText('Synchronized')).toBeOnTheScreen();
    const renderedElements = await listRenderedElements(() => waitForTimeout(IDLE_PERIOD_MS));
    expect(renderedElements.length).toBe(0);
  });
}

/** Opens the room above the Dashboard, whose banner has a countdown of its own. */
async function openIdleRoom(server, user, auction) {
  const TestScreen = addSynchronizationStatus(AuctionRoomScreen);
  await renderApp({ server, user, TestScreen, path: `/test-screen?auctionId=${auction.id}` });
  await screen.findByText('Month 1 · 1 in the room');
  await screen.findByText('Ends in 05:00', { includeHiddenElements: true });
  await waitUntilIdle();
}

async function countRendersOfNewBid(server, bidCount: number) {
  const group = await createAuctionGroup(server, { chitValuePaise: 1_00_00_000_00 });
  const [member, rival] = group.members;
  const auction = await createLiveAuction(server, group);
  await insertBids(server, auction, rival, bidCount);
  await openIdleRoom(server, member, auction);
  Text.mockClear();

  await submitBid(rival, auction, 20_00_000_00);
  await screen.findByLabelText('Ticket 2 bid ₹20,00,000');
  await waitUntilIdle();
  return Text.mock.calls.length;
}

test('a cold start refreshes the cached Dashboard with one request', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const { device } = await renderApp({ server, user: member });
  await waitUntilPersisted(device, 'monthResults');
  await screen.unmount();
  const requestedPaths = [];
  server.app.server.on('request', ({ url }) => requestedPaths.push(url));

  await renderApp({ server, device, TestScreen: addSynchronizationStatus(DashboardScreen) });
  await waitUntilIdle();

  expect(requestedPaths.filter((path) => path === '/dashboard')).toHaveLength(1);
});

test('a countdown tick renders only the countdown', async () => {
  const { server, member, auction } = await setUpLiveAuction();
  const monotonicClock = stopMonotonicClock();
  await openIdleRoom(server, member, auction);

  const renderedElements = await listRenderedElements(async () => {
    server.clock.advanceTime(1000);
    monotonicClock.advanceTime(1000);
    await screen.findByText('04:59');
  });

  const countdownElements = listHostElements(screen.getByRole('timer'));
  const otherElements = renderedElements.filter((element) => !countdownElements.includes(element));
  expect(otherElements.map((element) => element.toJSON())).toEqual([]);
});

test('a new bid renders no more after 1,000 bids than after 50', async () => {
  const server = await startTestServer();
  stopMonotonicClock();

  const baselineRenderCount = await countRendersOfNewBid(server, 50);
  const renderCount = await countRendersOfNewBid(server, 1000);

  expect(renderCount).toBeGreaterThan(0);
  expect(renderCount).toBeLessThanOrEqual(baselineRenderCount);
});

test('a first launch in English loads only the fonts that it shows', async () => {
  const server = await startTestServer();
  loadAsync.mockClear();

  await renderApp({ server });
  await screen.findByLabelText(t('auth.signIn.phone'));

  const families = loadAsync.mock.calls.flatMap(([sources]) => Object.keys(sources));
  const latinFamilies = ['anek-en-regular', 'anek-en-medium', 'anek-en-semibold'];
  const languageNameFamilies = ['hi', 'ta', 'te', 'kn', 'ml'].map(
    (code) => `anek-${code}-semibold`,
  );
  expect(new Set(families)).toEqual(new Set([...latinFamilies, ...languageNameFamilies]));
});
