import { createContext, use, type PropsWithChildren } from 'react';

import type { Device } from './device';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({ device, children }: PropsWithChildren<{ device: Device }>) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null) throw new Error('useDevice must be called inside DeviceProvider');
  return device;
}
