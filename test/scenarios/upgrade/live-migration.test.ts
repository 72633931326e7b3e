import { migrateDatabase } from '@chit/server/database/migrate-database.ts';
import pg from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../server/test-database.ts';
import { waitUntil } from '../../support/wait-until.ts';
import { listFixtureVersions, listMigrations, readFixture } from './release-fixture.ts';
import { restoreDatabase } from './start-upgraded-server.ts';

async function connectToFixture(version: string) {
  const database = await createTestDatabase({ isEmpty: true });
  await restoreDatabase(database.url, version, readFixture(version).dump);
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await database.drop();
  });
  return { client, databaseUrl: database.url };
}

async function isBlockingAnotherConnection(client: pg.Client) {
  const { rows } = await client.query(
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
  );
  return rows.length > 0;
}

const earlierVersions = listFixtureVersions().filter(
  (version) => version < listMigrations().at(-1).version,
);

test.each(earlierVersions)(
  'migrates format version %s without deadlocking a command of the running release',
  async (version) => {
    const { client, databaseUrl } = await connectToFixture(version);
    await client.query('begin; select from groups for no key update');

    const migration = migrateDatabase(databaseUrl, pino({ level: 'warn' }));
    await waitUntil(() => isBlockingAnotherConnection(client));
    const command = client.query('update payments set state = state; commit');

    expect(await Promise.allSettled([migration, command])).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
    ]);
  },
);
