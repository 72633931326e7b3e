import { waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '../fakes/fake-device.ts';

/** Waits until the query cache that the device has stored contains `text`. */
export function waitUntilPersisted(device: FakeDevice, text: string) {
  return waitFor(async () => expect(await device.cache.getItem('queries')).toContain(text));
}
