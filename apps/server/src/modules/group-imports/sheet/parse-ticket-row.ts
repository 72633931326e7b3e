import { MAXIMUM_NAME_LENGTH, parsePhoneNumber } from '@chit/domain';

import {
  isBlankCell,
  isScientificNotation,
  parseAmountCell,
} from '../../../spreadsheets/number-cell.ts';
import type { CellProblemCode, Cells, TableRow } from '../../../spreadsheets/table.ts';
import type { GroupSheetColumn } from './group-sheet-layout.ts';

const FOREMAN_NAME = /^(foreman|company)$|^foreman ?\(|\(foreman\)$/i;
const VACANT_NAME = /^\(?vacant( ticket)?\)?$/i;
/** Saving in a legacy encoding replaces each letter of an Indian script with "?". */
const UNREADABLE_NAME = /\?\?|\uFFFD|\p{Control}|^\P{Letter}*$|^#ERROR!$/u;
const YES = /^(yes|y|true|paid|1)$/i;
const NO = /^(no|n|false|unpaid|not paid|pending|0)$/i;

export type TicketHolder =
  { kind: 'subscriber'; name: string; phone: string } | { kind: 'foreman' } | { kind: 'vacant' };

export interface SheetTicket {
  rowNumber: number;
  ticketNumber: number;
  holder: TicketHolder;
  /** Null, like `discountPaise`, for a ticket that has not won. */
  prizedMonthNumber: number | null;
  discountPaise: number | null;
  isPrizePaid: boolean;
  totalPaidPaise: number;
}

type TicketCells = Cells<GroupSheetColumn>;
export type ReportProblem = (column: GroupSheetColumn, code: CellProblemCode) => void;

/** Reports every invalid cell of the row. The result is valid only if none was reported. */
export function parseTicketRow(
  { rowNumber, cells }: TableRow<GroupSheetColumn>,
  reportProblem: ReportProblem,
): SheetTicket {
  const ticketNumber = parsePositiveInteger(cells.ticketNumber);
  if (ticketNumber === null) reportProblem('ticketNumber', 'CELL_INTEGER_INVALID');
  const holder = parseHolder(cells, reportProblem);
  const prize = parsePrize(cells, holder, reportProblem);

  // A blank is not read as 0, which would put a subscriber in arrears for every month.
  const totalPaidPaise = parseAmountCell(cells.totalPaid);
  if (totalPaidPaise === null || (cells.totalPaid === '' && holder.kind !== 'vacant')) {
    reportProblem('totalPaid', 'CELL_AMOUNT_INVALID');
  }
  return {
    rowNumber,
    ticketNumber: ticketNumber ?? 0,
    holder,
    ...prize,
    totalPaidPaise: totalPaidPaise ?? 0,
  };
}

function parsePositiveInteger(text = ''): number | null {
  return /^0*[1-9]\d{0,3}(\.0*)?$/.test(text) ? Number(text) : null;
}

function parseHolder(
  { name = '', phone: phoneText = '' }: TicketCells,
  reportProblem: ReportProblem,
): TicketHolder {
  if (FOREMAN_NAME.test(name)) return { kind: 'foreman' };
  const isUnnamed = isBlankCell(name) || VACANT_NAME.test(name);
  if (isUnnamed && isBlankCell(phoneText)) return { kind: 'vacant' };

  if (isUnnamed || UNREADABLE_NAME.test(name)) reportProblem('name', 'CELL_NAME_INVALID');
  else if (name.length > MAXIMUM_NAME_LENGTH) reportProblem('name', 'CELL_TOO_LONG');

  const phone = parsePhoneNumber(phoneText);
  if (isScientificNotation(phoneText)) reportProblem('phone', 'CELL_DIGITS_LOST');
  else if (phone === null) reportProblem('phone', 'CELL_PHONE_NUMBER_INVALID');
  return { kind: 'subscriber', name: name.normalize(), phone: phone ?? '' };
}

function parsePrize(
  cells: TicketCells,
  holder: TicketHolder,
  reportProblem: ReportProblem,
): Pick<SheetTicket, 'prizedMonthNumber' | 'discountPaise' | 'isPrizePaid'> {
  const hasPrizedMonth = !isBlankCell(cells.prizedMonthNumber) && cells.prizedMonthNumber !== '0';
  const prizedMonthNumber = parsePositiveInteger(cells.prizedMonthNumber);
  const discountPaise = parseAmountCell(cells.discount);
  const isPrizePaid = YES.test(cells.isPrizePaid ?? '');

  const isPrized = hasPrizedMonth || isPrizePaid || (discountPaise ?? 0) > 0;
  if (isPrized && prizedMonthNumber === null) {
    reportProblem('prizedMonthNumber', 'CELL_INTEGER_INVALID');
  }

  // The foreman's reserved month has no auction, and so no discount.
  const isDiscountRequired = hasPrizedMonth && holder.kind !== 'foreman';
  if (discountPaise === null || (isDiscountRequired && isBlankCell(cells.discount))) {
    reportProblem('discount', 'CELL_AMOUNT_INVALID');
  }

  const isBoolean = isPrizePaid || NO.test(cells.isPrizePaid ?? '');
  if (!isBoolean && (hasPrizedMonth || !isBlankCell(cells.isPrizePaid))) {
    reportProblem('isPrizePaid', 'CELL_BOOLEAN_INVALID');
  }
  return { prizedMonthNumber, discountPaise: isPrized ? discountPaise : null, isPrizePaid };
}
