import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { Type, type TSchema } from 'typebox';

import { createNullableSchema } from './schemas.ts';

export const DEFAULT_PAGE_SIZE = 30;
const MAXIMUM_PAGE_SIZE = 100;

/** Spread into the `querystring` schema of a list route. */
export const PAGE_PARAMETERS = {
  cursor: Type.Optional(Type.String({ pattern: '^[0-9]{1,15}$' })),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAXIMUM_PAGE_SIZE })),
};

/** The `querystring` schema of a list route that has no filter. */
export const PageQuery = Type.Object(PAGE_PARAMETERS);

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item), nextCursor: createNullableSchema(Type.String()) });
}

/** The number of leading rows that `readPage` needs. A subquery can stop there, before any join. */
export function countRowsToRead({ cursor = '0', limit = DEFAULT_PAGE_SIZE }: PageRequest): number {
  return Number(cursor) + limit + 1;
}

/** Reads one page of a queue or a search. `query` must have a total order. */
export async function readPage<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  { cursor = '0', limit = DEFAULT_PAGE_SIZE }: PageRequest,
) {
  const offset = Number(cursor);
  // The planner takes a bound limit or offset as a tenth of the rows, and so never reuses the plan.
  const remainingRows = offset === 0 ? query : query.offset(offset);
  const rows = await remainingRows.limit(sql.lit(limit + 1)).execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** Reads one page of a log, newest first. Rows appended between two pages shift nothing. */
export async function readLogPage<
  Database,
  Table extends keyof Database,
  Row extends { id: number },
>(
  query: SelectQueryBuilder<Database, Table, Row>,
  idColumn: StringReference<Database, Table>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<Page<Row>> {
  const remainingRows =
    cursor === undefined ? query : query.where(sql<boolean>`${sql.ref(idColumn)} < ${cursor}`);
  const rows = await remainingRows
    .orderBy(idColumn, 'desc')
    // Not a literal: a reused plan would scan the whole log for a filter that few rows match.
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.id) : null };
}
