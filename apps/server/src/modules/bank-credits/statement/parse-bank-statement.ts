import { ApiError } from '../../../errors/api-error.ts';
import { readTable } from '../../../spreadsheets/read-table.ts';
import {
  parseStatementTable,
  type BankStatement,
  type StatementCredit,
} from './parse-statement-table.ts';
import { STATEMENT_LAYOUT } from './statement-layout.ts';

/**
 * Reads a bank's statement or a payment provider's transaction report, in file order.
 * Rejects with an `ApiError` if the file as a whole is unreadable or ambiguous.
 */
export async function readBankStatement(bytes: Uint8Array): Promise<BankStatement> {
  return parseStatementTable(await readTable(bytes, STATEMENT_LAYOUT));
}

/** Resolves to every credit in file order, or rejects with the first unreadable row's problem. */
export async function parseBankStatement(bytes: Uint8Array): Promise<StatementCredit[]> {
  const { credits, unreadableRows } = await readBankStatement(bytes);
  const [problem] = unreadableRows;
  if (!problem) return credits;
  throw new ApiError(
    problem.code,
    `row ${problem.rowNumber}, column "${problem.column}", value "${problem.value}": ${problem.code}`,
    { ...problem },
  );
}
