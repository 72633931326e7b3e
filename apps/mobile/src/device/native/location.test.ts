import * as ExpoLocation from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const CHENNAI = { latitude: 13.04, longitude: 80.23 };
const KOCHI = { latitude: 9.97, longitude: 76.28 };

beforeEach(() => {
  jest.useFakeTimers();
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue({ coords: CHENNAI });
});

test('returns the current position', async () => {
  expect(await location.getCoarseLocation()).toEqual({ status: 'located', ...CHENNAI });
});

test('prefers a recent position to waiting for a new one', async () => {
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue({ coords: KOCHI });

  expect(await location.getCoarseLocation()).toEqual({ status: 'located', ...KOCHI });
});

test('reports a denied permission', async () => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCoarseLocation()).toEqual({ status: 'denied' });
});

test('is unavailable when location services are off', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  expect(await location.getCoarseLocation()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no position arrives before the timeout', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCoarseLocation();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'the permission is $expected when granted is $granted and canAskAgain is $canAskAgain',
  async ({ expected, ...response }) => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expected);
  },
);
