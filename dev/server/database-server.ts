import { CONNECTION_TIMEOUT_MS } from '@chit/server/database/connect-database.ts';
import pg from 'pg';

import { DATABASE_URL } from './settings.ts';

const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';

/** Its message tells the developer what to do, so it is printed without a stack trace. */
export class DatabaseUrlError extends Error {}

function parseDatabaseUrl(): URL {
  const url = URL.parse(DATABASE_URL);
  if (url === null || !url.protocol.startsWith('postgres') || url.pathname.length <= 1) {
    throw new DatabaseUrlError(`DATABASE_URL must have the form ${URL_FORMAT}`);
  }
  return url;
}

export function getDatabaseName(): string {
  return decodeURIComponent(parseDatabaseUrl().pathname.slice(1));
}

/** Returns the URL of `databaseName` on the server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = parseDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

function describeConnectionFailure(error: unknown): string {
  const { host, username } = parseDatabaseUrl();
  if (error instanceof Error && (error instanceof pg.DatabaseError || /SASL/.test(error.message))) {
    return (
      `PostgreSQL at ${host} rejected user "${username}" of DATABASE_URL: ${error.message}.\n` +
      `Set DATABASE_URL=${URL_FORMAT}, with a user that can create databases.`
    );
  }
  return (
    `Cannot connect to PostgreSQL at ${host}, the address in DATABASE_URL.\n` +
    `Start PostgreSQL there, or set DATABASE_URL=${URL_FORMAT}.`
  );
}

/** Runs `callback` on the maintenance database, from which other databases can be created. */
export async function runAsAdministrator<Result>(
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause: unknown) => {
      throw new DatabaseUrlError(describeConnectionFailure(cause), { cause });
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
