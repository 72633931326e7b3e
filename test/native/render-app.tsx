import { getTranslator } from '@chit/locales';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '../../apps/mobile/src/AppProviders.tsx';
import { saveSession } from '../../apps/mobile/src/session/session-storage.ts';
import { createDeviceSession } from '../factories/sessions.ts';
import type { TestUser } from '../factories/users.ts';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device.ts';
import { reuseConnections } from '../server/reuse-connections.ts';
import { createTestServer, type TestServer } from '../server/test-server.ts';
import { setDeviceTime } from './set-device-time.ts';

interface RenderOptions {
  server: TestServer;
  /** Without `user`, the app starts with the session that `device` has stored, if any. */
  user?: TestUser;
  /** Added as a route that needs a session, and opened, to test a hook or a shared component. */
  TestScreen?: () => ReactElement;
  path?: string;
  device?: FakeDevice;
  /** The default is the address of `server`. */
  apiUrl?: string;
}

/** The file's tests use this server's database connections, one test at a time. */
let connectionOwner: TestServer | undefined;
const runningServers: TestServer[] = [];
const queryTimers = [];

export const t = getTranslator('en');

// With a cold cache, a screen's modules are transformed while a query is waiting for it.
configure({ asyncUtilTimeout: 30_000 });

// A throttled cache write waits for a `Date`, and would poll forever once the next test resets it.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => {
  // Responses and socket messages update the app at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  await Promise.all(runningServers.splice(0).map((server) => server.close()));
  for (const timer of queryTimers.splice(0)) clearTimeout(timer);
});

afterAll(() => connectionOwner?.close());

/** Starts a server with an empty database, and closes it when the current test ends. */
export async function startTestServer() {
  connectionOwner ??= await createTestServer();
  const server = await reuseConnections(connectionOwner.context);
  runningServers.push(server);
  return server;
}

/** Starts the app, as a phone would. A second call in one test restarts it. */
export async function renderApp({
  server,
  user,
  TestScreen,
  path = TestScreen ? '/test-screen' : '/',
  device = createFakeDevice(),
  apiUrl,
}: RenderOptions) {
  await cleanup();
  setDeviceTime(server.clock.getTime());
  if (user !== undefined) await saveSession(device, await createDeviceSession(server, user));
  const routeContext = getMockContext({
    appDir: 'apps/mobile/src/app',
    overrides: TestScreen ? { '(main)/test-screen': TestScreen } : {},
  });

  await render(
    <AppProviders device={device} apiUrl={apiUrl ?? (await server.listen())}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>,
  );
  return { device };
}
