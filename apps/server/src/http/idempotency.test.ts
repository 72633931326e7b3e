import { randomUUID } from 'node:crypto';

import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

function submitPayment(member, idempotencyKey, amountPaise = 1_000_00) {
  return member.api.post(
    `/memberships/${member.membershipId}/payments`,
    { method: 'Upi', amountPaise },
    { 'idempotency-key': idempotencyKey },
  );
}

test('returns the first result to a retry', async () => {
  const { member } = await createGroupWithDues(server);
  const key = randomUUID();
  const firstResponse = await submitPayment(member, key);

  const response = await submitPayment(member, key);

  expect(response.data.id).toBe(firstResponse.data.id);
});

test('runs simultaneous requests with one key once', async () => {
  const { member } = await createGroupWithDues(server);
  const key = randomUUID();

  const responses = await Promise.all(Array.from({ length: 4 }, () => submitPayment(member, key)));

  expect(new Set(responses.map(({ data }) => data.id)).size).toBe(1);
});

test('refuses a key that was used with other input', async () => {
  const { member } = await createGroupWithDues(server);
  const key = randomUUID();
  await submitPayment(member, key, 1_000_00);

  const response = await submitPayment(member, key, 2_000_00);

  expect(response.error.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

test('leaves the key of a refused command unused', async () => {
  const { member } = await createGroupWithDues(server);
  const key = randomUUID();
  const refusal = await submitPayment(member, key, 90_000_00);

  const response = await submitPayment(member, key, 1_000_00);

  expect([refusal.status, response.status]).toEqual([409, 200]);
});

test("keeps two users' equal keys apart", async () => {
  const { group } = await createGroupWithDues(server);
  const key = randomUUID();
  const firstResponse = await submitPayment(group.members[0], key);

  const response = await submitPayment(group.members[1], key);

  expect(response.data.id).not.toBe(firstResponse.data.id);
});
