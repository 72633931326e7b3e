import { ApiError, hasErrorCode } from '../api/api-error';
import { coalesceCalls } from '../api/coalesce-calls';
import { createAuthorizationHeader, type SendRequest } from '../api/http-client';
import type { Device } from '../device';

const STORAGE_KEY = 'session.pendingRevocations';
/** Keeps the stored value under the 2 KB limit of secure storage. */
const MAXIMUM_TOKEN_COUNT = 5;

/**
 * Signing out works offline, but the server sends push messages until it revokes the session. So
 * the refresh token is kept, for that purpose alone, until the server has responded.
 */
export interface RevocationQueue {
  addSession: (refreshToken: string) => Promise<void>;
  revokeSessions: () => Promise<void>;
}

export function createRevocationQueue(
  { secureStorage, network }: Device,
  sendRequest: SendRequest,
): RevocationQueue {
  async function loadTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  async function updateTokens(update: (refreshTokens: string[]) => string[]): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(update(await loadTokens())));
  }

  /** Returns false when the session may still be active. */
  async function revokeSession(refreshToken: string): Promise<boolean> {
    try {
      const tokens = await sendRequest('post', '/auth/refresh', { body: { refreshToken } });
      await sendRequest(
        'delete',
        '/auth/session',
        {},
        createAuthorizationHeader(tokens.accessToken),
      );
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return hasErrorCode(error, 'UNAUTHENTICATED');
    }
  }

  return {
    addSession: (refreshToken) =>
      updateTokens((tokens) => [...tokens, refreshToken].slice(-MAXIMUM_TOKEN_COUNT)),

    revokeSessions: coalesceCalls(async () => {
      if (!network.isOnline()) return;
      for (const refreshToken of await loadTokens()) {
        if (!(await revokeSession(refreshToken))) return;
        await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
      }
    }),
  };
}
