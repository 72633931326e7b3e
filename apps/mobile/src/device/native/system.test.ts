import { getLocales } from 'expo-localization';
import JailMonkey from 'jail-monkey';

import { createSystem } from './system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn() }));

beforeEach(() => {
  JailMonkey.isJailBroken.mockReset();
});

test.each([true, false])('isRooted is %s when isJailBroken is', (isJailBroken) => {
  JailMonkey.isJailBroken.mockReturnValue(isJailBroken);

  expect(createSystem().isRooted()).toBe(isJailBroken);
});

test('treats an unlinked jail-monkey as rooted', () => {
  const unlinkedLibrary = jest.requireActual('jail-monkey').default;
  JailMonkey.isJailBroken.mockImplementation(unlinkedLibrary.isJailBroken);

  expect(createSystem().isRooted()).toBe(true);
});

test('runs the native root check once', () => {
  JailMonkey.isJailBroken.mockReturnValue(false);
  const system = createSystem();

  system.isRooted();
  system.isRooted();

  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(1);
});

test('lists language codes in order, skipping a locale without one', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ta' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);

  expect(createSystem().getLanguageCodes()).toEqual(['ta', 'en']);
});
