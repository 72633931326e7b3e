import { setUpCompany } from '@chit/test/factories/company.ts';
import { createOtherBranches } from '@chit/test/factories/other-branches.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen } from '@testing-library/react-native';

const NEAR_KOCHI = { status: 'located', latitude: 10, longitude: 76.29 };

async function openScreen(path, deviceState = {}) {
  const server = await startTestServer();
  await setUpCompany(server);
  await createOtherBranches(server);
  const user = await createUser(server, { name: 'Lakshmi Raman' });
  return renderApp({ server, user, path, device: createFakeDevice(deviceState) });
}

function listBranchCities() {
  const addresses = screen.getAllByText(/ Road, /).map(({ children }) => children.join(''));
  return addresses.map((address) => address.split(', ').at(-1));
}

test('calls the toll-free number', async () => {
  const { device } = await openScreen('/support');

  await pressButton(t('ui.actions.call'));

  expect(device.state.openedUrls).toEqual(['tel:18000000000']);
});

test('opens a WhatsApp chat that gives her name', async () => {
  const { device } = await openScreen('/support');

  await pressButton('WhatsApp');

  expect(device.state.openedUrls).toEqual([
    expect.stringMatching(/^https:\/\/wa\.me\/919000000000\?text=.*Lakshmi%20Raman/),
  ]);
});

test('shows an answer offline', async () => {
  await openScreen('/support', { isOnline: false });

  await pressText(t('support.faqs.late.question'));

  expect(await screen.findByText(t('support.faqs.late.answer'))).toBeOnTheScreen();
});

test('lists the nearest branch first once she shares her location', async () => {
  await openScreen('/branches', { locationResult: NEAR_KOCHI });

  await pressButton(t('support.branches.locate'));

  await screen.findByText('Nearest · 3.0 km');
  expect(listBranchCities()).toEqual(['Kochi', 'Coimbatore', 'Chennai']);
});

test('gives directions although location is denied', async () => {
  const { device } = await openScreen('/branches', { locationPermission: 'denied' });
  await screen.findByText(t('support.branches.position.denied'));

  const [firstButton] = await screen.findAllByText(t('support.branches.directions'));
  await fireEvent.press(firstButton);

  expect(device.state.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=13.0418%2C80.2341',
  ]);
});

test('shows distances when she returns from allowing location in Settings', async () => {
  const { device } = await openScreen('/branches', { locationResult: { status: 'denied' } });
  await pressButton(t('support.branches.locate'));
  await pressButton(t('ui.actions.openSettings'));

  device.setForeground(false);
  Object.assign(device.state, { locationPermission: 'granted', locationResult: NEAR_KOCHI });
  device.setForeground(true);

  expect(await screen.findByText('Nearest · 3.0 km')).toBeOnTheScreen();
});
