import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from './connect-database.ts';
import { MAXIMUM_STATEMENTS_PER_CONNECTION } from './prepare-statements.ts';

const server = await setUpTestServer();

function openSingleConnection() {
  const database = connectDatabase({ ...server.context, databasePoolSize: 1 });
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database) {
  const { rows } = await sql`table pg_prepared_statements`.execute(database);
  return rows.map(({ statement }) => statement);
}

test('prepares a repeated statement once', async () => {
  const database = openSingleConnection();

  await sql`select ${1}::integer`.execute(database);
  await sql`select ${2}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select $1::integer']);
});

test('replaces a connection that has reached its limit of statements', async () => {
  const database = openSingleConnection();

  for (let index = 0; index < MAXIMUM_STATEMENTS_PER_CONNECTION; index += 1) {
    await sql`select ${1}::integer + ${sql.lit(index)}`.execute(database);
  }

  expect(await listPreparedStatements(database)).toEqual([]);
});

test('recovers after a migration changes the columns of a prepared statement', async () => {
  const database = openSingleConnection();
  const readSample = () => sql`select * from samples where id = ${1}`.execute(database);
  await sql`create table samples as select 1 as id`.execute(database);
  await readSample();

  await sql`alter table samples add column label text`.execute(database);
  await expect(readSample()).rejects.toThrow('cached plan must not change result type');

  expect((await readSample()).rows).toEqual([{ id: 1, label: null }]);
});

test('prepares a query that has no parameter', async () => {
  const database = openSingleConnection();

  await sql`select 1`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select 1']);
});
