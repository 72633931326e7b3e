import type { Context } from '@chit/server/context.ts';
import { sql } from 'kysely';

const TABLE_QUERY = sql<{ name: string; isAppendOnly: boolean }>`
  select relname as name, tgname is not null as is_append_only
  from pg_class left join pg_trigger on tgrelid = pg_class.oid and tgname = 'append_only'
  where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'`;

/** Deletes every row and job. TRUNCATE is slower, because it replaces each table's files. */
export async function clearDatabase({ database }: Context) {
  const { rows: tables } = await TABLE_QUERY.execute(database);
  const buildTriggerStatements = (action: string) =>
    tables
      .filter(({ isAppendOnly }) => isAppendOnly)
      .map(({ name }) => `alter table ${name} ${action} trigger append_only`);
  const deletions = tables.map(({ name }) => `deleted_${name} as (delete from ${name})`);

  const statements = [
    ...buildTriggerStatements('disable'),
    // A single statement, because foreign keys are checked at its end.
    `with ${deletions.join(', ')} delete from pgboss.job`,
    ...buildTriggerStatements('enable'),
  ];
  await sql.raw(statements.join('; ')).execute(database);
}
