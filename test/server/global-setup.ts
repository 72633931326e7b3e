import { randomBytes } from 'node:crypto';

import { runAsAdministrator } from '@chit/dev-server/database-server.ts';
import type { TestProject } from 'vitest/node';

function dropDatabases(namePrefix: string) {
  return runAsAdministrator(async (client) => {
    const { rows } = await client.query(
      'select datname from pg_database where starts_with(datname, $1)',
      [namePrefix],
    );
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
  });
}

/** Each worker keeps one database for all its files. They are dropped when the run ends. */
export default function setUpRun(project: TestProject) {
  const namePrefix = `chit_test_${randomBytes(6).toString('hex')}`;
  project.provide('workerDatabasePrefix', namePrefix);
  return () => dropDatabases(namePrefix);
}
