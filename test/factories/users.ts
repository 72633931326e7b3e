import type { KycState, Language, Role } from '@chit/domain';
import { createSession } from '@chit/server/modules/auth/sessions.ts';
import { encryptText } from '@chit/server/security/encryption.ts';

import { createApiClient } from '../server/api-client.ts';
import type { TestServer } from '../server/test-server.ts';

// prettier-ignore
const GIVEN_NAMES = [
  'Lakshmi', 'Arun', 'Meena', 'Farhan', 'Kavitha', 'Joseph', 'Divya', 'Suresh', 'Anitha',
  'Prakash', 'Revathi', 'Ganesh', 'Shalini',
];
const FAMILY_NAMES = ['Raman', 'Kumar', 'Nair', 'Reddy', 'Pillai', 'Shetty', 'Krishnan'];
let phoneNumberCount = 0;

export type TestUser = Awaited<ReturnType<typeof createUser>>;

interface UserOptions {
  name?: string | null;
  phone?: string;
  email?: string;
  language?: Language;
  role?: Role;
  kycState?: KycState;
}

export function createPhoneNumber() {
  phoneNumberCount += 1;
  return `+9198${String(phoneNumberCount).padStart(8, '0')}`;
}

/** A signed-in user with a profile and no KYC. The result is also a `Caller` for commands. */
export async function createUser(server: TestServer, options: UserOptions = {}) {
  const { id: userId, ...user } = await server.database
    .insertInto('users')
    .values({
      name: `${GIVEN_NAMES[phoneNumberCount % GIVEN_NAMES.length]} ${FAMILY_NAMES[phoneNumberCount % FAMILY_NAMES.length]}`,
      phone: createPhoneNumber(),
      dateOfBirth: '1972-03-14',
      createdAt: server.clock.getTime(),
      ...options,
    })
    .returning(['id', 'name', 'phone', 'role', 'language'])
    .executeTakeFirstOrThrow();
  const session = await createSession(server.context, { userId, role: user.role });
  // Signed for each request, so that a test can move the clock past a token's lifetime.
  const getAccessToken = () =>
    server.context.accessTokens.signToken({
      userId,
      role: user.role,
      sessionId: session.sessionId,
    });

  return {
    userId,
    ...user,
    ...session,
    getAccessToken,
    api: createApiClient(server.app, getAccessToken),
  };
}

export function createOperator(server: TestServer, options: UserOptions = {}) {
  return createUser(server, { role: 'operator', ...options });
}

const defaultOperators = new WeakMap<TestServer, Promise<TestUser>>();

/** The operator who performs the set-up steps of the factories. */
export function getDefaultOperator(server: TestServer) {
  const operator = defaultOperators.get(server) ?? createOperator(server, { name: 'Ravi Shankar' });
  defaultOperators.set(server, operator);
  return operator;
}

/** A user who can join a chit: her KYC state is Verified and her bank account is verified. */
export async function createSubscriber(server: TestServer, options: UserOptions = {}) {
  const user = await createUser(server, { kycState: 'Verified', ...options });
  const operator = await getDefaultOperator(server);
  await server.database
    .insertInto('bankAccounts')
    .values({
      userId: user.userId,
      holderName: user.name,
      encryptedAccountNumber: encryptText(server.context.secrets.encryptionKey, '50100123454821'),
      accountNumberLastFour: '4821',
      ifsc: 'HDFC0001234',
      createdAt: server.clock.getTime(),
      verifiedBy: operator.userId,
      verifiedAt: server.clock.getTime(),
    })
    .execute();
  return user;
}

/** Requests a one-time code for a sensitive change, and returns it as she reads it in the SMS. */
export async function requestFreshCode(server: TestServer, user: TestUser) {
  await user.api.post('/me/codes');
  return server.codeSender.getLastCode(user.phone);
}

/** Sets `deletedAt` directly, also for a user whose deletion the command would refuse. */
export async function markUserDeleted(server: TestServer, userId: string) {
  const deletedAt = server.clock.getTime();
  await server.database.updateTable('users').set({ deletedAt }).where('id', '=', userId).execute();
}
