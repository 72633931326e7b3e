import { runInTransaction } from '@chit/server/database/transaction.ts';
import { createAlerts, type NewAlert } from '@chit/server/modules/alerts/create-alerts.ts';
import { listAlerts } from '@chit/server/modules/alerts/inbox.ts';
import { registerPushToken } from '@chit/server/modules/alerts/push-tokens.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { TestServer } from '../server/test-server.ts';

/** Returns the stored row. By default the alert reports that her KYC is approved. */
export async function createAlert(server: TestServer, user: Caller, alert: Partial<NewAlert> = {}) {
  const { userId } = user;
  await runInTransaction(server.context, (transaction) =>
    createAlerts(transaction, [
      { userId, kind: 'Account', type: 'kycApproved', parameters: {}, path: '/kyc', ...alert },
    ]),
  );
  const { items } = await listAlerts(server.context, user, { limit: 1 });
  return items[0];
}

/** Registers a push token for the session, and returns it. */
export async function createPushToken(server: TestServer, { sessionId }: { sessionId: string }) {
  const token = `ExponentPushToken[${sessionId}]`;
  await registerPushToken(server.context, sessionId, token);
  return token;
}
