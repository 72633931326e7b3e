import { randomBytes } from 'node:crypto';

import { createManualClock } from '@chit/dev-server/manual-clock.ts';
import { runDueJobs } from '@chit/dev-server/run-due-jobs.ts';
import { buildServer } from '@chit/server/build-server.ts';
import {
  closeContext,
  openContext,
  type Context,
  type ContextOptions,
} from '@chit/server/context.ts';
import { PLANNER_OPTIONS } from '@chit/server/database/connect-database.ts';
import cors from '@fastify/cors';
import { pino } from 'pino';

import { createFakeServices } from '../fakes/fake-services.ts';
import { createApiClient } from './api-client.ts';
import { deferSchemaCompilation } from './defer-schema-compilation.ts';
import { createTestDatabase } from './test-database.ts';

/** Saturday 9 January 2027, 10:00 India time. */
export const START_TIME = '2027-01-09T04:30:00.000Z';

export type TestServer = ReturnType<typeof buildTestServer>;

interface TestServerOptions extends Partial<ContextOptions> {
  databaseNamePrefix?: string;
  gatewaySecret?: string;
}

export function createFakeAdapters() {
  return { clock: createManualClock(START_TIME), ...createFakeServices() };
}

/** The real server on a database of its own, with recording fakes, a manual clock and no workers. */
export async function createTestServer({
  databaseNamePrefix,
  gatewaySecret,
  ...overrides
}: TestServerOptions = {}) {
  const testDatabase = await createTestDatabase({ namePrefix: databaseNamePrefix });
  const fakes = createFakeAdapters();
  const context = await openContext({
    ...fakes,
    logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
    // Commits do not wait for the disk, as no test outlives a crash of PostgreSQL.
    databaseUrl: setConnectionOptions(
      testDatabase.url,
      `${PLANNER_OPTIONS} -c synchronous_commit=off`,
    ),
    databasePoolSize: 8,
    secrets: { tokenSecret: randomBytes(32), encryptionKey: randomBytes(32), gatewaySecret },
    hasWorkers: false,
    ...overrides,
  });
  return buildTestServer(context, fakes, async () => {
    await closeContext(context);
    await testDatabase.drop();
  });
}

/** `releaseDatabase` runs when the server has closed. */
export function buildTestServer(
  context: Context,
  fakes: ReturnType<typeof createFakeAdapters>,
  releaseDatabase: () => Promise<void>,
) {
  const app = buildServer(context);
  deferSchemaCompilation(app);
  app.register(cors, { methods: '*', exposedHeaders: '*', maxAge: 3600 });

  return {
    ...fakes,
    context,
    app,
    database: context.database,
    /** A client without a session. Users from the factories have their own `api`. */
    api: createApiClient(app),
    runDueJobs: () => runDueJobs(context),
    /** Serves HTTP and the socket on a free loopback port, and resolves to the base URL. */
    listen: async () =>
      app.server.listening ? app.listeningOrigin : app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await releaseDatabase();
    },
  };
}

function setConnectionOptions(databaseUrl: string, options: string) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', options);
  return url.href;
}
