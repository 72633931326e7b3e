import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getDatabaseUrl, runAsAdministrator } from '@chit/dev-server/database-server.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@chit/server/database/migrate-database.ts';
import { JOBS } from '@chit/server/modules/jobs.ts';
import type pg from 'pg';
import { getConstructionPlans } from 'pg-boss';
import { pino } from 'pino';

/** The name changes with the schema, so a template is reused until a migration or queue changes. */
function getTemplateName() {
  const migrations = readdirSync(MIGRATIONS_DIRECTORY).map((fileName) =>
    readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
  );
  const schema = JSON.stringify([migrations, JOBS, getConstructionPlans()]);
  return `chit_template_${hash('sha256', schema).slice(0, 12)}`;
}

async function ensureTemplate(client: pg.Client) {
  const name = getTemplateName();
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    // Renamed once complete, so that an interrupted run leaves no half-migrated template.
    await client.query(`drop database if exists ${name}_draft with (force)`);
    await client.query(`create database ${name}_draft`);
    await migrateDatabase(getDatabaseUrl(`${name}_draft`), pino({ level: 'warn' }));
    await client.query(`alter database ${name}_draft rename to ${name}`);
  }
  await client.query('select pg_advisory_unlock_all()');
  return name;
}

/** Creates a database of its own on the server at DATABASE_URL, migrated unless `isEmpty`. */
export async function createTestDatabase({ isEmpty = false, namePrefix = 'chit_test' } = {}) {
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  await runAsAdministrator(async (client) => {
    const templateName = isEmpty ? 'template0' : await ensureTemplate(client);
    await client.query(`create database ${name} template ${templateName}`);
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => runAsAdministrator((client) => client.query(`drop database ${name} with (force)`)),
  };
}
