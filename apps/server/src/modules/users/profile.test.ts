import { createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('stores the profile of a user who turns 18 today', async () => {
  const user = await createUser(server, { name: null });

  const response = await user.api.patch('/me', { name: ' லட்சுமி ', dateOfBirth: '2009-01-09' });

  expect(response.data).toMatchObject({ name: 'லட்சுமி', dateOfBirth: '2009-01-09' });
});

test('refuses a user who turns 18 tomorrow', async () => {
  const user = await createUser(server);

  const response = await user.api.patch('/me', { dateOfBirth: '2009-01-10' });

  expect(response.error.code).toBe('UNDER_AGE');
});

test('refuses a new name once KYC is verified', async () => {
  const subscriber = await createSubscriber(server);

  const response = await subscriber.api.patch('/me', { name: 'Another Person' });

  expect(response.error.code).toBe('IDENTITY_LOCKED');
});

test('removes the email address', async () => {
  const user = await createUser(server, { email: 'lakshmi@example.com' });

  const response = await user.api.patch('/me', { email: null });

  expect(response.data.email).toBeNull();
});

test('refuses a change of her own role', async () => {
  const user = await createUser(server);

  const response = await user.api.patch('/me', { language: 'ta', role: 'operator' });

  expect(response.error.code).toBe('INVALID_REQUEST');
});
