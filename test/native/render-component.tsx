import { createI18n } from '@chit/locales';
import { DeviceProvider } from '@chit/mobile/src/device';
import { ToastProvider } from '@chit/mobile/src/ui';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';

import { createFakeDevice } from '../fakes/fake-device.ts';

/** Renders `routes`, components by route name, in English, with a fake device and no server. */
export async function renderRoutes(routes, device = createFakeDevice()) {
  const i18n = createI18n('en');

  function Providers({ children }) {
    return (
      <DeviceProvider device={device}>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>{children}</ToastProvider>
        </I18nextProvider>
      </DeviceProvider>
    );
  }

  await render(<ExpoRoot context={getMockContext(routes)} location="/" />, { wrapper: Providers });
  return { device };
}

/** Renders a design-system component as the only route. */
export function renderComponent(element, device) {
  return renderRoutes({ index: () => element }, device);
}
