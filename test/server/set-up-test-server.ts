import { afterAll, beforeEach } from 'vitest';

import { createTestServer, START_TIME } from './test-server.ts';

/** Creates the server of one Vitest file. Each test starts at START_TIME with its services up. */
export async function setUpTestServer(options?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(options);
  beforeEach(() => {
    server.clock.setTime(START_TIME);
    for (const service of [
      server.codeSender,
      server.pushSender,
      server.mailSender,
      server.fileStore,
    ]) {
      service.isDown = false;
    }
  });
  afterAll(() => server.close());
  return server;
}
