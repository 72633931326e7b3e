import { MAXIMUM_EXPORT_ROW_COUNT } from '@chit/domain';
import { sql, type Expression } from 'kysely';

import type { Context } from '../../../context.ts';
import { readSnapshot } from '../../../database/transaction.ts';
import { renderCsv, renderCsvRows, type CsvCell } from '../../../documents/render-csv.ts';
import { ApiError } from '../../../errors/api-error.ts';

const BATCH_ROW_COUNT = 100;

export type Column<Row> = [header: string, getCell: (row: Row) => CsvCell];

/** Reads `query` through a cursor, so that the event loop is free between small batches. */
export function renderQueryAsCsv<Row>(
  context: Context,
  query: Expression<Row>,
  columns: Column<NoInfer<Row>>[],
): Promise<Buffer> {
  return readSnapshot(context, async ({ database }) => {
    // By default a cursor is planned to return its first rows soonest, not all of them.
    await sql`set local cursor_tuple_fraction = 1`.execute(database);
    await sql`declare export_rows no scroll cursor for ${query}`.execute(database);
    const fetchStatement = sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from export_rows`;

    const headers = columns.map(([header]) => header);
    const chunks = [renderCsv(headers, [])];
    let rowCount = 0;
    while (rowCount <= MAXIMUM_EXPORT_ROW_COUNT) {
      const { rows } = await fetchStatement.execute(database);
      if (rows.length === 0) return Buffer.concat(chunks);
      chunks.push(renderCsvRows(rows.map((row) => columns.map(([, getCell]) => getCell(row)))));
      rowCount += rows.length;
    }
    throw new ApiError('EXPORT_TOO_LARGE', `rowCount exceeds ${MAXIMUM_EXPORT_ROW_COUNT}`);
  });
}
