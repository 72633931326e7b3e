import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

import { createScreen } from './screen';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

/** The screen stays on while this set is not empty. */
const activeTags = new Set();

beforeEach(() => {
  jest.clearAllMocks();
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => void activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => void activeTags.delete(tag));
});

test('lets the screen turn off after the lock is released', () => {
  const releaseLock = createScreen().keepAwake();

  releaseLock();

  expect(activeTags.size).toBe(0);
});

test('keeps the screen on while another caller holds a lock', () => {
  const screen = createScreen();
  const releaseFirstLock = screen.keepAwake();
  screen.keepAwake();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});

test('prevents the splash screen from hiding automatically', () => {
  createScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  createScreen().hideSplash();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
