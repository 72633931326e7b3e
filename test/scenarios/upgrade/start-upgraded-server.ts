import { migrateDatabase } from '@chit/server/database/migrate-database.ts';
import { verifyEncryptionKey } from '@chit/server/security/verify-encryption-key.ts';
import pg from 'pg';
import { pino } from 'pino';

import { createApiClient } from '../../server/api-client.ts';
import { createTestDatabase } from '../../server/test-database.ts';
import { createTestServer } from '../../server/test-server.ts';
import { FIXTURE_SECRETS, listMigrations, readFixture } from './release-fixture.ts';

export async function restoreDatabase(databaseUrl: string, fixtureVersion: string, dump: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const migrations = listMigrations().filter(({ version }) => version <= fixtureVersion);
    await client.query(migrations.map(({ statements }) => statements).join('\n'));

    // The dump already holds every row that a trigger would write.
    const { rows } = await client.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const buildTriggerScript = (action: string) =>
      rows
        .map(({ tablename }) => `alter table public.${tablename} ${action} trigger user;`)
        .join('');
    await client.query(`${buildTriggerScript('disable')} ${dump} ${buildTriggerScript('enable')}`);
  } finally {
    await client.end();
  }
}

/** Restores a release's fixture, migrates it, and serves it with the clock at the time of its dump. */
export async function startUpgradedServer(fixtureVersion: string) {
  const { dump, record } = readFixture(fixtureVersion);
  const database = await createTestDatabase({ isEmpty: true });
  await restoreDatabase(database.url, fixtureVersion, dump);
  await migrateDatabase(database.url, pino({ level: 'warn' }));

  const server = await createTestServer({ databaseUrl: database.url, secrets: FIXTURE_SECRETS });
  await verifyEncryptionKey(server.context);
  server.clock.setTime(record.time);
  server.fileStore.files.set(record.fileId, Buffer.from(record.encryptedFile, 'base64'));

  async function resumeSession({ refreshToken }: { refreshToken: string }) {
    const { data } = await server.api.post('/auth/refresh', { refreshToken });
    return createApiClient(server.app, () => data.accessToken);
  }

  return {
    ...server,
    apisByRole: {
      operator: await resumeSession(record.operator),
      subscriber: await resumeSession(record.subscriber),
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
