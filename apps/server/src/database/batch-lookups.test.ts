import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { batchLookups } from './batch-lookups.ts';
import { runInTransaction } from './transaction.ts';

const server = await setUpTestServer();
const findUser = batchLookups({ userId: 'uuid' }, ({ database }, { userId }) =>
  database.selectFrom('users').select(['phone', 'language']).where('id', '=', userId),
);

test('gives each concurrent call its own row, or undefined', async () => {
  const [firstUser, secondUser] = [await createUser(server), await createUser(server)];
  const userIds = [secondUser.userId, crypto.randomUUID(), firstUser.userId, secondUser.userId];

  const users = await Promise.all(userIds.map((userId) => findUser(server, { userId })));

  expect(users.map((user) => user?.phone)).toEqual([
    secondUser.phone,
    undefined,
    firstUser.phone,
    secondUser.phone,
  ]);
});

test('reads the uncommitted writes of its transaction', async () => {
  const { userId } = await createUser(server);

  const user = await runInTransaction(server.context, async (transaction) => {
    await transaction.database.updateTable('users').set({ language: 'ta' }).execute();
    return findUser(transaction, { userId });
  });

  expect(user.language).toBe('ta');
});
