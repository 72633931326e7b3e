import {
  hasCreditSign,
  isBlankCell,
  parseSignedAmountCell,
} from '../../../spreadsheets/number-cell.ts';
import type { CellProblemCode } from '../../../spreadsheets/table.ts';
import type { StatementCells, StatementColumn } from './statement-layout.ts';

const CREDIT_DIRECTION = /^(c|cr|credit|credited|deposit)\.?$/i;
const DEBIT_DIRECTION = /^(d|dr|db|debit|debited|withdrawal)\.?$/i;
const OUTGOING_REPORT_TYPE = /refund|payout|settlement|chargeback|reversal|adjustment|fee/i;
const SUCCESS_STATUS =
  /^((txn|transaction|payment)[ _])?(success|successful|succeeded|captured|completed?|settled|posted|paid|credited|received)\.?$/i;
const NON_SUCCESS_STATUS =
  /fail|unsuccessful|pending|declined|rejected|cancel|expired|^refunded|reversed|created|initiated|authori[sz]ed|processing|dropped|timed? ?out/i;

export interface InvalidCell {
  column: StatementColumn;
  code: CellProblemCode;
}

/**
 * Returns the paise that the row credits: 0 for a debit or an unsuccessful transfer.
 * `hasNegativeAmounts` tells whether the file marks its debits with a minus sign.
 */
export function readCreditAmount(
  cells: StatementCells,
  hasNegativeAmounts: boolean,
): number | InvalidCell {
  if (NON_SUCCESS_STATUS.test(cells.status ?? '')) return 0;
  const amount =
    cells.credit === undefined
      ? readAmountColumn(cells, hasNegativeAmounts)
      : readCreditColumn(cells);
  if (amount !== 0 && cells.status !== undefined && !SUCCESS_STATUS.test(cells.status)) {
    return { column: 'status', code: 'CELL_STATUS_UNKNOWN' };
  }
  return amount;
}

function readCreditColumn(cells: StatementCells): number | InvalidCell {
  if (cells.debit !== undefined && isBlankCell(cells.debit) && isBlankCell(cells.credit)) {
    return { column: 'credit', code: 'CELL_EMPTY' };
  }
  const creditPaise = parseSignedAmountCell(cells.credit);
  const debitPaise = parseSignedAmountCell(cells.debit);
  if (creditPaise === null) return { column: 'credit', code: 'CELL_AMOUNT_INVALID' };
  if (debitPaise === null) return { column: 'debit', code: 'CELL_AMOUNT_INVALID' };
  if (creditPaise < 0 || (creditPaise > 0 && debitPaise !== 0)) {
    return { column: 'credit', code: 'CELL_DIRECTION_UNKNOWN' };
  }
  return creditPaise;
}

function readAmountColumn(
  cells: StatementCells,
  hasNegativeAmounts: boolean,
): number | InvalidCell {
  const direction = cells.direction ?? cells.type ?? '';
  const isProviderReport = cells.status !== undefined && cells.direction === undefined;
  if (DEBIT_DIRECTION.test(direction)) return 0;
  if (isProviderReport && OUTGOING_REPORT_TYPE.test(direction)) return 0;

  if (isBlankCell(cells.amount)) return { column: 'amount', code: 'CELL_EMPTY' };
  const amountPaise = parseSignedAmountCell(cells.amount);
  if (amountPaise === null) return { column: 'amount', code: 'CELL_AMOUNT_INVALID' };

  if (CREDIT_DIRECTION.test(direction)) {
    return amountPaise < 0 ? { column: 'amount', code: 'CELL_DIRECTION_UNKNOWN' } : amountPaise;
  }
  if (amountPaise <= 0) return 0;
  if (cells.direction !== undefined) return { column: 'direction', code: 'CELL_DIRECTION_UNKNOWN' };
  const isCredit = isProviderReport || hasNegativeAmounts || hasCreditSign(cells.amount);
  return isCredit ? amountPaise : { column: 'amount', code: 'CELL_DIRECTION_UNKNOWN' };
}
