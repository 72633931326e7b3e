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

/** Reads the session on every request, so that sign-out and a role change take effect at once. */
export async function authenticateCaller(context: Context, accessToken: string) {
  const token = context.accessTokens.verifyToken(accessToken);
  if (token === null) {
    throw new ApiError('UNAUTHENTICATED', 'the access token is missing, invalid or expired');
  }
  const { userId, sessionId } = token;
  const session = await findSession(context, { sessionId });
  if (session === undefined) {
    throw new ApiError('UNAUTHENTICATED', `session ${sessionId} has ended`);
  }
  return { userId, sessionId, role: session.role };
}
