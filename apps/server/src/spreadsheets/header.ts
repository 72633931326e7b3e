import { ApiError } from '../errors/api-error.ts';
import type { TableLayout } from './table.ts';

const WORD_REPLACEMENTS = new Map(
  Object.entries({
    amt: 'amount',
    bal: 'balance',
    chq: 'cheque',
    cr: 'credit',
    dat: 'date',
    dr: 'debit',
    dt: 'date',
    no: 'number',
    num: 'number',
    ref: 'reference',
    tran: 'transaction',
    trans: 'transaction',
    txn: 'transaction',
    // Currency suffixes, as in "Amount (in Rs.)".
    in: '',
    inr: '',
    rs: '',
  }),
);

/** Gives "Deposit Amt.", "DEPOSIT_AMOUNT" and "Deposit Amount (INR )" the same key. */
function normalizeColumnName(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z]+/);
  return words
    .map((word) => WORD_REPLACEMENTS.get(word) ?? word)
    .join('')
    .replace(/s$/, '');
}

/** Recognizes the header rows of one layout. */
export class HeaderMatcher {
  readonly #layout: TableLayout<string>;
  readonly #namesByColumn: Map<string, string[]>;

  constructor(layout: TableLayout<string>) {
    this.#layout = layout;
    this.#namesByColumn = new Map(
      Object.entries(layout.columnNames).map(([column, names]) => [
        column,
        names.map(normalizeColumnName),
      ]),
    );
  }

  isHeader(cells: string[]): boolean {
    // Called for every row of a file, most of which are rejected here: no column name has a digit.
    const textCells = cells.filter((cell) => cell !== '' && !/\d/.test(cell));
    if (this.#layout.requiredColumnSets.every(({ length }) => textCells.length < length)) {
      return false;
    }

    const headings = textCells.map(normalizeColumnName);
    return this.#layout.requiredColumnSets.some((columns) =>
      columns.every((column) => this.#findIndexes(headings, column).length > 0),
    );
  }

  /** Returns the required columns that are absent from the row most similar to a header. */
  listMissingColumnNames(rows: string[][]): string[] {
    const missingColumnSets = rows.flatMap((cells) => {
      const headings = cells.map(normalizeColumnName);
      return this.#layout.requiredColumnSets.map((columns) =>
        columns.filter((column) => this.#findIndexes(headings, column).length === 0),
      );
    });
    const smallestSet = missingColumnSets.reduce((smallest, columns) =>
      columns.length < smallest.length ? columns : smallest,
    );
    return smallestSet.map((column) => this.#layout.columnNames[column]?.[0] ?? column);
  }

  /** Returns the cell index of each column that the header has. */
  locateColumns(headerCells: string[]): Map<string, number> {
    const headings = headerCells.map(normalizeColumnName);
    const indexByColumn = new Map<string, number>();
    for (const column of this.#namesByColumn.keys()) {
      const [index, duplicateIndex] = this.#findPreferredIndexes(headings, column);
      if (duplicateIndex !== undefined) {
        throw new ApiError('SPREADSHEET_COLUMN_REPEATED', `header repeats column ${column}`, {
          column: headerCells[duplicateIndex] ?? column,
        });
      }
      if (index !== undefined) indexByColumn.set(column, index);
    }
    return indexByColumn;
  }

  #findPreferredIndexes(headings: string[], column: string): number[] {
    const indexes = this.#findIndexes(headings, column);
    const adjacentColumn = this.#layout.adjacentColumns?.[column];
    const [anchorIndex] = adjacentColumn ? this.#findIndexes(headings, adjacentColumn) : [];
    if (anchorIndex === undefined) return indexes;
    const adjacentIndex = [anchorIndex + 1, anchorIndex - 1].find((index) =>
      indexes.includes(index),
    );
    return adjacentIndex === undefined ? indexes : [adjacentIndex];
  }

  #findIndexes(headings: string[], column: string): number[] {
    const name = this.#namesByColumn.get(column)?.find((candidate) => headings.includes(candidate));
    if (name === undefined) return [];
    return headings.flatMap((heading, index) => (heading === name ? [index] : []));
  }
}
