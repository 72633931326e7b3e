import { ApiError, createNetworkError, createResponseError } from './api-error';
import { createAuthenticator } from './authenticator';

const OLD_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED_ERROR = new ApiError(401, { code: 'UNAUTHENTICATED', message: 'expired' });

function createFixture() {
  const state = { userId: 'user-1', tokens: OLD_TOKENS };
  const sendRefreshRequest = jest.fn().mockResolvedValue(NEW_TOKENS);
  const { runAuthenticated } = createAuthenticator(sendRefreshRequest, {
    getUserId: () => state.userId,
    getTokens: () => state.tokens,
    saveTokens: async (tokens) => void (state.tokens = tokens),
    endSession: async () => void (state.tokens = null),
  });
  return { state, sendRefreshRequest, runAuthenticated };
}

/** Rejects the old access token, and returns the Authorization header otherwise. */
async function echoAuthorization({ Authorization }) {
  if (Authorization === 'Bearer access-1') throw UNAUTHENTICATED_ERROR;
  return Authorization;
}

test('repeats a rejected request with a refreshed token', async () => {
  const { runAuthenticated } = createFixture();

  expect(await runAuthenticated(echoAuthorization)).toBe('Bearer access-2');
});

test('sends one refresh request for concurrent rejections', async () => {
  const { runAuthenticated, sendRefreshRequest } = createFixture();

  await Promise.all([runAuthenticated(echoAuthorization), runAuthenticated(echoAuthorization)]);

  expect(sendRefreshRequest).toHaveBeenCalledTimes(1);
});

test('does not refresh again for a rejection that arrives after the refresh', async () => {
  const { runAuthenticated, sendRefreshRequest } = createFixture();
  const firstRequest = runAuthenticated(echoAuthorization);

  await runAuthenticated((headers) => firstRequest.then(() => echoAuthorization(headers)));

  expect(sendRefreshRequest).toHaveBeenCalledTimes(1);
});

test.each([
  ['gets no response', createNetworkError('timeout')],
  ["gets a proxy's 401 page", createResponseError(401, '<html>')],
])('keeps the session when the refresh %s', async (_description, error) => {
  const { runAuthenticated, sendRefreshRequest, state } = createFixture();
  sendRefreshRequest.mockRejectedValue(error);

  await expect(runAuthenticated(echoAuthorization)).rejects.toBe(error);

  expect(state.tokens).toBe(OLD_TOKENS);
});

test('ends the session when the server refuses the refresh', async () => {
  const { runAuthenticated, sendRefreshRequest, state } = createFixture();
  sendRefreshRequest.mockRejectedValue(UNAUTHENTICATED_ERROR);

  await expect(runAuthenticated(echoAuthorization)).rejects.toBe(UNAUTHENTICATED_ERROR);

  expect(state.tokens).toBeNull();
});

test("does not repeat a request with the next user's token", async () => {
  const { runAuthenticated, state } = createFixture();

  const request = runAuthenticated(echoAuthorization);
  Object.assign(state, { userId: 'user-2', tokens: NEW_TOKENS });

  await expect(request).rejects.toBe(UNAUTHENTICATED_ERROR);
});
