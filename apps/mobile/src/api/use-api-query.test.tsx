import { DAY_MS } from '@chit/domain';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer } from '@chit/test/native/render-app.tsx';
import { pressText } from '@chit/test/native/user-actions.ts';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { Button, QueryScreen, Text } from '../ui';
import { useIsSocketConnected } from './ApiProvider';
import { useApiQuery, usePagedQuery } from './use-api-query';

function EmailScreen() {
  // `query` gives this query another key than the session's own, which is not persisted.
  const query = useApiQuery('/me', { query: {} });
  const title = useIsSocketConnected() ? 'Connected' : 'Disconnected';
  return (
    <QueryScreen query={query} title={title}>
      {({ email }) => <Text>{email}</Text>}
    </QueryScreen>
  );
}

async function openEmailScreen() {
  const server = await startTestServer();
  const user = await createUser(server, { email: 'old@example.com' });
  const { device } = await renderApp({ server, user, TestScreen: EmailScreen });
  await screen.findByText('Connected');
  await screen.findByText('old@example.com');
  return { server, user, device };
}

test('refetches when the server announces a change', async () => {
  const { user } = await openEmailScreen();

  await user.api.patch('/me', { email: 'new@example.com' });

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('refetches with a refreshed token after a day in the background', async () => {
  const { server, user, device } = await openEmailScreen();
  device.setForeground(false);
  await screen.findByText('Disconnected');
  server.clock.advanceTime(DAY_MS);
  await user.api.patch('/me', { email: 'new@example.com' });

  device.setForeground(true);

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('shows cached data after an offline start 90 days later', async () => {
  const { server, device } = await openEmailScreen();
  await waitUntilPersisted(device, 'old@example.com');
  device.setOnline(false);
  await server.database.updateTable('users').set({ email: 'new@example.com' }).execute();
  server.clock.advanceTime(90 * DAY_MS);

  await renderApp({ server, device, TestScreen: EmailScreen });

  expect(await screen.findByText('old@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 9 Jan/)).toBeOnTheScreen();
});

/** Opens a list of three users, one a page, on a button that loads the next page. */
async function openPagedList() {
  const recordQueryClient = jest.fn();

  function SubscriberCountScreen() {
    recordQueryClient(useQueryClient());
    const { data = [], fetchNextPage } = usePagedQuery('/operator/subscribers', {
      query: { limit: 1 },
    });
    const phoneCount = new Set(data.map(({ phone }) => phone)).size;
    return <Button label={`${phoneCount} loaded`} onPress={fetchNextPage} />;
  }

  const server = await startTestServer();
  await Promise.all([createUser(server), createUser(server)]);
  const user = await createOperator(server);
  await renderApp({ server, user, TestScreen: SubscriberCountScreen });
  await screen.findByText('1 loaded');
  return { server, queryClient: recordQueryClient.mock.lastCall[0] };
}

test('appends the items of the next page', async () => {
  await openPagedList();

  await pressText('1 loaded');

  expect(await screen.findByText('2 loaded')).toBeOnTheScreen();
});

test('loads the next page although refetches cancel its request twice', async () => {
  const { server, queryClient } = await openPagedList();
  let remainingRefetchCount = 2;
  server.app.server.on('request', ({ url }) => {
    if (!url.includes('cursor=') || remainingRefetchCount === 0) return;
    remainingRefetchCount -= 1;
    void queryClient.invalidateQueries();
  });

  await pressText('1 loaded');

  expect(await screen.findByText('2 loaded')).toBeOnTheScreen();
  expect(remainingRefetchCount).toBe(0);
});
