import { runInTransaction } from '@chit/server/database/transaction.ts';
import { createAlerts, type NewAlert } from '@chit/server/modules/alerts/create-alerts.ts';
import { registerPushToken } from '@chit/server/modules/alerts/push-tokens.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { TestServer } from '../server/test-server.ts';

type Recipient = Pick<Caller, 'userId'>;

/** Returns the user's stored alerts, oldest first. */
export function listAlerts(server: TestServer, { userId }: Recipient) {
  return server.database
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
}

export async function listAlertTypes(server: TestServer, user: Recipient) {
  return (await listAlerts(server, user)).map(({ type }) => type);
}

export async function getLatestAlert(server: TestServer, user: Recipient) {
  return (await listAlerts(server, user)).at(-1);
}

/** Returns the stored row. By default the alert reports that her KYC is approved. */
export async function createAlert(server: TestServer, user: Caller, alert: Partial<NewAlert> = {}) {
  const { userId } = user;
  await runInTransaction(server.context, (transaction) =>
    createAlerts(transaction, [
      { userId, kind: 'Account', type: 'kycApproved', parameters: {}, path: '/kyc', ...alert },
    ]),
  );
  return getLatestAlert(server, user);
}

/** Registers a push token for the session, and returns it. */
export async function createPushToken(server: TestServer, { sessionId }: { sessionId: string }) {
  const token = `ExponentPushToken[${sessionId}]`;
  await registerPushToken(server.context, sessionId, token);
  return token;
}
