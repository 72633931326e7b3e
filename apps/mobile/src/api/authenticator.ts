import { hasErrorCode } from './api-error';
import { createAuthorizationHeader, type RequestHeaders, type SendRequest } from './http-client';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  getUserId: () => string | null;
  getTokens: () => Tokens | null;
  saveTokens: (tokens: Tokens) => Promise<void>;
  endSession: () => Promise<void>;
}

export interface Authenticator {
  getAccessToken: () => string | null;
  /** Replaces `rejectedAccessToken`, or ends the session if the server refuses to. */
  refreshTokens: (rejectedAccessToken: string) => Promise<void>;
  /** Calls `send` with the access token, and once more with a new one if that is rejected. */
  runAuthenticated: <Result>(send: (headers: RequestHeaders) => Promise<Result>) => Promise<Result>;
}

export function createAuthenticator(sendRequest: SendRequest, store: TokenStore): Authenticator {
  let pendingRefresh: Promise<void> | null = null;

  const getAccessToken = () => store.getTokens()?.accessToken ?? null;

  async function rotateTokens({ refreshToken }: Tokens): Promise<void> {
    const isSameSession = () => store.getTokens()?.refreshToken === refreshToken;
    try {
      const tokens = await sendRequest('post', '/auth/refresh', { body: { refreshToken } });
      if (isSameSession()) await store.saveTokens(tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
      if (isSameSession()) await store.endSession();
    }
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<void> {
    const tokens = store.getTokens();
    if (tokens?.accessToken !== rejectedAccessToken) return;

    // Concurrent callers share one request: the server revokes a session whose token is reused.
    pendingRefresh ??= rotateTokens(tokens).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }

  async function runAuthenticated<Result>(send: (headers: RequestHeaders) => Promise<Result>) {
    const userId = store.getUserId();
    const accessToken = getAccessToken();
    if (accessToken === null) return send({});

    try {
      return await send(createAuthorizationHeader(accessToken));
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
      await refreshTokens(accessToken);

      // One user's request must never be repeated with the next user's token.
      const newAccessToken = getAccessToken();
      if (newAccessToken === null || store.getUserId() !== userId) throw error;
      return send(createAuthorizationHeader(newAccessToken));
    }
  }

  return { getAccessToken, refreshTokens, runAuthenticated };
}
