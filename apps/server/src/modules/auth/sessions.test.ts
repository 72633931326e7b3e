import { HOUR_MS, MINUTE_MS } from '@chit/domain';
import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { createAccessTokenCodec } from '../../security/access-tokens.ts';
import { deleteExpiredCredentials } from './jobs.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './refresh-session.ts';

const server = await setUpTestServer();

function refreshTokens({ refreshToken }: { refreshToken: string }) {
  return server.api.post('/auth/refresh', { refreshToken });
}

function getProfile({ accessToken }: { accessToken: string }) {
  return server.api.get('/me', { authorization: `Bearer ${accessToken}` });
}

test('refuses an access token after 15 minutes', async () => {
  const user = await createUser(server);
  server.clock.advanceTime(15 * MINUTE_MS);

  const response = await getProfile(user);

  expect(response.status).toBe(401);
});

test('refuses an access token that is signed with another key', async () => {
  const user = await createUser(server);
  const accessToken = createAccessTokenCodec(Buffer.alloc(32), server.clock).signToken(user);

  const response = await getProfile({ accessToken });

  expect(response.status).toBe(401);
});

test('exchanges a refresh token for a valid access token', async () => {
  const user = await createUser(server);
  server.clock.advanceTime(15 * MINUTE_MS);

  const { data: tokens } = await refreshTokens(user);

  expect((await getProfile(tokens)).data.id).toBe(user.userId);
});

test.each([1_000, HOUR_MS])('accepts a retry %i ms after a lost response', async (delayMs) => {
  const user = await createUser(server);
  await refreshTokens(user);
  server.clock.advanceTime(delayMs);

  const { data: tokens } = await refreshTokens(user);

  expect((await refreshTokens(tokens)).status).toBe(200);
});

test('revokes the session when a token is reused after its successor', async () => {
  const user = await createUser(server);
  const { data: secondTokens } = await refreshTokens(user);
  const { data: thirdTokens } = await refreshTokens(secondTokens);

  await refreshTokens(user);

  expect((await getProfile(thirdTokens)).status).toBe(401);
});

test('revokes the session when two parties refresh from one token', async () => {
  const user = await createUser(server);
  const { data: firstPartyTokens } = await refreshTokens(user);
  server.clock.advanceTime(5 * MINUTE_MS);
  const { data: secondPartyTokens } = await refreshTokens(user);

  await refreshTokens(firstPartyTokens);

  expect((await getProfile(secondPartyTokens)).status).toBe(401);
});

test('refuses a refresh token whose serial is altered to the current one', async () => {
  const user = await createUser(server);
  await refreshTokens(user);

  const response = await refreshTokens({ refreshToken: user.refreshToken.replace('.1.', '.2.') });

  expect(response.status).toBe(401);
});

test('refuses the access token at once after sign-out', async () => {
  const user = await createUser(server);

  await user.api.delete('/auth/session');

  expect((await getProfile(user)).status).toBe(401);
});

test('refuses to refresh a session that was idle for over 180 days', async () => {
  const user = await createUser(server);
  server.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS + 1);

  const response = await refreshTokens(user);

  expect(response.status).toBe(401);
});

test('deletes only idle sessions in the nightly job', async () => {
  const idleUser = await createUser(server);
  server.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS + 1);
  const activeUser = await createUser(server);

  await deleteExpiredCredentials(server.context);

  expect((await idleUser.api.get('/me')).status).toBe(401);
  expect((await activeUser.api.get('/me')).status).toBe(200);
});
