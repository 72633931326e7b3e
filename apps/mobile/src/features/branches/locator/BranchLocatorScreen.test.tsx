import { setUpCompany } from '@chit/test/factories/company.ts';
import { createOtherBranches } from '@chit/test/factories/other-branches.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen } from '@testing-library/react-native';

const NEAR_KOCHI = { status: 'located', latitude: 10, longitude: 76.29 };

async function openLocator(deviceState) {
  const server = await startTestServer();
  await setUpCompany(server);
  await createOtherBranches(server);
  const user = await createUser(server);
  return renderApp({ server, user, path: '/branches', device: createFakeDevice(deviceState) });
}

function listBranchCities() {
  const addresses = screen.getAllByText(/ Road, /).map(({ children }) => children.join(''));
  return addresses.map((address) => address.split(', ').at(-1));
}

test('lists the nearest branch first once she shares her location', async () => {
  await openLocator({ locationResult: NEAR_KOCHI });

  await pressButton(t('support.branches.locate'));

  await screen.findByText('Nearest · 3.0 km');
  expect(listBranchCities()).toEqual(['Kochi', 'Coimbatore', 'Chennai']);
});

test('gives directions although location is denied', async () => {
  const { device } = await openLocator({ locationPermission: 'denied' });
  await screen.findByText(t('support.branches.position.denied'));

  const [firstButton] = await screen.findAllByText(t('support.branches.directions'));
  await fireEvent.press(firstButton);

  expect(device.state.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=13.0418%2C80.2341',
  ]);
});

test('shows distances when she returns from allowing location in Settings', async () => {
  const { device } = await openLocator({ locationResult: { status: 'denied' } });
  await pressButton(t('support.branches.locate'));
  await pressButton(t('ui.actions.openSettings'));

  device.setForeground(false);
  Object.assign(device.state, { locationPermission: 'granted', locationResult: NEAR_KOCHI });
  device.setForeground(true);

  expect(await screen.findByText('Nearest · 3.0 km')).toBeOnTheScreen();
});
