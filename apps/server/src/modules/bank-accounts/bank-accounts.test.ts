import { MINUTE_MS } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import {
  BANK_ACCOUNT,
  createImportedUser,
  createUnverifiedBankAccount,
} from '@chit/test/factories/identity.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import {
  createOperator,
  createSubscriber,
  createUser,
  requestFreshCode,
  type TestUser,
} from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { findTablesContaining } from '@chit/test/server/find-tables-containing.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await createOperator(server);

async function createHolder(options = {}) {
  const user = await createUser(server, options);
  const { id } = await createUnverifiedBankAccount(server, user);
  return { user, accountPath: `/operator/bank-accounts/${id}` };
}

async function getOwnAccount(user: TestUser) {
  return (await user.api.get('/me/bank-account')).data.bankAccount;
}

async function changeAccount(user: TestUser) {
  const code = await requestFreshCode(server, user);
  return user.api.put('/me/bank-account', { ...BANK_ACCOUNT, code });
}

describe('her own account', () => {
  test('is accepted as typed', async () => {
    const user = await createUser(server);

    await user.api.post('/me/bank-account', {
      holderName: ' Lakshmi R ',
      accountNumber: '0021 9876-5400',
      ifsc: 'sbin 0000800',
    });

    expect(await getOwnAccount(user)).toMatchObject({
      holderName: 'Lakshmi R',
      accountNumberLastFour: '5400',
      ifsc: 'SBIN0000800',
      verifiedAt: null,
    });
  });

  test.each([
    [{ accountNumber: '12345678' }, 'BANK_ACCOUNT_NUMBER_INVALID'],
    [{ ifsc: 'SBINO000800' }, 'BANK_ACCOUNT_IFSC_INVALID'],
  ])('is refused with %o', async (change, expectedCode) => {
    const user = await createUser(server);

    const response = await user.api.post('/me/bank-account', { ...BANK_ACCOUNT, ...change });

    expect(response.error.code).toBe(expectedCode);
  });

  test('cannot be replaced without a code', async () => {
    const user = await createSubscriber(server);

    const response = await user.api.post('/me/bank-account', BANK_ACCOUNT);

    expect(response.error.code).toBe('BANK_ACCOUNT_EXISTS');
  });

  test("cannot be changed with another user's code", async () => {
    const user = await createSubscriber(server);
    const code = await requestFreshCode(server, await createUser(server));

    const response = await user.api.put('/me/bank-account', { ...BANK_ACCOUNT, code });

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('loses its verification when it changes', async () => {
    const user = await createSubscriber(server);

    await changeAccount(user);

    expect(await getOwnAccount(user)).toMatchObject({
      accountNumberLastFour: '7390',
      verifiedAt: null,
    });
  });

  test('alerts her when it changes', async () => {
    const user = await createSubscriber(server);

    await changeAccount(user);

    expect(await listAlerts(server, user)).toMatchObject([
      { kind: 'Account', type: 'bankAccountChanged' },
    ]);
  });

  test('is in no table as plaintext, even after a reveal and a verification', async () => {
    const { accountPath } = await createHolder();

    await operator.api.post(`${accountPath}/reveal`);
    await operator.api.post(`${accountPath}/verify`);

    expect(await findTablesContaining(server, BANK_ACCOUNT.ifsc)).toEqual(['bank_accounts']);
    expect(await findTablesContaining(server, BANK_ACCOUNT.accountNumber)).toEqual([]);
  });
});

describe('an operator', () => {
  test('verifies an account', async () => {
    const { user, accountPath } = await createHolder();

    await operator.api.post(`${accountPath}/verify`);

    expect((await getOwnAccount(user)).verifiedAt).toBe(server.clock.getTime().toISOString());
  });

  test('rejects an account, which then does not count for joining', async () => {
    const { user, accountPath } = await createHolder();

    await operator.api.post(`${accountPath}/reject`, { reason: 'The account is closed' });

    expect((await user.api.get('/me')).data.hasBankAccount).toBe(false);
  });

  test('cannot verify an account that was replaced after she saw it', async () => {
    const { user, accountPath } = await createHolder();
    await changeAccount(user);

    const response = await operator.api.post(`${accountPath}/verify`);

    expect(response.error.code).toBe('BANK_ACCOUNT_REPLACED');
  });

  test('cannot review an account that a simultaneous request has reviewed', async () => {
    const { accountPath } = await createHolder();

    const responses = await Promise.all([
      operator.api.post(`${accountPath}/verify`),
      operator.api.post(`${accountPath}/reject`, { reason: 'The account is closed' }),
    ]);

    expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
  });

  test('cannot verify her own account', async () => {
    const { user, accountPath } = await createHolder({ role: 'operator' });

    const response = await user.api.post(`${accountPath}/verify`);

    expect(response.error.code).toBe('SELF_APPROVAL');
  });

  test('leaves an audit entry when she reveals the number', async () => {
    const { user, accountPath } = await createHolder();

    const response = await operator.api.post(`${accountPath}/reveal`);

    const entries = await listAuditEntries(server, { userId: user.userId });
    expect(response.data.accountNumber).toBe(BANK_ACCOUNT.accountNumber);
    expect(entries).toMatchObject([{ action: 'accountNumberViewed', operatorId: operator.userId }]);
  });

  test('enters the account of an imported user', async () => {
    const { userId } = await createImportedUser(server);

    await operator.api.put(`/operator/subscribers/${userId}/bank-account`, BANK_ACCOUNT);

    const { data } = await operator.api.get(`/operator/subscribers/${userId}`);
    expect(data.bankAccount).toMatchObject({ accountNumberLastFour: '7390', verifiedAt: null });
  });

  test('cannot enter an account for a deleted user', async () => {
    const user = await createUser(server);
    await user.api.post('/me/deletion', { code: await requestFreshCode(server, user) });

    const response = await operator.api.put(
      `/operator/subscribers/${user.userId}/bank-account`,
      BANK_ACCOUNT,
    );

    expect(response.error.code).toBe('BANK_ACCOUNT_OWNER_ONLY');
  });

  test('cannot enter the account of a user who can sign in', async () => {
    const { userId } = await createUser(server);

    const response = await operator.api.put(
      `/operator/subscribers/${userId}/bank-account`,
      BANK_ACCOUNT,
    );

    expect(response.error.code).toBe('BANK_ACCOUNT_OWNER_ONLY');
  });
});

describe('the queue', () => {
  async function listQueuedNames(query: string) {
    const { data } = await operator.api.get(`/operator/bank-accounts?${query}`);
    return data.items.map(({ userName }) => userName);
  }

  test("puts an unpaid winner's account before an older one", async () => {
    await createHolder({ name: 'Asha Menon' });
    server.clock.advanceTime(MINUTE_MS);
    const { user: winner } = await createHolder({ name: 'Bindu Menon' });
    await createRunningGroup(server, {
      memberCount: 5,
      vacantCount: 4,
      subscribers: [winner],
      pastMonths: [{}],
    });

    expect(await listQueuedNames('search=menon')).toEqual(['Bindu Menon', 'Asha Menon']);
  });

  test("omits other branches' subscribers, but not users without a ticket", async () => {
    await createHolder({ name: 'Asha Varma' });
    const { user: member } = await createHolder({ name: 'Bindu Varma' });
    await createRunningGroup(server, { memberCount: 5, vacantCount: 4, subscribers: [member] });

    expect(await listQueuedNames(`search=varma&branchId=${crypto.randomUUID()}`)).toEqual([
      'Asha Varma',
    ]);
  });
});
