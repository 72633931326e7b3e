import { ApiError } from '../errors/api-error.ts';
import { HeaderMatcher } from './header.ts';
import { createRowLimitError, MAXIMUM_ROW_COUNT } from './limits.ts';
import { readSheets, type Sheet, type SheetRow } from './read-sheets.ts';
import type { Cells, Table, TableLayout, TableRow } from './table.ts';

const SEPARATORS = [',', '\t', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 200;
const HEADER_SEARCH_BYTES = 64 * 1024;
const MAXIMUM_CELL_LENGTH = 5_000;

/** The synchronous part of `readTable`, which runs it in a worker. */
export function extractTable(bytes: Buffer, layout: TableLayout<string>): Table<string> {
  const matcher = new HeaderMatcher(layout);
  const separator = findSeparator(bytes, matcher);
  const { header, titleRows, bodyRows } = selectSheet(readSheets(bytes, separator), matcher);
  if (bodyRows.length > MAXIMUM_ROW_COUNT) throw createRowLimitError();

  let indexByColumn = matcher.locateColumns(header.cells);
  let columnCount = countColumns(header);
  const table: Table<string> = {
    headings: selectCells(header, indexByColumn),
    titleRows: titleRows.map((row) => buildTableRow(row, indexByColumn)),
    rows: [],
  };
  for (const row of bodyRows) {
    // A repeated header may order its columns differently, as when two exports are concatenated.
    if (matcher.isHeader(row.cells)) {
      indexByColumn = matcher.locateColumns(row.cells);
      columnCount = countColumns(row);
      continue;
    }
    assertCellBoundaries(row, separator, columnCount);
    table.rows.push({
      ...buildTableRow(row, indexByColumn),
      overflowCell: separator ? row.cells.slice(columnCount).find(Boolean) : undefined,
    });
  }
  return table;
}

/**
 * Returns the separator of the header line, or undefined if the file is not delimited text.
 * SheetJS would choose the most frequent one, and amounts such as 1,42,750 make that the comma.
 */
function findSeparator(bytes: Buffer, matcher: HeaderMatcher): string | undefined {
  // Without its NUL bytes, an English header in UTF-16 is ASCII.
  const text = bytes.toString('latin1', 0, HEADER_SEARCH_BYTES).replaceAll('\0', '');
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  return SEPARATORS.find((separator) =>
    lines.some((line) => matcher.isHeader(line.split(separator))),
  );
}

function selectSheet(
  sheets: Sheet[],
  matcher: HeaderMatcher,
): { header: SheetRow; titleRows: SheetRow[]; bodyRows: SheetRow[] } {
  const candidates = sheets.flatMap(({ name, rows }) => {
    const header = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .find((row) => matcher.isHeader(row.cells));
    if (!header) return [];
    const index = rows.indexOf(header);
    return [{ name, header, titleRows: rows.slice(0, index), bodyRows: rows.slice(index + 1) }];
  });
  const populatedCandidates = candidates.filter(({ bodyRows }) => bodyRows.length > 0);
  const selected = populatedCandidates[0] ?? candidates[0];
  if (!selected) throw createMissingHeaderError(sheets, matcher);

  const matchingSheets = [
    selected,
    ...populatedCandidates,
    ...sheets.filter((sheet) => isContinuationSheet(sheet, selected.header)),
  ];
  const matchingNames = [...new Set(matchingSheets.map(({ name }) => name))];
  if (matchingNames.length === 1) return selected;
  const sheetNames = matchingNames.join(', ');
  throw new ApiError('SPREADSHEET_SHEET_AMBIGUOUS', `sheets ${sheetNames} all match the layout`, {
    sheetNames,
  });
}

/** PDF converters write each page to its own sheet, with the header on the first only. */
function isContinuationSheet({ rows: [firstRow] }: Sheet, header: SheetRow): boolean {
  if (!firstRow || countColumns(firstRow) !== countColumns(header)) return false;
  return firstRow.cells.some((cell) => /^\d/.test(cell));
}

function createMissingHeaderError(sheets: Sheet[], matcher: HeaderMatcher): ApiError {
  const rows = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells),
  );
  if (rows.length === 0) {
    return new ApiError('SPREADSHEET_EMPTY', 'file is empty: every row is blank');
  }
  // SheetJS reads any unrecognized binary format as text.
  if (rows.flat().some((cell) => /(?!\s)\p{Control}/u.test(cell))) {
    return new ApiError('SPREADSHEET_CORRUPT', 'file is corrupt or in an unknown binary format');
  }
  const columnNames = matcher.listMissingColumnNames(rows).join(', ');
  return new ApiError('SPREADSHEET_COLUMNS_MISSING', `header row lacks columns: ${columnNames}`, {
    columnNames,
  });
}

/** Refuses the whole file, because the rows that such a cell absorbed have no row numbers. */
function assertCellBoundaries(
  { rowNumber, cells }: SheetRow,
  separator: string | undefined,
  columnCount: number,
): void {
  const isMalformed = cells.some(
    (cell) =>
      cell.length > MAXIMUM_CELL_LENGTH ||
      (separator !== undefined && hasUnclosedQuote(cell, separator, columnCount)),
  );
  if (!isMalformed) return;
  throw new ApiError(
    'SPREADSHEET_ROW_MALFORMED',
    `row ${rowNumber} has an unclosed quote or a cell over ${MAXIMUM_CELL_LENGTH} characters`,
    { rowNumber },
  );
}

/** After an unclosed quote, SheetJS reads the following cells and lines as one cell. */
function hasUnclosedQuote(cell: string, separator: string, columnCount: number): boolean {
  if (cell.includes(`${separator}"`)) return true;
  if (!/[\r\n]/.test(cell)) return false;
  // A comma in a multi-line address or disclaimer is followed by a space and a word.
  const fields = cell.split(separator).filter((field) => !/^\s\p{Letter}/u.test(field));
  return cell.startsWith('"') || fields.length >= columnCount;
}

function countColumns(header: SheetRow): number {
  return header.cells.findLastIndex(Boolean) + 1;
}

function buildTableRow(row: SheetRow, indexByColumn: Map<string, number>): TableRow<string> {
  return {
    rowNumber: row.rowNumber,
    cells: selectCells(row, indexByColumn),
    firstCell: row.cells.find(Boolean) ?? '',
  };
}

function selectCells(row: SheetRow, indexByColumn: Map<string, number>): Cells<string> {
  const cells: Cells<string> = {};
  for (const [column, index] of indexByColumn) {
    cells[column] = (row.cells[index] ?? '').replace(/\s+/g, ' ');
  }
  return cells;
}
