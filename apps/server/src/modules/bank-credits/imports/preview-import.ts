import type { Context } from '../../../context.ts';
import type { ReviewReason } from '../../../database/schema.generated.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import type { Caller } from '../../../security/caller.ts';
import type { CellProblem } from '../../../spreadsheets/table.ts';
import { readFileBytes } from '../../files/file-storage.ts';
import { requireOwnUpload } from '../../files/queries.ts';
import { decideMatch, type Match } from '../matching/decide-match.ts';
import { loadEvidence } from '../matching/load-evidence.ts';
import { readBankStatement } from '../statement/parse-bank-statement.ts';
import { addToImportTotals, BATCH_ROW_COUNT } from './import-totals.ts';
import { filterNewRows, identifyRows, type IdentifiedRow } from './known-rows.ts';
import type { StatementImportInput } from './schemas.ts';

interface Prediction {
  outcome: Match['outcome'];
  reviewReason?: ReviewReason;
  paymentId?: string;
}

type PredictedRow = IdentifiedRow & Prediction;

function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield rows.slice(index, index + BATCH_ROW_COUNT);
  }
}

/** `usedPaymentIds` are the payments that earlier rows of the file will have taken. */
function predictOutcome(match: Match, usedPaymentIds: Set<string>): Prediction {
  if (match.outcome === 'Review') return { outcome: 'Review', reviewReason: match.reason };
  if (usedPaymentIds.has(match.paymentId)) {
    return { outcome: 'Review', reviewReason: 'AlreadyPaid' };
  }
  return match;
}

async function predictRows(context: Context, operator: Caller, rows: IdentifiedRow[]) {
  const usedPaymentIds = new Set<string>();
  const predictedRows: PredictedRow[] = [];
  for (const batch of splitIntoBatches(rows)) {
    const newRows = new Set(await filterNewRows(context, batch));
    const getEvidence = await loadEvidence(context, [...newRows]);
    for (const row of batch) {
      const credit = { ...row, importedBy: operator.userId, wasReversed: false };
      const prediction: Prediction = newRows.has(row)
        ? predictOutcome(decideMatch(credit, getEvidence(credit)), usedPaymentIds)
        : { outcome: 'Known' };
      if (prediction.paymentId !== undefined) usedPaymentIds.add(prediction.paymentId);
      predictedRows.push({ ...row, ...prediction });
    }
  }
  return predictedRows;
}

async function insertRows(transaction: Transaction, importId: string, rows: PredictedRow[]) {
  for (const batch of splitIntoBatches(rows)) {
    await transaction.database
      .insertInto('statementRows')
      .values(batch.map((row) => ({ ...row, importId })))
      .execute();
  }
}

async function insertProblems(transaction: Transaction, importId: string, problems: CellProblem[]) {
  for (const batch of splitIntoBatches(problems)) {
    await transaction.database
      .insertInto('unreadableStatementRows')
      .values(batch.map(({ rowNumber, ...problem }) => ({ importId, rowNumber, problem })))
      .execute();
  }
}

/** Stores what importing the file would do, in place of the operator's previous preview. */
export async function previewStatementImport(
  context: Context,
  operator: Caller,
  input: StatementImportInput,
) {
  await requireOwnUpload(context, operator, { fileId: input.fileId, purpose: 'Spreadsheet' });
  const bytes = await readFileBytes(context, input.fileId);
  const { credits, unreadableRows } = await readBankStatement(bytes);
  const rows = await predictRows(context, operator, await identifyRows(credits));
  const dates = [...new Set(credits.map(({ date }) => date))].toSorted();

  return runInTransaction(context, async (transaction) => {
    await transaction.database
      .deleteFrom('statementImports')
      .where('createdBy', '=', operator.userId)
      .where('state', '=', 'Previewed')
      .execute();
    const { id } = await transaction.database
      .insertInto('statementImports')
      .values({
        ...input,
        creditCount: credits.length,
        unreadableCount: unreadableRows.length,
        firstDate: dates.at(0),
        lastDate: dates.at(-1),
        createdBy: operator.userId,
        createdAt: context.clock.getTime(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertRows(transaction, id, rows);
    await insertProblems(transaction, id, unreadableRows);
    await addToImportTotals(transaction, id, rows);
    return { id };
  });
}
