import { createAlert } from '@chit/test/factories/alerts.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

async function setUpInbox() {
  const user = await createUser(server);
  const oldest = await createAlert(server, user);
  const middle = await createAlert(server, user);
  const newest = await createAlert(server, user);
  return { user, oldest, middle, newest };
}

async function listUnreadIds(user) {
  const { data } = await user.api.get('/alerts');
  return data.items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
}

test('pages her alerts, newest first', async () => {
  const { user, oldest, middle, newest } = await setUpInbox();

  const firstPage = await user.api.get('/alerts?limit=2');
  const secondPage = await user.api.get(`/alerts?limit=2&cursor=${firstPage.data.nextCursor}`);

  expect(firstPage.data.items).toMatchObject([{ id: newest.id }, { id: middle.id }]);
  expect(secondPage.data).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
});

test("lists none of another user's alerts", async () => {
  await setUpInbox();
  const otherUser = await createUser(server);

  expect((await otherUser.api.get('/alerts')).data.items).toEqual([]);
});

test('marks one alert read', async () => {
  const { user, oldest, middle, newest } = await setUpInbox();

  await user.api.post(`/alerts/${middle.id}/read`);

  expect(await listUnreadIds(user)).toEqual([newest.id, oldest.id]);
});

test('marks all read, except an alert that arrived after the last one she saw', async () => {
  const { user, middle, newest } = await setUpInbox();

  await user.api.post('/alerts/read', { lastAlertId: middle.id });

  expect(await listUnreadIds(user)).toEqual([newest.id]);
});

test("leaves another user's alerts unread", async () => {
  const { user, newest } = await setUpInbox();
  const otherUser = await createUser(server);

  await otherUser.api.post(`/alerts/${newest.id}/read`);
  await otherUser.api.post('/alerts/read', { lastAlertId: newest.id });

  expect(await listUnreadIds(user)).toHaveLength(3);
});
