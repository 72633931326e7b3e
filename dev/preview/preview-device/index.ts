import type {
  AppState,
  Device,
  Links,
  Location,
  Network,
  Notifications,
  PermissionStatus,
} from '@chit/mobile/src/device';
import { createObservable } from '@chit/mobile/src/device/observable';
import { IOS_UPI_APPS } from '@chit/mobile/src/device/upi-apps';

import { camera } from './camera';
import { files } from './files';
import { PdfView } from './PdfView';
import { readSimulation } from './simulation';
import { createLocalStorage } from './storage';
import { transfers } from './transfers';

const CHENNAI_COORDINATES = { latitude: 13.04, longitude: 80.23 };

/** Logs an action that only a phone can perform. */
function logAction(description: string): Promise<void> {
  console.info(`[device] ${description}`);
  return Promise.resolve();
}

function createNetwork(): Network {
  const online = createObservable(navigator.onLine);
  window.addEventListener('online', () => online.setValue(true));
  window.addEventListener('offline', () => online.setValue(false));
  return { isOnline: online.getValue, subscribe: online.subscribe };
}

function createAppState(): AppState {
  const foreground = createObservable(!document.hidden);
  document.addEventListener('visibilitychange', () => foreground.setValue(!document.hidden));
  return { isForeground: foreground.getValue, subscribe: foreground.subscribe };
}

function createLocation(): Location {
  let permission: PermissionStatus = 'undetermined';
  return {
    getPermission: () => Promise.resolve(permission),
    getCoarseLocation() {
      const status = readSimulation().location;
      permission = status === 'denied' ? 'denied' : 'granted';
      return Promise.resolve(status ? { status } : { status: 'located', ...CHENNAI_COORDINATES });
    },
  };
}

const links: Links = {
  async openUrl(url) {
    if (url.startsWith('upi:') && readSimulation().upi === 'none') {
      throw new Error(`No app handles url (${url})`);
    }
    await logAction(`openUrl ${url}`);
  },
  findUpiApps() {
    const status = readSimulation().upi ?? 'systemChooser';
    return Promise.resolve(status === 'appList' ? { status, apps: IOS_UPI_APPS } : { status });
  },
};

function getNotificationPermission(): Promise<PermissionStatus> {
  return Promise.resolve(readSimulation().notifications ?? 'granted');
}

const notifications: Notifications = {
  configureChannels: () => Promise.resolve(),
  getPermission: getNotificationPermission,
  requestPermission: getNotificationPermission,
  getPushToken: () => Promise.resolve(null),
  unregisterPushToken: () => undefined,
  replaceReminders: (reminders) => logAction(`replaceReminders (${reminders.length})`),
  dismissAll: () => Promise.resolve(),
  subscribeToTaps: () => () => undefined,
};

export function createPreviewDevice(): Device {
  return {
    secureStorage: createLocalStorage('secure.'),
    cache: createLocalStorage('cache.'),
    network: createNetwork(),
    appState: createAppState(),
    system: {
      isRooted: () => readSimulation().isRooted ?? false,
      createUuid: () => crypto.randomUUID(),
      getLanguageCodes() {
        const { systemLanguage } = readSimulation();
        if (systemLanguage) return [systemLanguage];
        return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
      },
      openSettings: () => logAction('openSettings'),
    },
    camera,
    files,
    transfers,
    links,
    clipboard: {
      copyText: (text) => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    haptics: { playFeedback: () => undefined },
    screen: { keepAwake: () => () => undefined, hideSplash: () => undefined },
    location: createLocation(),
    notifications,
    crashReporter: { reportError: (error) => console.error(error) },
    PdfView,
  };
}
