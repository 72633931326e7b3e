/** Writes the fixture of the checked-out release. It needs `pg_dump` on PATH. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { sql } from 'kysely';

import type { TestUser } from '../../factories/users.ts';
import { createTestServer, type TestServer } from '../../server/test-server.ts';
import { populateDatabase } from './populate-database.ts';
import {
  FIXTURE_SECRETS,
  listMigrationHashes,
  listMigrations,
  writeFixture,
} from './release-fixture.ts';

/** No row of these tables outlives its transaction. */
const TRANSIENT_TABLES = ['stale_groups'];

const SUBSCRIBER_PATHS = [
  '/me',
  '/me/bank-account',
  '/dashboard',
  '/chits',
  '/payments',
  '/ledger',
  '/alerts',
  '/explore/vacancies',
  '/explore/vacancy-count',
];
const OPERATOR_PATHS = [
  '/operator/home?branch=all',
  '/operator/company',
  '/operator/groups',
  '/operator/unscheduled-groups',
  '/operator/auctions?filter=unsettled',
  '/operator/auctions?filter=closed',
  '/operator/payments',
  '/operator/payments?state=Confirmed',
  '/operator/prizes',
  '/operator/prizes?stage=Paid',
  '/operator/refunds?state=Due',
  '/operator/refunds?state=Deferred',
  '/operator/refunds?state=Paid',
  '/operator/defaulters',
  '/operator/arrears-totals',
  '/operator/service-requests',
  '/operator/bank-credits',
  '/operator/statement-imports',
  '/operator/kyc',
  '/operator/audit-entries',
  '/operator/audit-entries?topic=Payouts',
];

async function requireRowsInEveryTable({ database }: TestServer) {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${TRANSIENT_TABLES})
  `.execute(database);
  const emptyTableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(database);
    if (rows.length === 0) emptyTableNames.push(name);
  }
  assert.ok(emptyTableNames.length === 0, `populateDatabase wrote no row to ${emptyTableNames}`);
}

/** No migration creates the libraries' tables, so those are dumped with their definitions. */
function dumpDatabase({ context }: TestServer) {
  const [databaseUrl] = context.databaseUrl.split('?');
  const commonOptions = [
    '--no-owner',
    '--no-privileges',
    '--column-inserts',
    '--rows-per-insert=10000',
  ];
  const selections = [
    ['--data-only', '--schema=public', '--exclude-table=kysely_*'],
    ['--table=kysely_*'],
    ['--schema=pgboss'],
  ];
  const script = selections
    .map((selection) =>
      execFileSync('pg_dump', [...commonOptions, ...selection, databaseUrl], { stdio: 'pipe' }),
    )
    .join('');
  // Only psql understands these commands.
  return script.replaceAll(/^\\(un)?restrict .*$/gm, '');
}

async function recordSession({ api, refreshToken }: TestUser, paths: string[]) {
  const responsesByPath = {};
  for (const path of paths) {
    const { status, data } = await api.get(path);
    assert.equal(status, 200, `GET ${path} returned ${status}`);
    responsesByPath[path] = data;
  }
  return { refreshToken, responsesByPath };
}

const server = await createTestServer({ secrets: FIXTURE_SECRETS });
try {
  const { operator, subscriber, ids } = await populateDatabase(server);
  await requireRowsInEveryTable(server);
  writeFixture(listMigrations().at(-1).version, {
    dump: dumpDatabase(server),
    record: {
      ...ids,
      time: server.clock.getTime(),
      migrationHashes: listMigrationHashes(),
      encryptedFile: server.fileStore.files.get(ids.fileId).toString('base64'),
      operator: await recordSession(operator, OPERATOR_PATHS),
      subscriber: await recordSession(subscriber, SUBSCRIBER_PATHS),
    },
  });
} finally {
  await server.close();
}
