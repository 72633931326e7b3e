import { createI18n } from '@chit/locales';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DeviceProvider } from '../device';
import { useActionBlocker } from './use-action-blocker';

async function getPaymentBlocker(deviceState) {
  const device = createFakeDevice(deviceState);
  const i18n = createI18n('en');
  const { result } = await renderHook(() => useActionBlocker('pay'), {
    wrapper: ({ children }) => (
      <DeviceProvider device={device}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </DeviceProvider>
    ),
  });
  return result.current;
}

test('allows paying online', async () => {
  expect(await getPaymentBlocker({ isOnline: true })).toBeNull();
});

test('blocks paying offline', async () => {
  expect(await getPaymentBlocker({ isOnline: false })).toMatchObject({ reason: 'offline' });
});

test('refers a rooted phone to the branch', async () => {
  expect((await getPaymentBlocker({ isRooted: true })).message).toMatch(/rooted.*branch/);
});
