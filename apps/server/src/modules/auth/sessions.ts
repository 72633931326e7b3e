import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { publishEvent } from '../realtime/publish-event.ts';
import { issueTokens } from './session-tokens.ts';

export async function createSession(context: Context, { userId, role }: Caller) {
  const now = context.clock.getTime();
  const session = await context.database
    .insertInto('sessions')
    .values({ userId, createdAt: now, refreshedAt: now })
    .returning(['id as sessionId', 'refreshSerial'])
    .executeTakeFirstOrThrow();
  return { sessionId: session.sessionId, ...issueTokens(context, { ...session, userId, role }) };
}

/** Ends one session of the user, or all without `sessionId`, with their sockets and push tokens. */
export function revokeSessions(
  context: Context,
  { userId, sessionId }: { userId: string; sessionId?: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    let query = transaction.database.deleteFrom('sessions').where('userId', '=', userId);
    if (sessionId !== undefined) query = query.where('id', '=', sessionId);
    await query.execute();
    await publishEvent(transaction, { type: 'sessionsChanged', userId });
  });
}
