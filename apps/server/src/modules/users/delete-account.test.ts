import { HOUR_MS, MINUTE_MS } from '@chit/domain';
import { createCancelledChit } from '@chit/test/factories/chits.ts';
import { createOpenGroup, updateMembership } from '@chit/test/factories/groups.ts';
import { createKycSubmission, createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import {
  createGroupWithDues,
  createHold,
  createPendingPayment,
  createUnappliedPayment,
} from '@chit/test/factories/payments.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import {
  createOperator,
  createSubscriber,
  createUser,
  requestFreshCode,
  type TestUser,
} from '@chit/test/factories/users.ts';
import { findTablesContaining } from '@chit/test/server/find-tables-containing.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { deleteExpiredCredentials } from '../auth/jobs.ts';
import { getUser } from './queries.ts';

const server = await setUpTestServer();

async function deleteAccount(user: TestUser) {
  return user.api.post('/me/deletion', { code: await requestFreshCode(server, user) });
}

async function createUserWithHold(options = {}) {
  const user = await createSubscriber(server, options);
  const group = await createOpenGroup(server);
  return { user, hold: await createHold(server, user, group.id) };
}

describe('deletion is refused', () => {
  test('without a valid code', async () => {
    const user = await createUser(server);

    const response = await user.api.post('/me/deletion', { code: '000000' });

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('for an operator', async () => {
    const response = await deleteAccount(await createOperator(server));

    expect(response.error.code).toBe('DELETION_BY_OPERATOR');
  });

  test('with an open ticket', async () => {
    const member = await addMember(server, (await createOpenGroup(server)).id);

    const response = await deleteAccount(member);

    expect(response.error.code).toBe('DELETION_WITH_OPEN_TICKET');
  });

  test('with a hold', async () => {
    const { user } = await createUserWithHold();

    const response = await deleteAccount(user);

    expect(response.error.code).toBe('DELETION_WITH_HOLD');
  });

  test('with an unconfirmed payment for a ticket that she no longer holds', async () => {
    const { member } = await createGroupWithDues(server);
    await createPendingPayment(server, member);
    await updateMembership(server, member.membershipId, { removedAt: server.clock.getTime() });

    const response = await deleteAccount(member);

    expect(response.error.code).toBe('DELETION_WITH_UNCONFIRMED_PAYMENT');
  });

  test('with a refundable payment', async () => {
    const user = await createSubscriber(server);
    await createUnappliedPayment(server, user);

    const response = await deleteAccount(user);

    expect(response.error.code).toBe('DELETION_WITH_BALANCE');
  });

  test('with money in a cancelled group', async () => {
    const member = await createCancelledChit(server);

    const response = await deleteAccount(member);

    expect(response.error.code).toBe('DELETION_WITH_BALANCE');
  });
});

describe('deletion', () => {
  test('ends her sessions', async () => {
    const user = await createUser(server);

    await deleteAccount(user);

    expect((await user.api.get('/me')).error.code).toBe('UNAUTHENTICATED');
  });

  test('lets the number register again as a new user', async () => {
    const user = await createSubscriber(server);
    await deleteAccount(user);
    server.clock.advanceTime(MINUTE_MS);
    await server.api.post('/auth/codes', { phone: user.phone });
    const code = server.codeSender.getLastCode(user.phone);

    const { data } = await server.api.post('/auth/sessions', {
      phone: user.phone,
      code,
      language: 'en',
    });

    expect(data.user).toMatchObject({ name: null, kycState: 'None', hasBankAccount: false });
    expect(data.user.id).not.toBe(user.userId);
  });

  test('erases the identity of a user without financial records', async () => {
    const user = await createUser(server, { name: 'Zubaida Menon' });
    await createUnverifiedBankAccount(server, user);

    await deleteAccount(user);

    expect(await findTablesContaining(server, 'Zubaida')).toEqual([]);
    expect(await getUser(server.context, user.userId)).toMatchObject({
      phone: '',
      dateOfBirth: null,
    });
  });

  test('leaves her number in no table once her last code has been purged', async () => {
    const user = await createUser(server);
    await deleteAccount(user);
    server.clock.advanceTime(25 * HOUR_MS);

    await deleteExpiredCredentials(server.context);

    expect(await findTablesContaining(server, user.phone)).toEqual([]);
  });

  test('erases the KYC images of a user without financial records', async () => {
    const user = await createUser(server);
    const { documentFileId, selfieFileId } = await createKycSubmission(server, user);

    await deleteAccount(user);
    await server.runDueJobs();

    expect(server.fileStore.files.has(documentFileId)).toBe(false);
    expect(server.fileStore.files.has(selfieFileId)).toBe(false);
  });

  test('retains only the identity of a user with financial records', async () => {
    const { user, hold } = await createUserWithHold({ email: 'lakshmi@example.com' });
    await user.api.post(`/payments/${hold.id}/cancel`);

    await deleteAccount(user);

    expect(await getUser(server.context, user.userId)).toMatchObject({
      name: user.name,
      phone: user.phone,
      email: null,
      hasBankAccount: false,
    });
  });
});
