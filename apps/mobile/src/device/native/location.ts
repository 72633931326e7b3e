import { MINUTE_MS } from '@chit/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Location } from '../device';
import { getPermissionStatus } from './permission-status';

const MAXIMUM_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15_000;

/** Returns null on timeout. Rejects when location services are off. */
async function getPosition(): Promise<LocationObject | null> {
  const recentPosition = await getLastKnownPositionAsync({ maxAge: MAXIMUM_POSITION_AGE_MS });
  if (recentPosition) return recentPosition;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const location: Location = {
  getPermission: async () => getPermissionStatus(await getForegroundPermissionsAsync()),

  async getCoarseLocation() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const position = await getPosition().catch(() => null);
    if (!position) return { status: 'unavailable' };
    const { latitude, longitude } = position.coords;
    return { status: 'located', latitude, longitude };
  },
};
