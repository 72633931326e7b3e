import { readTable } from '../../../spreadsheets/read-table.ts';
import { parseStatementTable, type BankStatement } from './parse-statement-table.ts';
import { STATEMENT_LAYOUT } from './statement-layout.ts';

/**
 * Reads a bank's statement or a payment provider's transaction report, in file order.
 * Rejects with an `ApiError` if the file as a whole is unreadable or ambiguous.
 */
export async function readBankStatement(bytes: Uint8Array): Promise<BankStatement> {
  return parseStatementTable(await readTable(bytes, STATEMENT_LAYOUT));
}
