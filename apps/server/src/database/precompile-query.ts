import type { Compilable, CompiledQuery } from 'kysely';

import type { Context } from '../context.ts';

export type DatabaseContext = Pick<Context, 'database'>;

/**
 * For the statements of a bid, which cost more to build than to send. `buildQuery` runs once, with
 * each value's name in place of the value, so it must bind every value unchanged and no other.
 */
export function precompileQuery<Values extends Record<string, string | null>, Row>(
  buildQuery: (context: DatabaseContext, values: Values) => Compilable<Row>,
) {
  let template: CompiledQuery<Row> | undefined;

  return async function executeQuery(context: DatabaseContext, values: Values): Promise<Row[]> {
    if (template === undefined) {
      const names = Object.fromEntries(Object.keys(values).map((name) => [name, name]));
      template = buildQuery(context, names as Values).compile();
    }
    const parameters = template.parameters.map((name) => {
      const value = values[String(name)];
      if (value === undefined)
        throw new TypeError(`parameter ${String(name)} is not a key of values`);
      return value;
    });
    const { rows } = await context.database.executeQuery<Row>({ ...template, parameters });
    return rows;
  };
}
