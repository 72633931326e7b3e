import { createUser, type TestUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

function setMuted(user: TestUser, kind: string, isMuted: boolean) {
  return user.api.patch('/me/notification-settings', { kind, isMuted });
}

test('normalizes a UPI ID', async () => {
  const user = await createUser(server);

  const response = await user.api.put('/me/upi-address', { upiAddress: ' Lakshmi.R @OKHDFCBank' });

  expect(response.data.upiAddress).toBe('lakshmi.r@okhdfcbank');
});

test('refuses a UPI ID without a handle', async () => {
  const user = await createUser(server);

  const response = await user.api.put('/me/upi-address', { upiAddress: '9876543210' });

  expect(response.error.code).toBe('WALLET_ADDRESS_INVALID');
});

test('removes the UPI ID', async () => {
  const user = await createUser(server);
  await user.api.put('/me/upi-address', { upiAddress: 'lakshmi@okhdfcbank' });

  const response = await user.api.put('/me/upi-address', { upiAddress: null });

  expect(response.data.upiAddress).toBeNull();
});

test('stores two kinds that are muted at the same time', async () => {
  const user = await createUser(server);

  await Promise.all([setMuted(user, 'Auction', true), setMuted(user, 'Due', true)]);

  const { data } = await user.api.get('/me');
  expect(data.mutedAlertKinds.toSorted()).toEqual(['Auction', 'Due']);
});

test('unmutes a kind', async () => {
  const user = await createUser(server);
  await setMuted(user, 'Due', true);

  const response = await setMuted(user, 'Due', false);

  expect(response.data.mutedAlertKinds).toEqual([]);
});

test('refuses to mute Account alerts', async () => {
  const response = await setMuted(await createUser(server), 'Account', true);

  expect(response.error.code).toBe('INVALID_REQUEST');
});
