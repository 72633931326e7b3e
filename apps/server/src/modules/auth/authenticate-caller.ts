import type { Context } from '../../context.ts';
import { batchLookups } from '../../database/batch-lookups.ts';
import { ApiError } from '../../errors/api-error.ts';

/** Returns the current role of the session's user, or undefined if the session is revoked. */
export const findSession = batchLookups({ sessionId: 'uuid' }, ({ database }, { sessionId }) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('users.role')
    .where('sessions.id', '=', sessionId),
);

/** The token's session may have ended, and its role may have changed: call `requireSession` too. */
export function requireAccessToken(context: Context, accessToken: string) {
  const token = context.accessTokens.verifyToken(accessToken);
  if (token === null) {
    throw new ApiError('UNAUTHENTICATED', 'the access token is missing, invalid or expired');
  }
  return token;
}

export function createSessionEndedError(sessionId: string): ApiError {
  return new ApiError('UNAUTHENTICATED', `session ${sessionId} has ended`);
}

export async function requireSession(context: Context, sessionId: string) {
  const session = await findSession(context, { sessionId });
  if (session === undefined) throw createSessionEndedError(sessionId);
  return session;
}
