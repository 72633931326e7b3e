// The production parsers without the worker, whose start-up would dominate the tests' run time.
import { parseStatementTable } from '@chit/server/modules/bank-credits/statement/parse-statement-table.ts';
import { STATEMENT_LAYOUT } from '@chit/server/modules/bank-credits/statement/statement-layout.ts';
import { GROUP_SHEET_LAYOUT } from '@chit/server/modules/group-imports/sheet/group-sheet-layout.ts';
import {
  parseGroupTable,
  type CheckTicket,
} from '@chit/server/modules/group-imports/sheet/parse-group-sheet.ts';
import { extractTable } from '@chit/server/spreadsheets/extract-table.ts';

export async function parseStatementFile(bytes: Buffer) {
  return parseStatementTable(extractTable(bytes, STATEMENT_LAYOUT));
}

export async function parseGroupFile(bytes: Buffer, checkTicket?: CheckTicket) {
  return parseGroupTable(extractTable(bytes, GROUP_SHEET_LAYOUT), checkTicket);
}
