import { sql } from 'kysely';

/** The sum of `column`: 0 for no rows, and cast because PostgreSQL sums int8 to numeric. */
export function buildPaiseSum(column: string) {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)::int8`;
}
