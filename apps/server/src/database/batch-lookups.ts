import { sql, type CompiledQuery, type Expression } from 'kysely';

import { batchCalls, type DatabaseContext } from './batch-calls.ts';

type Arguments<Name extends string> = Record<Name, Expression<string>>;

function buildArguments<Name extends string>(types: Record<Name, 'uuid' | 'date'>) {
  const entries = Object.entries<string>(types).map(([name, type]) => [
    name,
    sql`(call.input ->> ${sql.lit(name)})::${sql.raw(type)}`,
  ]);
  return Object.fromEntries(entries) as Arguments<Name>;
}

/**
 * Turns a query for one row into a function whose concurrent calls share one statement. `types`
 * gives the SQL type of each argument. `buildQuery` runs once, and must bind no parameter.
 */
export function batchLookups<Name extends string, Row>(
  types: Record<Name, 'uuid' | 'date'>,
  buildQuery: (context: DatabaseContext, input: Arguments<Name>) => Expression<Row>,
) {
  let statement: CompiledQuery<Row & { callNumber: number }> | undefined;

  return batchCalls<Record<Name, string | null>, Row | undefined>(async (context, inputs) => {
    statement ??= sql<Row & { callNumber: number }>`
      select call.call_number, result.*
      from jsonb_array_elements($1) with ordinality as call (input, call_number),
      lateral (select * from ${buildQuery(context, buildArguments(types))} as lookup limit 1) as result
    `.compile(context.database);
    const parameters = [JSON.stringify(inputs)];
    const { rows } = await context.database.executeQuery<Row & { callNumber: number }>({
      ...statement,
      parameters,
    });

    const rowsByCallNumber = new Map(rows.map((row) => [row.callNumber, row]));
    return inputs.map((_, index) => rowsByCallNumber.get(index + 1));
  });
}
