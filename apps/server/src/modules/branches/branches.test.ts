import { randomUUID } from 'node:crypto';

import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

const BRANCH = {
  name: 'Adyar',
  city: 'Chennai',
  address: '8, Lattice Bridge Road',
  hours: 'Mon to Sat, 10 am to 6 pm',
  latitude: 13.0012,
  longitude: 80.2565,
};

test('lists a new branch for subscribers', async () => {
  const operator = await createOperator(server);
  const user = await createUser(server);
  const { data: branch } = await operator.api.post('/operator/branches', BRANCH);

  const response = await user.api.get('/branches');

  expect(response.data.items).toContainEqual({ id: branch.id, ...BRANCH });
});

test('stores an edit', async () => {
  const operator = await createOperator(server);
  const { data: branch } = await operator.api.post('/operator/branches', BRANCH);

  await operator.api.put(`/operator/branches/${branch.id}`, { ...BRANCH, hours: 'Closed' });

  const response = await operator.api.get('/branches');
  expect(response.data.items).toContainEqual({ id: branch.id, ...BRANCH, hours: 'Closed' });
});

test('refuses an edit of a branch that does not exist', async () => {
  const operator = await createOperator(server);

  const response = await operator.api.put(`/operator/branches/${randomUUID()}`, BRANCH);

  expect(response.error.code).toBe('NOT_FOUND');
});

test.each([
  ['a latitude beyond the pole', { latitude: 91 }],
  ['a null latitude', { latitude: null }],
  ['a blank name', { name: '  ' }],
  ['a NUL character', { name: 'a\u0000b' }],
  ['a lone surrogate', { name: 'a\ud800' }],
  ['an undeclared property', { id: randomUUID() }],
])('refuses %s', async (_description, change) => {
  const operator = await createOperator(server);

  const response = await operator.api.post('/operator/branches', { ...BRANCH, ...change });

  expect(response.error.code).toBe('INVALID_REQUEST');
});
