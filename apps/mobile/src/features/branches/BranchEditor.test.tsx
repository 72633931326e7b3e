import { createOperator } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function renderEditor(deviceState) {
  const server = await startTestServer();
  const user = await createOperator(server);
  const device = createFakeDevice(deviceState);
  await renderApp({ server, user, device, path: '/operator/branches/new' });
}

test('reads the position from a pasted map link', async () => {
  await renderEditor({ clipboardText: 'https://www.google.com/maps/@13.0012,80.2565,17z' });

  await pressButton('Paste');

  expect(await screen.findByDisplayValue('13.00120, 80.25650')).toBeOnTheScreen();
});

test("takes the position from the phone's location", async () => {
  await renderEditor({ locationResult: { status: 'located', latitude: 9.93, longitude: 76.26 } });

  await pressButton(t('branches.location.usePhone'));

  expect(await screen.findByDisplayValue('9.93000, 76.26000')).toBeOnTheScreen();
});

test('explains a denied location permission', async () => {
  await renderEditor({ locationResult: { status: 'denied' } });

  await pressButton(t('branches.location.usePhone'));

  expect(await screen.findByText(t('branches.location.denied'))).toBeOnTheScreen();
});
