import type { Role } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';

/** Returns the current role of each session's user. A revoked session is absent. */
export async function getRolesBySessionId(
  context: Context,
  sessionIds: string[],
): Promise<Map<string, Role>> {
  const sessions = await context.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'users.role'])
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .execute();
  return new Map(sessions.map(({ id, role }) => [id, role]));
}

/** Reads the session on every request, so that sign-out and a role change take effect at once. */
export async function authenticateCaller(context: Context, accessToken: string) {
  const token = context.accessTokens.verifyToken(accessToken);
  if (token === null) {
    throw new ApiError('UNAUTHENTICATED', 'the access token is missing, invalid or expired');
  }
  const { userId, sessionId } = token;
  const role = (await getRolesBySessionId(context, [sessionId])).get(sessionId);
  if (role === undefined) throw new ApiError('UNAUTHENTICATED', `session ${sessionId} has ended`);
  return { userId, sessionId, role };
}
