import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { ApiProvider } from './api/ApiProvider';
import { DeviceProvider, type Device } from './device';
import { createServices } from './services';
import { LanguageProvider } from './session/LanguageProvider';
import { SessionProvider } from './session/SessionProvider';

export interface AppDependencies {
  device: Device;
  apiUrl: string;
}

/** Renders `children` once the stored session and query cache are loaded. That takes no request. */
export function AppProviders({ device, apiUrl, children }: PropsWithChildren<AppDependencies>) {
  const [services] = useState(() => createServices(device, apiUrl.replace(/\/$/, '')));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void services
      .restoreState()
      .catch(device.crashReporter.reportError)
      .then(() => setIsRestored(true));
  }, [services, device]);

  useEffect(() => {
    if (isRestored) return services.startListeners();
  }, [services, isRestored]);

  if (!isRestored) return null;

  return (
    <DeviceProvider device={device}>
      <ApiProvider services={services}>
        <QueryClientProvider client={services.queryClient}>
          <SessionProvider store={services.sessionStore}>
            <LanguageProvider>{children}</LanguageProvider>
          </SessionProvider>
        </QueryClientProvider>
      </ApiProvider>
    </DeviceProvider>
  );
}
