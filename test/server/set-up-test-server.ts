import { afterAll, beforeEach, inject } from 'vitest';

import { reuseConnections } from './reuse-connections.ts';
import { createTestServer, START_TIME, type TestServer } from './test-server.ts';

/** The worker's files use this server's database connections, one file at a time. */
let connectionOwner: TestServer | undefined;

/** Creates the server of one Vitest file. Each test starts at START_TIME with its services up. */
export async function setUpTestServer({ gatewaySecret }: { gatewaySecret?: string } = {}) {
  connectionOwner ??= await createTestServer({
    databaseNamePrefix: inject('workerDatabasePrefix'),
  });
  const { context } = connectionOwner;
  const server = await reuseConnections({
    ...context,
    secrets: { ...context.secrets, gatewaySecret },
  });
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
