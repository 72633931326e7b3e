import { createI18n } from '@chit/locales';
import { DeviceProvider } from '@chit/mobile/src/device';
import { ToastProvider } from '@chit/mobile/src/ui';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeDevice } from '../fakes/fake-device.ts';

/** Renders a design-system component in English, with a fake device and no server. */
export async function renderComponent(element, device = createFakeDevice()) {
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

  await render(element, { wrapper: Providers });
  return { device };
}
