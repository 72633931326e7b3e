import { ApiError } from '../../../errors/api-error.ts';
import { iterateCooperatively } from '../../../spreadsheets/iterate-cooperatively.ts';
import { readTable } from '../../../spreadsheets/read-table.ts';
import { isSummaryLabel } from '../../../spreadsheets/summary-label.ts';
import {
  createCellProblem,
  type CellProblem,
  type Table,
  type TableRow,
} from '../../../spreadsheets/table.ts';
import { GROUP_SHEET_LAYOUT, type GroupSheetColumn } from './group-sheet-layout.ts';
import { parseTicketRow, type ReportProblem, type SheetTicket } from './parse-ticket-row.ts';

export interface GroupSheet {
  /** The rows that have no problem, in file order. */
  tickets: SheetTicket[];
  problems: CellProblem[];
}

/** A further check of each row. It also receives rows with invalid cells, so none hides a problem. */
export type CheckTicket = (ticket: SheetTicket, reportProblem: ReportProblem) => void;

/**
 * Reads a running group's sheet, one ticket a row, and lists the first problem of each cell.
 * Rejects with an `ApiError` if the file as a whole is unreadable or ambiguous.
 */
export async function parseGroupSheet(
  bytes: Uint8Array,
  checkTicket?: CheckTicket,
): Promise<GroupSheet> {
  return parseGroupTable(await readTable(bytes, GROUP_SHEET_LAYOUT), checkTicket);
}

export async function parseGroupTable(
  table: Table<GroupSheetColumn>,
  checkTicket?: CheckTicket,
): Promise<GroupSheet> {
  const tickets: SheetTicket[] = [];
  const problems: CellProblem[] = [];
  const usedValues = { ticketNumber: new Set<number>(), prizedMonthNumber: new Set<number>() };

  for await (const row of iterateCooperatively(table.rows)) {
    if (isSummaryOrNote(row)) continue;
    if (row.overflowCell !== undefined) {
      problems.push(createCellProblem(table.headings, row, 'totalPaid', 'CELL_OUTSIDE_TABLE'));
      continue;
    }

    const invalidColumns = new Set<GroupSheetColumn>();
    const reportProblem: ReportProblem = (column, code) => {
      if (invalidColumns.has(column)) return;
      invalidColumns.add(column);
      const isEmpty = row.cells[column] === '';
      problems.push(createCellProblem(table.headings, row, column, isEmpty ? 'CELL_EMPTY' : code));
    };
    const ticket = parseTicketRow(row, reportProblem);
    for (const column of ['ticketNumber', 'prizedMonthNumber'] as const) {
      const value = ticket[column];
      if (!value) continue;
      if (usedValues[column].has(value)) reportProblem(column, 'CELL_DUPLICATE');
      usedValues[column].add(value);
    }
    checkTicket?.(ticket, reportProblem);
    if (invalidColumns.size === 0) tickets.push(ticket);
  }

  if (tickets.length === 0 && problems.length === 0) {
    throw new ApiError('SPREADSHEET_EMPTY', 'sheet has no ticket rows below its header');
  }
  return { tickets, problems };
}

function isSummaryOrNote({ cells, firstCell }: TableRow<GroupSheetColumn>): boolean {
  const { ticketNumber = '', ...otherCells } = cells;
  if (/^\d/.test(ticketNumber)) return false;
  const hasTicketData = Object.values(otherCells).some((cell) => /[\p{Letter}\d]/u.test(cell));
  return !hasTicketData || isSummaryLabel(firstCell);
}
