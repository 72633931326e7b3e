import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Logger } from 'pino';

import { installJobQueue } from '../jobs/job-queue.ts';
import { JOBS } from '../modules/jobs.ts';
import { connectDatabase } from './connect-database.ts';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations and creates the job queues. Concurrent runs wait on a lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const database = connectDatabase({ databaseUrl, databasePoolSize: 1, logger });
  try {
    const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error !== undefined) throw new Error('database migration failed', { cause: error });
    logger.info(`applied ${results.length} database migrations`);
  } finally {
    await database.destroy();
  }
  await installJobQueue(databaseUrl, JOBS);
}
