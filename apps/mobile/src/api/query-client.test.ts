import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions, createQueryClient } from './query-client';

const QUERY = { queryKey: ['/chits'], queryFn: () => 'data', gcTime: Infinity, retry: false };

async function readAfterRestart(queryClient) {
  const { cache } = createFakeDevice();
  const restoredClient = createQueryClient();
  await persistQueryClientSave(createPersistOptions(queryClient, cache));
  await persistQueryClientRestore(createPersistOptions(restoredClient, cache));
  return restoredClient.getQueryData(QUERY.queryKey);
}

test('persists the data of a query whose last refetch failed', async () => {
  const queryClient = createQueryClient();
  const query = { ...QUERY, meta: { isPersisted: true } };
  await queryClient.prefetchQuery(query);

  await queryClient.prefetchQuery({
    ...query,
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  expect(await readAfterRestart(queryClient)).toBe('data');
});

test('does not persist a query without isPersisted', async () => {
  const queryClient = createQueryClient();

  await queryClient.prefetchQuery(QUERY);

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});
