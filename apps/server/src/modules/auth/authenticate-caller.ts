import type { Role } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { precompileQuery, type DatabaseContext } from '../../database/precompile-query.ts';
import { ApiError } from '../../errors/api-error.ts';

function selectSessionRoles(context: DatabaseContext) {
  return context.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'users.role']);
}

/** PostgreSQL reuses the plan for one id, but plans a statement with an array of ids every time. */
const readSessionRole = precompileQuery((context, { sessionId }: { sessionId: string }) =>
  selectSessionRoles(context).where('sessions.id', '=', sessionId),
);

/** Returns the current role of each session's user. A revoked session is absent. */
export async function getRolesBySessionId(
  context: Context,
  sessionIds: string[],
): Promise<Map<string, Role>> {
  const sessions = await selectSessionRoles(context)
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
  const [session] = await readSessionRole(context, { sessionId });
  if (session === undefined)
    throw new ApiError('UNAUTHENTICATED', `session ${sessionId} has ended`);
  return { userId, sessionId, role: session.role };
}
