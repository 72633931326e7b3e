import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { setUpLiveAuction, stopMonotonicClock } from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { useIsFetching } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { useIsSocketConnected } from './api';
import { DashboardScreen } from './features/dashboard/DashboardScreen';
import { Text } from './ui';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn() }));

function ObservedDashboard() {
  const isConnected = useIsSocketConnected();
  const fetchCount = useIsFetching();
  return (
    <>
      <DashboardScreen />
      {isConnected && fetchCount === 0 && <Text>Synchronized</Text>}
    </>
  );
}

function listHostElements(root = screen.container) {
  return root.queryAll(({ type }) => type !== '', { includeSelf: true });
}

test('a cold start refreshes the cached Dashboard with one request', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const { device } = await renderApp({ server, user: member });
  await waitUntilPersisted(device, 'monthResults');
  const requestedPaths = [];
  server.app.server.on('request', ({ url }) => requestedPaths.push(url));

  await renderApp({ server, device, TestScreen: ObservedDashboard });
  await screen.findByText('Synchronized');

  expect(requestedPaths.filter((path) => path === '/dashboard')).toHaveLength(1);
});

test('a countdown tick renders only the countdown', async () => {
  const { enterRoom, server } = await setUpLiveAuction();
  const monotonicClock = stopMonotonicClock();
  await enterRoom();
  await screen.findByText('05:00');
  // Rendering a component gives its host elements new props objects.
  const previousProps = new Set(listHostElements().map(({ props }) => props));

  server.clock.advanceTime(1000);
  monotonicClock.advanceTime(1000);
  await screen.findByText('04:59');

  const ringElements = listHostElements(screen.getByRole('timer'));
  const otherRenderedTexts = listHostElements()
    .filter((element) => !ringElements.includes(element) && !previousProps.has(element.props))
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
  // The Dashboard stays mounted under the room, and its banner has a countdown of its own.
  expect(otherRenderedTexts).toEqual(['Ends in 04:59']);
});

test('a first launch in English loads only the Latin font', async () => {
  const server = await startTestServer();
  loadAsync.mockClear();

  await renderApp({ server });
  await screen.findByLabelText(t('auth.signIn.phone'));

  const families = loadAsync.mock.calls.flatMap(([sources]) => Object.keys(sources));
  expect(new Set(families)).toEqual(
    new Set(['anek-en-regular', 'anek-en-medium', 'anek-en-semibold']),
  );
});
