import { isUtf8 } from 'node:buffer';

import { read, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { ApiError } from '../errors/api-error.ts';
import { createRowLimitError, MAXIMUM_ROW_COUNT } from './limits.ts';

/** SheetJS stops at this row. The margin is for title, header and blank rows. */
const LAST_READ_ROW_NUMBER = MAXIMUM_ROW_COUNT + 1_000;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Non-blank rows only. */
  rows: SheetRow[];
}

/** Blocks the thread, and a corrupt file can exhaust its heap: call it in a worker. */
export function readSheets(bytes: Buffer, separator: string | undefined): Sheet[] {
  const workbook = readWorkbook(bytes, separator);
  if (workbook.SheetNames.length === 0) {
    throw new ApiError('SPREADSHEET_CORRUPT', 'workbook has no readable sheet');
  }
  return workbook.SheetNames.map((name) => {
    // SheetJS lists a sheet that it failed to parse, but omits its content.
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new ApiError('SPREADSHEET_CORRUPT', `sheet "${name}" failed to parse`);
    return { name, rows: listRows(worksheet) };
  });
}

function readWorkbook(bytes: Buffer, separator: string | undefined): WorkBook {
  // SheetJS's own UTF-8 option corrupts text that starts with a byte order mark.
  const isText = isUtf8(bytes);
  try {
    return read(isText ? new TextDecoder().decode(bytes) : bytes, {
      type: isText ? 'string' : 'buffer',
      FS: separator,
      // Without `raw`, text dates are read month first and references lose leading zeros.
      raw: true,
      dense: true,
      cellDates: true,
      cellHTML: false,
      cellText: false,
      sheetRows: LAST_READ_ROW_NUMBER,
    });
  } catch (error) {
    const reason = String(error);
    const isEncrypted = /password|encrypt/i.test(reason);
    throw new ApiError(
      isEncrypted ? 'SPREADSHEET_PASSWORD_PROTECTED' : 'SPREADSHEET_CORRUPT',
      `workbook failed to parse: ${reason}`,
    );
  }
}

function listRows(worksheet: WorkSheet): SheetRow[] {
  // `!fullref` is the range before `sheetRows` truncated it.
  const range = utils.decode_range(String(worksheet['!fullref'] ?? worksheet['!ref'] ?? 'A1'));
  if (range.e.r + 1 >= LAST_READ_ROW_NUMBER) throw createRowLimitError();

  // Both levels are sparse arrays, in which an index is the position in the sheet.
  const cellRows: (CellObject | undefined)[][] = worksheet['!data'] ?? [];
  return cellRows
    .map((cellObjects, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: Array.from(cellObjects, formatCell),
    }))
    .filter((row) => row.cells.some((cell) => cell !== ''));
}

function formatCell(cell: CellObject | undefined): string {
  // The value of an error cell is a numeric code, which would pass for an amount.
  if (cell?.t === 'e') return '#ERROR!';
  const value = cell?.v;
  if (value === undefined) return cell?.f === undefined ? '' : `=${cell.f}`;
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? '#ERROR!' : value.toISOString().slice(0, 10);
  }
  // Excel shows 15 significant digits, which hides binary floating-point error.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return unwrapText(String(value));
}

/** Removes invisible characters, and the `="…"` or `'…` with which exports mark a cell as text. */
function unwrapText(text: string): string {
  return text
    .replace(/[\0\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'([^']*)'?$/, '$1')
    .trim();
}
