import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { precompileQuery } from './precompile-query.ts';

const server = await setUpTestServer();

test('binds the values of each call', async () => {
  const [firstUser, secondUser] = [await createUser(server), await createUser(server)];
  const listUsers = precompileQuery(({ database }, { phone }) =>
    database.selectFrom('users').select('id as userId').where('phone', '=', phone),
  );
  await listUsers(server, { phone: firstUser.phone });

  const users = await listUsers(server, { phone: secondUser.phone });

  expect(users).toEqual([{ userId: secondUser.userId }]);
});

test('rejects a query that binds a computed value', async () => {
  const listUsers = precompileQuery(({ database }, { phone }) =>
    database.selectFrom('users').select('id').where('phone', '=', `+91${phone}`),
  );

  await expect(listUsers(server, { phone: '9800000001' })).rejects.toThrow('not a key of values');
});
