import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

test('lets the CORS plugin of an entry point add its header to a 401', async () => {
  const response = await server.api.get('/me', { origin: 'http://localhost:8081' });

  expect(response).toMatchObject({ status: 401, headers: { 'access-control-allow-origin': '*' } });
});

test('refuses an anonymous caller before it reads the body', async () => {
  const response = await server.api.post('/files?purpose=KycImage', Buffer.alloc(11 * 1024 * 1024));

  expect(response.status).toBe(401);
});
