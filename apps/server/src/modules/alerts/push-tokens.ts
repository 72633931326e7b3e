import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';

export async function removePushTokens(context: Context, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await context.database
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', 'in', tokens)
    .execute();
}

/** Takes `token` from any other session, so that a shared phone alerts only its current user. */
export function registerPushToken(context: Context, sessionId: string, token: string) {
  return runInTransaction(context, async (transaction) => {
    // Serializes concurrent registrations of a token that no row holds yet.
    await sql`select pg_advisory_xact_lock(hashtext(${token}))`.execute(transaction.database);
    await removePushTokens(transaction, [token]);
    await transaction.database
      .updateTable('sessions')
      .set({ pushToken: token })
      .where('id', '=', sessionId)
      .execute();
  });
}
