import { formatDecimalRupees } from '@chit/domain';
import { stringify } from 'csv-stringify/sync';

/** Without it, Excel misreads Indic scripts. */
const BYTE_ORDER_MARK = Buffer.from('\uFEFF');

export type CsvCell = string | number | null | { amountPaise: number };

/** An amount is passed as a number, because formula escaping turns the string '-500.00' into text. */
function toCsvValue(cell: CsvCell): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  return Number(formatDecimalRupees(cell.amountPaise));
}

/** Writes amounts in rupees. The result continues a file that `renderCsv` began. */
export function renderCsvRows(rows: readonly (readonly CsvCell[])[]): Buffer {
  const records = rows.map((row) => row.map(toCsvValue));
  return Buffer.from(
    stringify(records, {
      escape_formulas: true,
      record_delimiter: 'windows',
      // A spreadsheet also ends a row at a lone CR or LF, which would let text start a new cell.
      quoted_match: /[\r\n]/,
    }),
  );
}

export function renderCsv(
  headers: readonly string[],
  rows: readonly (readonly CsvCell[])[],
): Buffer {
  return Buffer.concat([BYTE_ORDER_MARK, renderCsvRows([headers, ...rows])]);
}
