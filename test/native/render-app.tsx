import { getTranslator } from '@chit/locales';
import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '../../apps/mobile/src/AppProviders.tsx';
import { saveSession } from '../../apps/mobile/src/session/session-storage.ts';
import { createDeviceSession } from '../factories/sessions.ts';
import type { TestUser } from '../factories/users.ts';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device.ts';
import { createTestServer, type TestServer } from '../server/test-server.ts';
import { setDeviceTime } from './set-device-time.ts';

interface RenderOptions {
  server: TestServer;
  /** Without `user`, the app starts with the session that `device` has stored, if any. */
  user?: TestUser;
  path?: string;
  device?: FakeDevice;
}

const routeContext = getMockContext('apps/mobile/src/app');
const runningServers: TestServer[] = [];

export const t = getTranslator('en');

// With a cold cache, a screen's modules are transformed while a query is waiting for it.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Responses and socket messages update the app at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  await Promise.all(runningServers.splice(0).map((server) => server.close()));
});

/** Starts a server with an empty database, and closes it when the current test ends. */
export async function startTestServer(options?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(options);
  runningServers.push(server);
  return server;
}

/** Starts the app, as a phone would. A second call in one test restarts it. */
export async function renderApp({
  server,
  user,
  path = '/',
  device = createFakeDevice(),
}: RenderOptions) {
  await cleanup();
  setDeviceTime(server.clock.getTime());
  if (user !== undefined) await saveSession(device, await createDeviceSession(server, user));

  await render(
    <AppProviders device={device} apiUrl={await server.listen()}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>,
  );
  return { device };
}
