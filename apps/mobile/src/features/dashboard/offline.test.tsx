import { DAY_MS } from '@chit/domain';
import { createLiveAuction } from '@chit/test/factories/auctions.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { screen } from '@testing-library/react-native';

const SIX_WEEKS_MS = 42 * DAY_MS;

/** Opens only the Dashboard. Afterwards the server responds to no request. */
async function fillCache() {
  const server = await startTestServer();
  const { group, member } = await createGroupWithDues(server);
  await createLiveAuction(server, group);
  const { device } = await renderApp({ server, user: member });
  await screen.findByText('Suvarna auction');
  // Only a Chit detail, which is fetched last, has this field.
  await waitUntilPersisted(device, 'monthResults');
  server.app.server.removeAllListeners('request');
  return { server, device, membershipId: member.membershipId };
}

async function restartOfflineWeeksLater(pathPattern: string) {
  const { server, device, membershipId } = await fillCache();
  device.setOnline(false);
  server.clock.advanceTime(SIX_WEEKS_MS);
  await renderApp({ server, device, path: pathPattern.replace(':membershipId', membershipId) });
}

test('paints the Dashboard from the cache before any response', async () => {
  const { server, device } = await fillCache();

  await renderApp({ server, device });

  expect(await screen.findByText('₹8,500 due today')).toBeOnTheScreen();
  expect(screen.queryByText(t('errors.NETWORK_ERROR'))).not.toBeOnTheScreen();
});

test.each([
  ['/', '₹8,500 due 9 Jan'],
  ['/chits', 'Instalment 2 of 50'],
  ['/chits/:membershipId', 'Suvarna ₹5 lakh'],
  ['/ledger', 'Suvarna · From month 1'],
])('opens %s after an offline start six weeks later', async (pathPattern, expectedText) => {
  await restartOfflineWeeksLater(pathPattern);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 9 Jan 2027/)).toBeOnTheScreen();
});

test('does not announce a cached auction that has ended', async () => {
  await restartOfflineWeeksLater('/');

  await screen.findByText(t('dashboard.totalSavings'));
  expect(screen.queryByText('Suvarna auction')).not.toBeOnTheScreen();
});
