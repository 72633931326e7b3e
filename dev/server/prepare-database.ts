import { closeContext } from '@chit/server/context.ts';
import { migrateDatabase } from '@chit/server/database/migrate-database.ts';
import pg from 'pg';
import type { Logger } from 'pino';

import { getDatabaseName, getDatabaseUrl, runAsAdministrator } from './database-server.ts';
import { createManualClock } from './manual-clock.ts';
import { openDevContext } from './open-dev-context.ts';
import { seedDatabase } from './seed/seed.ts';

async function migrateAndSeed(databaseName: string, logger: Logger): Promise<void> {
  const databaseUrl = getDatabaseUrl(databaseName);
  await migrateDatabase(databaseUrl, logger);

  const clock = createManualClock(new Date());
  const context = await openDevContext({
    databaseUrl,
    clock,
    logger: logger.child({}, { level: 'warn' }),
    hasWorkers: false,
  });
  try {
    const user = await context.database
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (user !== undefined) return;
    logger.info('Creating the demo data');
    await seedDatabase(context, clock);
  } finally {
    await closeContext(context);
  }
}

/** Creates the database of DATABASE_URL if it is absent, migrates it, and seeds it if it is empty. */
export function prepareDatabase(logger: Logger): Promise<void> {
  return runAsAdministrator(async (client) => {
    const name = getDatabaseName();
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 1) return migrateAndSeed(name, logger);

    // Renamed once complete, so that an interrupted first run leaves no half-seeded database.
    const draftName = `${name}_seed_draft`;
    const draftIdentifier = pg.escapeIdentifier(draftName);
    await client.query(`drop database if exists ${draftIdentifier} with (force)`);
    await client.query(`create database ${draftIdentifier}`);
    await migrateAndSeed(draftName, logger);
    await client.query(`alter database ${draftIdentifier} rename to ${pg.escapeIdentifier(name)}`);
  });
}
