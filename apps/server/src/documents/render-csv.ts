import { formatDecimalRupees } from '@chit/domain';
import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null | { amountPaise: number };

/** An amount is passed as a number, because formula escaping turns the string '-500.00' into text. */
function toCsvValue(cell: CsvCell): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  return Number(formatDecimalRupees(cell.amountPaise));
}

/** Writes amounts in rupees. Without the byte order mark, Excel misreads Indic scripts. */
export function renderCsv(
  headers: readonly string[],
  rows: readonly (readonly CsvCell[])[],
): Buffer {
  const records = [headers, ...rows.map((row) => row.map(toCsvValue))];
  return Buffer.from(
    stringify(records, {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      // A spreadsheet also ends a row at a lone CR or LF, which would let text start a new cell.
      quoted_match: /[\r\n]/,
    }),
  );
}
