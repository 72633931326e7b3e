import { createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import { createGroupWithDefaulter, createGroupWithWinner } from '@chit/test/factories/prizes.ts';
import { createUser, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function listInSingleItemPages(path) {
  const items = [];
  for (let cursor = '0'; cursor !== null;) {
    const { data } = await operator.api.get(`${path}?limit=1&cursor=${cursor}`);
    items.push(...data.items);
    cursor = data.nextCursor;
  }
  return items;
}

async function createWaitingUser() {
  const user = await createUser(server, { kycState: 'Verified' });
  await createUnverifiedBankAccount(server, user);
  server.clock.advanceTime(1000);
  return user;
}

test('pages through equal defaulters of two groups in the order of their ids', async () => {
  const first = await createGroupWithDefaulter(server, { vacantCount: 47 });
  const second = await createGroupWithDefaulter(server, { vacantCount: 47 });
  const members = [...first.group.members, ...second.group.members];

  const defaulters = await listInSingleItemPages('/operator/defaulters');

  expect(defaulters.map(({ membershipId }) => membershipId)).toEqual(
    members.map(({ membershipId }) => membershipId).toSorted(),
  );
});

test("puts a winner's bank account on the first page although it is the newest", async () => {
  const oldestUser = await createWaitingUser();
  const laterUser = await createWaitingUser();
  const winner = await createWaitingUser();
  await createGroupWithWinner(server, { subscribers: [winner] });

  const accounts = await listInSingleItemPages('/operator/bank-accounts');

  expect(accounts.map(({ userId }) => userId)).toEqual([
    winner.userId,
    oldestUser.userId,
    laterUser.userId,
  ]);
});
