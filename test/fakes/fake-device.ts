import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { Text } from 'react-native';

import type { Cache, Device, TapListener } from '../../apps/mobile/src/device/device.ts';
import { createObservable } from '../../apps/mobile/src/device/observable.ts';
import { createFakeFileCapabilities } from './fake-device-files.ts';
import { createFakeDeviceState, type FakeDeviceState } from './fake-device-state.ts';

export interface FakeDevice extends Device {
  state: FakeDeviceState;
  setOnline: (isOnline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
  /** Before the app subscribes, this simulates the tap that launches it. */
  tapNotification: TapListener;
}

function createMemoryStorage(): Cache {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
}

/** Rendering the app a second time with the same fake simulates a restart. */
export function createFakeDevice({
  isOnline = true,
  ...overrides
}: Partial<FakeDeviceState> & { isOnline?: boolean } = {}): FakeDevice {
  const state = { ...createFakeDeviceState(`ExponentPushToken[${randomUUID()}]`), ...overrides };
  const online = createObservable(isOnline);
  const foreground = createObservable(true);
  const tapListeners = new Set<TapListener>();
  let launchTap: Parameters<TapListener> | null = null;

  return {
    state,
    setOnline: online.setValue,
    setForeground: foreground.setValue,
    tapNotification(...tap) {
      if (tapListeners.size === 0) launchTap = tap;
      for (const listener of tapListeners) listener(...tap);
    },

    ...createFakeFileCapabilities(state, online.getValue),
    secureStorage: createMemoryStorage(),
    cache: createMemoryStorage(),
    network: { isOnline: online.getValue, subscribe: online.subscribe },
    appState: { isForeground: foreground.getValue, subscribe: foreground.subscribe },
    system: {
      isRooted: () => state.isRooted,
      createUuid: () => randomUUID(),
      getLanguageCodes: () => state.languageCodes,
      openSettings: async () => void (state.settingsOpenCount += 1),
    },
    links: {
      async openUrl(url) {
        if (!state.canOpenUrls) throw new Error(`No app handles url (${url})`);
        state.openedUrls.push(url);
      },
      findUpiApps: async () => state.upiAvailability,
    },
    clipboard: {
      copyText: async (text) => void (state.clipboardText = text),
      readText: async () => state.clipboardText ?? '',
    },
    haptics: { playFeedback: (kind) => void state.playedHaptics.push(kind) },
    screen: {
      keepAwake() {
        state.keepAwakeCount += 1;
        return () => void (state.keepAwakeCount -= 1);
      },
      hideSplash: () => void (state.isSplashVisible = false),
    },
    location: {
      getPermission: async () => state.locationPermission,
      async getCoarseLocation() {
        state.locationPermission = state.locationResult.status === 'denied' ? 'denied' : 'granted';
        return state.locationResult;
      },
    },
    notifications: {
      configureChannels: async (channelNames) => void (state.channelNames = channelNames),
      getPermission: async () => state.notificationPermission,
      async requestPermission() {
        if (state.notificationPermission === 'undetermined') {
          state.notificationPermission = 'granted';
        }
        return state.notificationPermission;
      },
      getPushToken: async () =>
        state.notificationPermission === 'granted' ? state.pushToken : null,
      unregisterPushToken: () => void (state.pushUnregistrationCount += 1),
      replaceReminders: async (reminders) => void (state.reminders = reminders),
      dismissAll: async () => void (state.dismissAllCount += 1),
      subscribeToTaps(listener) {
        tapListeners.add(listener);
        if (launchTap !== null) listener(...launchTap);
        launchTap = null;
        return () => void tapListeners.delete(listener);
      },
    },
    crashReporter: { reportError: (error) => void state.reportedErrors.push(error) },
    PdfView: ({ file }) => createElement(Text, { testID: 'pdf-view' }, file.name),
  };
}
