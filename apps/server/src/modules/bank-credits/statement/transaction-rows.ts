import { parseDateCell } from '../../../spreadsheets/date-cell.ts';
import { iterateCooperatively } from '../../../spreadsheets/iterate-cooperatively.ts';
import { isBlankCell, parseSignedAmountCell } from '../../../spreadsheets/number-cell.ts';
import { isSummaryLabel } from '../../../spreadsheets/summary-label.ts';
import { hasReferenceFormat } from './bank-references.ts';
import type { StatementCells, StatementRow } from './statement-layout.ts';

export const MAXIMUM_NARRATION_LENGTH = 1_000;

const DATE_PREFIX = /^\W{0,2}\d{1,4}[-/. ]\w{1,9}[-/. ]\d{2,4}/;
/** The start of a footer such as "Generated On:", whose values can be in any column. */
const FIELD_LABEL = /^[a-z][a-z .]*:/i;
const FOOTER_TEXT =
  /^[-*=_]{3}|^page \d|^legend|end of (the )?(statement|report)|(computer|system).generated/i;

/**
 * Returns the rows that are, or could be, transactions, each with its wrapped narration joined.
 * Only summaries and rows of plain text are omitted, so that a damaged transaction is reported.
 */
export async function listTransactionRows(rows: StatementRow[]): Promise<StatementRow[]> {
  const transactionRows: StatementRow[] = [];
  let currentCells: StatementCells | null = null;
  let isBelowSummaryHeadings = false;

  for await (const row of iterateCooperatively(rows)) {
    const isSummary = hasSummaryLabel(row) || (isBelowSummaryHeadings && hasOnlyAmounts(row));
    if (!isSummary && isPossibleTransaction(row)) {
      currentCells = { ...row.cells };
      transactionRows.push({ ...row, cells: currentCells });
    } else if (!isSummary && currentCells && isNarrationContinuation(row)) {
      appendNarration(currentCells, row.cells);
    } else if (!isDivider(row)) {
      currentCells = null;
    }
    isBelowSummaryHeadings = hasSummaryHeadings(row);
  }
  return transactionRows;
}

function listAmountCells({ cells }: StatementRow): string[] {
  return [cells.credit ?? '', cells.debit ?? '', cells.amount ?? ''].filter(
    (cell) => !isBlankCell(cell),
  );
}

function hasSummaryLabel({ cells, firstCell }: StatementRow): boolean {
  const label = [firstCell, cells.narration].find(isSummaryLabel);
  if (label === undefined) return false;
  if (parseDateCell(cells.date ?? '') === null) return true;
  // Banks date their opening balance. A dated "Total", or any label in a report, is a payer's note.
  return cells.status === undefined && !/total|summary|\d{12}/i.test(label);
}

/** True for a row such as "Opening Balance, Debits, Credits", whose figures are in the next row. */
function hasSummaryHeadings(row: StatementRow): boolean {
  return (
    listAmountCells(row).some((cell) => /^[a-z]\D+$/i.test(cell)) && !isPossibleTransaction(row)
  );
}

function hasOnlyAmounts({ cells }: StatementRow): boolean {
  return Object.values(cells).every((cell) => parseSignedAmountCell(cell) !== null);
}

function isDivider({ firstCell }: StatementRow): boolean {
  return /^[-*=_]+$/.test(firstCell);
}

function isPossibleTransaction(row: StatementRow): boolean {
  const { date = '', ...otherCells } = row.cells;
  if (FIELD_LABEL.test(date)) return false;
  // A footer such as "Page 1 of 2" can be in an amount column.
  if (listAmountCells(row).some((cell) => /[1-9]/.test(cell) && !/^[a-z]{4}/i.test(cell))) {
    return true;
  }
  if (parseDateCell(date) !== null) {
    // A date alone, or beside a page number, is the time of the export.
    return Object.values(otherCells).some((cell) => cell !== '' && !FOOTER_TEXT.test(cell));
  }
  return DATE_PREFIX.test(date) || hasShiftedDate(row);
}

function hasShiftedDate({ cells, overflowCell }: StatementRow): boolean {
  return overflowCell !== undefined && Object.values(cells).some((cell) => DATE_PREFIX.test(cell));
}

function isNarrationContinuation({ cells, firstCell }: StatementRow): boolean {
  return (
    cells.date === '' &&
    firstCell === (cells.narration ?? cells.note) &&
    !FOOTER_TEXT.test(firstCell)
  );
}

function appendNarration(cells: StatementCells, continuationCells: StatementCells): void {
  const column = cells.narration === undefined ? 'note' : 'narration';
  const start = cells[column] ?? '';
  // The row is reported as too long, so further lines would only cost time.
  if (start.length > MAXIMUM_NARRATION_LENGTH) return;
  cells[column] = joinWrappedLines(start, continuationCells[column] ?? '');
}

/** Banks wrap at a fixed width, so a line can end inside a reference or a UPI address. */
function joinWrappedLines(start: string, end: string): string {
  const lastToken = start.split(/\W/).at(-1) ?? '';
  const firstToken = end.split(/\W/)[0] ?? '';
  if (lastToken === '' || firstToken === '') return start + end;
  if (hasReferenceFormat(lastToken) || hasReferenceFormat(firstToken)) return `${start} ${end}`;
  const isInsideToken = hasReferenceFormat(lastToken + firstToken) || /^[\w.]+@/.test(end);
  return isInsideToken ? start + end : `${start} ${end}`;
}
