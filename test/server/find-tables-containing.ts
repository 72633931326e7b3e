import { sql } from 'kysely';

import type { TestServer } from './test-server.ts';

/** Returns the tables in which any column contains `text`, as text or as unencrypted bytes. */
export async function findTablesContaining({ database }: TestServer, text: string) {
  const hex = Buffer.from(text).toString('hex');
  const tableNames: string[] = [];
  for (const { schema, name } of await database.withoutPlugins().introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} as table_row
      where strpos(table_row::text, ${text}) > 0 or strpos(table_row::text, ${hex}) > 0
    `.execute(database.withoutPlugins());
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
