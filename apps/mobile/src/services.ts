import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { createApiClient } from './api/api-client';
import { createAuthenticator } from './api/authenticator';
import { createHttpClient } from './api/http-client';
import { bindQueriesToDevice, createPersistOptions, createQueryClient } from './api/query-client';
import { createServerClock } from './api/server-clock';
import { createSocket } from './api/socket';
import type { Device, Unsubscribe } from './device';
import { createRevocationQueue } from './session/revocation-queue';
import { createSessionStore } from './session/session-store';

/** Creates the objects that live as long as the app. Nothing starts until `startListeners`. */
export function createServices(device: Device, apiUrl: string) {
  const sendRequest = createHttpClient(apiUrl);
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(queryClient, device.cache);
  const revocationQueue = createRevocationQueue(device, sendRequest);
  const sessionStore = createSessionStore({ device, revocationQueue, clearQueries });
  const authenticator = createAuthenticator(sendRequest, sessionStore);

  async function clearQueries(): Promise<void> {
    queryClient.clear();
    // This also cancels a throttled write of the data that was just cleared.
    await persistOptions.persister.removeClient();
  }

  async function restoreState(): Promise<void> {
    await sessionStore.restoreState();
    await persistQueryClientRestore(persistOptions);
  }

  function revokeEndedSessions(): void {
    void revocationQueue.revokeSessions();
  }

  function startListeners(): Unsubscribe {
    revokeEndedSessions();
    const subscriptions = [
      bindQueriesToDevice(device),
      persistQueryClientSubscribe(persistOptions),
      device.network.subscribe(revokeEndedSessions),
      device.appState.subscribe(revokeEndedSessions),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return {
    api: createApiClient({ apiUrl, sendRequest, authenticator, transfers: device.transfers }),
    socket: createSocket(apiUrl, authenticator),
    serverClock: createServerClock(),
    queryClient,
    sessionStore,
    restoreState,
    startListeners,
  };
}
