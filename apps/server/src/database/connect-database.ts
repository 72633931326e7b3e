import { MINUTE_MS } from '@chit/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { prepareStatements } from './prepare-statements.ts';
import type { DB } from './schema.generated.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection costs a bid tens of milliseconds, for authentication and for planning. */
const IDLE_CONNECTION_TIMEOUT_MS = 3 * MINUTE_MS;
/** Releases the locks of a process that stopped responding inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
export const PLANNER_OPTIONS = [
  // Compiling a query takes longer than any of ours runs.
  '-c jit=off',
  // The default is a hard disk's.
  '-c random_page_cost=1.1',
  // A Memoize node allocates its cache for the whole table, even under a LIMIT of one page.
  '-c enable_memoize=off',
].join(' ');

interface DatabaseOptions {
  databaseUrl: string;
  databasePoolSize: number;
  logger: Logger;
}

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`int8 ${text} is not a safe integer`);
  return value;
}

export function connectDatabase(options: DatabaseOptions): Kysely<DB> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
  // A business date stays 'YYYY-MM-DD'; the default parser would shift it by the process's zone.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types,
  });
  // A lost connection emits `error` on the pool when idle and on the client when checked out.
  // Without a listener, either ends the process.
  const logError = (error: Error) => options.logger.warn(error, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: prepareStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
