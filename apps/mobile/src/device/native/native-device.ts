import type { Device } from '../device';
import { createAppState } from './app-state';
import { createCache } from './cache';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crash-reporter';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { createScreen } from './screen';
import { secureStorage } from './secure-storage';
import { createSystem } from './system';
import { transfers } from './transfers';

export function createNativeDevice(): Device {
  // First, so that a crash while creating another adapter is reported.
  const crashReporter = createCrashReporter();
  const appState = createAppState();

  return {
    crashReporter,
    secureStorage,
    cache: createCache(secureStorage),
    network: createNetwork(appState),
    appState,
    system: createSystem(),
    camera,
    files,
    transfers,
    links,
    clipboard,
    haptics,
    screen: createScreen(),
    location,
    notifications: createNotifications(),
    PdfView,
  };
}
