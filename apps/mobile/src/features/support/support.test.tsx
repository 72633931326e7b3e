import { setUpCompany } from '@chit/test/factories/company.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openSupport(deviceState = {}) {
  const server = await startTestServer();
  await setUpCompany(server);
  const user = await createUser(server, { name: 'Lakshmi Raman' });
  return renderApp({ server, user, path: '/support', device: createFakeDevice(deviceState) });
}

test('calls the toll-free number', async () => {
  const { device } = await openSupport();

  await pressButton(t('ui.actions.call'));

  expect(device.state.openedUrls).toEqual(['tel:18000000000']);
});

test('opens a WhatsApp chat that gives her name', async () => {
  const { device } = await openSupport();

  await pressButton('WhatsApp');

  expect(device.state.openedUrls).toEqual([
    expect.stringMatching(/^https:\/\/wa\.me\/919000000000\?text=.*Lakshmi%20Raman/),
  ]);
});

test('shows an answer offline', async () => {
  await openSupport({ isOnline: false });

  await pressText(t('support.faqs.late.question'));

  expect(await screen.findByText(t('support.faqs.late.answer'))).toBeOnTheScreen();
});
