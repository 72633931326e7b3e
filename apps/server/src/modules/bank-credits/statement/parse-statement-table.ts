import { ApiError } from '../../../errors/api-error.ts';
import { detectDateOrder, parseDateCell } from '../../../spreadsheets/date-cell.ts';
import { iterateCooperatively } from '../../../spreadsheets/iterate-cooperatively.ts';
import {
  isBlankCell,
  isScientificNotation,
  parseSignedAmountCell,
} from '../../../spreadsheets/number-cell.ts';
import { createCellProblem, type CellProblem, type Table } from '../../../spreadsheets/table.ts';
import { findBankReferences, findChequeNumber } from './bank-references.ts';
import { readCreditAmount, type InvalidCell } from './credit-amount.ts';
import type { StatementCells, StatementColumn, StatementRow } from './statement-layout.ts';
import { listTransactionRows, MAXIMUM_NARRATION_LENGTH } from './transaction-rows.ts';
import { findUpiAddress } from './upi-address.ts';

export interface StatementCredit {
  rowNumber: number;
  /** 'YYYY-MM-DD'. */
  date: string;
  amountPaise: number;
  /** In upper case, most trustworthy first. Empty for a credit such as a cash deposit. */
  bankReferences: string[];
  /** From the cheque or reference column. */
  chequeNumber: string | null;
  narration: string;
  payerUpiAddress: string | null;
  /** Negative when the account is overdrawn. */
  balancePaise: number | null;
}

export interface BankStatement {
  credits: StatementCredit[];
  /** The first problem of each row that could be a credit. */
  unreadableRows: CellProblem[];
}

export async function parseStatementTable(table: Table<StatementColumn>): Promise<BankStatement> {
  const rows = await listTransactionRows(table.rows);
  await assertDayFirstDates(rows);
  const hasNegativeAmounts = rows.some((row) => /^-\d/.test(row.cells.amount ?? ''));
  const truncatedRow = findTruncatedRow(rows);

  const statement: BankStatement = { credits: [], unreadableRows: listCreditsAboveHeader(table) };
  for await (const row of iterateCooperatively(rows)) {
    const result = parseCreditRow(row, hasNegativeAmounts);
    if (result === null) continue;
    if ('code' in result) {
      statement.unreadableRows.push(
        createCellProblem(table.headings, row, result.column, result.code),
      );
    } else if (row === truncatedRow) {
      statement.unreadableRows.push(
        createCellProblem(table.headings, row, 'balance', 'CELL_EMPTY'),
      );
    } else {
      statement.credits.push(result);
    }
  }
  return statement;
}

/**
 * A date such as 01/13/2027 means that the file's 01/02/2027 would be misread, unless another
 * date proves the file to be day first. Then only that row is invalid.
 */
async function assertDayFirstDates(rows: StatementRow[]): Promise<void> {
  let monthFirstCell: { rowNumber: number; value: string } | undefined;
  for await (const { rowNumber, cells } of iterateCooperatively(rows)) {
    const value = cells.date ?? '';
    const dateOrder = detectDateOrder(value);
    if (dateOrder === 'dayFirst') return;
    if (dateOrder === 'monthFirst') monthFirstCell ??= { rowNumber, value };
  }
  if (!monthFirstCell) return;
  throw new ApiError(
    'SPREADSHEET_DATES_MONTH_FIRST',
    `date "${monthFirstCell.value}" in row ${monthFirstCell.rowNumber} is month first; expected day first`,
    monthFirstCell,
  );
}

/** Returns null for a row that credits nothing. */
function parseCreditRow(
  { rowNumber, cells, overflowCell }: StatementRow,
  hasNegativeAmounts: boolean,
): StatementCredit | InvalidCell | null {
  if (overflowCell !== undefined) return { column: 'date', code: 'CELL_OUTSIDE_TABLE' };
  const amountPaise = readCreditAmount(cells, hasNegativeAmounts);
  if (typeof amountPaise !== 'number') return amountPaise;
  if (amountPaise === 0) return null;

  if (!cells.date) return { column: 'date', code: 'CELL_EMPTY' };
  const date = parseDateCell(cells.date);
  if (date === null) return { column: 'date', code: 'CELL_DATE_INVALID' };

  const balancePaise = parseSignedAmountCell(cells.balance);
  if (balancePaise === null) return { column: 'balance', code: 'CELL_AMOUNT_INVALID' };

  const narration = buildNarration(cells);
  if (narration.length > MAXIMUM_NARRATION_LENGTH) {
    return { column: 'narration', code: 'CELL_TOO_LONG' };
  }

  const bankReferences = findBankReferences(cells, narration, date);
  const damagedColumn = bankReferences.length === 0 ? findDamagedReferenceColumn(cells) : undefined;
  if (damagedColumn) return { column: damagedColumn, code: 'CELL_DIGITS_LOST' };

  return {
    rowNumber,
    date,
    amountPaise,
    bankReferences,
    chequeNumber: findChequeNumber(cells),
    narration,
    payerUpiAddress: findUpiAddress(cells.payerUpiAddress, narration),
    balancePaise: isBlankCell(cells.balance) ? null : balancePaise,
  };
}

/** A credit needs a narration or a reference here, so that a row of balances is not reported. */
function listCreditsAboveHeader({ headings, titleRows }: Table<StatementColumn>): CellProblem[] {
  const creditRows = titleRows.filter((row) => {
    const result = parseCreditRow(row, true);
    if (result === null || 'code' in result) return false;
    return result.bankReferences.length > 0 || /[a-z]/i.test(result.narration);
  });
  return creditRows.map((row) => createCellProblem(headings, row, 'date', 'CELL_ABOVE_HEADER'));
}

/** A note beside a bank's narration was added by a person, and must not change the credit. */
function buildNarration({ narration, payerName, note, status }: StatementCells): string {
  if (narration !== undefined && status === undefined) return narration;
  return [narration, payerName, note].filter((text) => !isBlankCell(text)).join(' / ');
}

/** An interrupted download can end inside the last amount, before that row's balance. */
function findTruncatedRow(rows: StatementRow[]): StatementRow | undefined {
  const firstIndex = rows.findIndex((row) => row.cells.balance === '');
  return firstIndex > 0 && firstIndex === rows.length - 1 ? rows[firstIndex] : undefined;
}

/** Excel saves a 12-digit reference in scientific notation, or without its leading zeros. */
function findDamagedReferenceColumn(cells: StatementCells): StatementColumn | undefined {
  if (/^[1-9]\d{8,10}$/.test(cells.utr ?? '')) return 'utr';
  return (['utr', 'reference', 'narration'] as const).find((column) =>
    isScientificNotation(cells[column]),
  );
}
