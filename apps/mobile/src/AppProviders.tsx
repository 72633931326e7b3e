import type { PropsWithChildren } from 'react';

import { DeviceProvider, type Device } from './device';

export interface AppDependencies {
  device: Device;
  apiUrl: string;
}

export function AppProviders({ device, children }: PropsWithChildren<AppDependencies>) {
  return <DeviceProvider device={device}>{children}</DeviceProvider>;
}
