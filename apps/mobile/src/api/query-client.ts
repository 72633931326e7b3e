import { DAY_MS } from '@chit/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Cache, Device, Unsubscribe } from '../device';
import { isRejection } from './api-error';
import { recordFetchTimes } from './fetch-times';

const MAXIMUM_CACHE_AGE_MS = 180 * DAY_MS;
/** Increment when the app can no longer render the responses that its last release cached. */
const CACHE_VERSION = '1';
const MAXIMUM_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        retry: (failureCount, error) => failureCount < MAXIMUM_RETRY_COUNT && !isRejection(error),
      },
      // The default network mode would queue a bid or a payment offline and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  recordFetchTimes(queryClient);
  return queryClient;
}

/** Unlike the default filter, this keeps the data of a query whose last refetch failed. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAXIMUM_CACHE_AGE_MS
  );
}

export function createPersistOptions(
  queryClient: QueryClient,
  cache: Cache,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: cache, key: 'queries' }),
    maxAge: MAXIMUM_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Pauses queries offline, and refetches them on reconnection and on return to the foreground. */
export function bindQueriesToDevice({ network, appState }: Device): Unsubscribe {
  onlineManager.setOnline(network.isOnline());
  focusManager.setFocused(appState.isForeground());
  const unsubscribeFromNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const unsubscribeFromAppState = appState.subscribe((isForeground) =>
    focusManager.setFocused(isForeground),
  );

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromAppState();
  };
}
