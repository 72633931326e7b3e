import { createSession } from '@chit/server/modules/auth/sessions.ts';

import type { TestServer } from '../server/test-server.ts';
import type { TestUser } from './users.ts';

/** Returns what a phone stores at sign-in. Sharing a refresh token would revoke its session. */
export async function createDeviceSession(server: TestServer, user: TestUser) {
  const { accessToken, refreshToken } = await createSession(server.context, user);
  const { data: profile } = await server.api.get('/me', { authorization: `Bearer ${accessToken}` });
  return { accessToken, refreshToken, user: profile };
}
