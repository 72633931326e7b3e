import { createImportedHolder } from '@chit/test/factories/group-imports.ts';
import { createImportedUser } from '@chit/test/factories/identity.ts';
import {
  createOperator,
  createSubscriber,
  createUser,
  getDefaultOperator,
} from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function createPair(user) {
  const holder = await createImportedUser(server, { phone: user.phone });
  return {
    user,
    holder,
    path: `/operator/imported-holders/${holder.userId}`,
    body: { candidateId: user.userId },
  };
}

async function listQueuedHolders({ phone }) {
  return (await operator.api.get(`/operator/imported-holders?search=${phone.slice(3)}`)).data.items;
}

test('queues a holder whose number belongs to a verified user', async () => {
  const { user, holder } = await createPair(await createSubscriber(server));

  expect(await listQueuedHolders(user)).toMatchObject([
    { userId: holder.userId, name: 'Saroja Devi', candidateName: user.name },
  ]);
});

test("filters the queue by the branch of the holder's tickets", async () => {
  const { phone } = await createSubscriber(server);
  const { userId, group } = await createImportedHolder(server, { phone });
  const pathPrefix = '/operator/imported-holders?branchId=';

  const ownBranch = await operator.api.get(`${pathPrefix}${group.branchId}`);
  const otherBranch = await operator.api.get(`${pathPrefix}${crypto.randomUUID()}`);

  expect(ownBranch.data.items).toContainEqual(expect.objectContaining({ userId }));
  expect(otherBranch.data.items).not.toContainEqual(expect.objectContaining({ userId }));
});

test("counts the queue on the operator's home", async () => {
  await createPair(await createSubscriber(server));
  const { items } = (await operator.api.get('/operator/imported-holders')).data;

  const { queues } = (await operator.api.get('/operator/home')).data;

  expect(queues).toContainEqual({
    type: 'ImportedHolders',
    count: items.length,
    oldestAt: items[0].waitingSince,
  });
});

test('does not queue a holder before the KYC is verified', async () => {
  const { user } = await createPair(await createUser(server, { kycState: 'Submitted' }));

  expect(await listQueuedHolders(user)).toEqual([]);
});

test('refuses a match before the KYC is verified', async () => {
  const { path, body } = await createPair(await createUser(server));

  const { error } = await operator.api.post(`${path}/match`, body);

  expect(error.code).toBe('HOLDER_CANDIDATE_INELIGIBLE');
});

test('refuses a match to a user with another number', async () => {
  const { path } = await createPair(await createSubscriber(server));
  const otherUser = await createSubscriber(server);

  const { error } = await operator.api.post(`${path}/match`, { candidateId: otherUser.userId });

  expect(error.code).toBe('HOLDER_CANDIDATE_INELIGIBLE');
});

test('refuses an operator who matches a holder to herself', async () => {
  const { user, path, body } = await createPair(
    await createOperator(server, { kycState: 'Verified' }),
  );

  const { error } = await user.api.post(`${path}/match`, body);

  expect(error.code).toBe('SELF_APPROVAL');
});

test('accepts one of two simultaneous matches', async () => {
  const { path, body } = await createPair(await createSubscriber(server));

  const responses = await Promise.all([1, 2].map(() => operator.api.post(`${path}/match`, body)));

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test('lists a matched person once among the subscribers', async () => {
  const { user, path, body } = await createPair(await createSubscriber(server));

  await operator.api.post(`${path}/match`, body);

  const { data } = await operator.api.get(`/operator/subscribers?search=${user.phone.slice(3)}`);
  expect(data.items).toMatchObject([{ id: user.userId }]);
});

test.each(['match', 'dismiss'])('takes a pair out of the queue on %s', async (action) => {
  const { user, path, body } = await createPair(await createSubscriber(server));

  await operator.api.post(`${path}/${action}`, body);

  expect(await listQueuedHolders(user)).toEqual([]);
});

test('queues a dismissed holder with the owner of her corrected number', async () => {
  const { holder, path, body } = await createPair(await createSubscriber(server));
  await operator.api.post(`${path}/dismiss`, body);
  const owner = await createSubscriber(server);

  await operator.api.put(`${path}/phone`, { phone: owner.phone });

  expect(await listQueuedHolders(owner)).toMatchObject([
    { userId: holder.userId, candidateName: owner.name },
  ]);
});

test('refuses an operator who gives a holder her own number', async () => {
  const { path } = await createPair(await createUser(server));

  const { error } = await operator.api.put(`${path}/phone`, { phone: operator.phone });

  expect(error.code).toBe('SELF_APPROVAL');
});

test('refuses to correct the number of a user who signs in', async () => {
  const { userId } = await createSubscriber(server);

  const { error } = await operator.api.put(`/operator/imported-holders/${userId}/phone`, {
    phone: '9000000001',
  });

  expect(error.code).toBe('NOT_FOUND');
});
