import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory of cached plans. A connection that reaches it is replaced. */
export const MAXIMUM_STATEMENTS_PER_CONNECTION = 400;
/** More parameters than this come from a list, and the text changes with the list's length. */
const MAXIMUM_PARAMETER_COUNT = 30;
/** The code of "cached plan must not change result type", which follows a migration. */
const FEATURE_NOT_SUPPORTED = '0A000';

function wrapClient(client: pg.PoolClient) {
  const namesByText = new Map<string, string>();
  let hasOutdatedStatement = false;

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  async function runQuery(text: string, values: unknown[]) {
    // Any other text may hold several statements, as a migration does, and cannot be prepared.
    const isSingleStatement = values.length > 0 || text.startsWith('select ');
    const isPrepared = isSingleStatement && values.length <= MAXIMUM_PARAMETER_COUNT;
    try {
      return await client.query({
        text,
        values,
        name: isPrepared ? getStatementName(text) : undefined,
      });
    } catch (error) {
      hasOutdatedStatement ||=
        error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED;
      throw error;
    }
  }

  function releaseClient(isBroken = false): void {
    const isFull = namesByText.size >= MAXIMUM_STATEMENTS_PER_CONNECTION;
    client.release(isBroken || isFull || hasOutdatedStatement);
  }

  // The cast adds the cursor overload of `query`, which only Kysely's `stream` calls.
  return { query: runQuery, release: releaseClient } as unknown as PostgresPoolClient;
}

/** Returns a pool whose connections parse each statement once, and let PostgreSQL reuse its plan. */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
      wrappersByClient.set(client, wrapper);
      return wrapper;
    },
  };
}
