import type { Context } from '@chit/server/context.ts';
import { createAccessTokenCodec } from '@chit/server/security/access-tokens.ts';
import type { KyselyPlugin } from 'kysely';

import { clearDatabase } from './clear-database.ts';
import { buildTestServer, createFakeAdapters, type TestServer } from './test-server.ts';

/** Fails each query after the abort, so that an unfinished request cannot reach a later server's rows. */
function createAbortPlugin(signal: AbortSignal): KyselyPlugin {
  return {
    transformQuery({ node }) {
      signal.throwIfAborted();
      return node;
    },
    transformResult: async ({ result }) => result,
  };
}

/**
 * Empties the database of `context`, and returns a new server on its connections. This costs a
 * third of a new database, whose connections must load the catalog and plan each statement again.
 */
export async function reuseConnections(context: Context): Promise<TestServer> {
  await clearDatabase(context);
  const controller = new AbortController();
  const fakes = createFakeAdapters();
  const serverContext = {
    ...context,
    ...fakes,
    database: context.database.withPlugin(createAbortPlugin(controller.signal)),
    accessTokens: createAccessTokenCodec(context.secrets.tokenSecret, fakes.clock),
  };
  return buildTestServer(serverContext, fakes, async () => controller.abort());
}
