import { DAY_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { createSessionEndedError } from './authenticate-caller.ts';
import { issueTokens, parseRefreshToken } from './session-tokens.ts';
import { revokeSessions } from './sessions.ts';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** Copies of one request can arrive out of order. Within this window they get the same token. */
const DUPLICATE_REQUEST_WINDOW_MS = 60_000;

/**
 * Accepts the current token, and the previous one, which a client sends again after a lost
 * response. That retry replaces the undelivered token. Any other token of the session shows that
 * two parties hold it, and revokes it.
 */
async function rotateToken(transaction: Transaction, sessionId: string, serial: number) {
  const session = await transaction.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'refreshedAt'])
    .select(['refreshSerial', 'previousRefreshSerial'])
    .where('sessions.id', '=', sessionId)
    .forUpdate('sessions')
    .executeTakeFirst();
  if (session === undefined) return null;

  const now = transaction.clock.getTime();
  const idleMs = now.getTime() - session.refreshedAt.getTime();
  const isRetry = serial === session.previousRefreshSerial;
  const isReused = !isRetry && serial !== session.refreshSerial;
  if (isReused || idleMs > SESSION_IDLE_TIMEOUT_MS) {
    await revokeSessions(transaction, session);
    return null;
  }
  if (isRetry && idleMs < DUPLICATE_REQUEST_WINDOW_MS) return issueTokens(transaction, session);

  const refreshSerial = session.refreshSerial + 1;
  await transaction.database
    .updateTable('sessions')
    .set({ refreshSerial, previousRefreshSerial: serial, refreshedAt: now })
    .where('id', '=', sessionId)
    .execute();
  return issueTokens(transaction, { ...session, refreshSerial });
}

export async function refreshSession(context: Context, refreshToken: string) {
  const token = parseRefreshToken(context, refreshToken);
  if (token === null) throw new ApiError('UNAUTHENTICATED', 'refreshToken is invalid');
  const tokens = await runInTransaction(context, (transaction) =>
    rotateToken(transaction, token.sessionId, token.serial),
  );
  if (tokens === null) throw createSessionEndedError(token.sessionId);
  return tokens;
}
