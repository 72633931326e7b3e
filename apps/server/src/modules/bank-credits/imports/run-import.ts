import type { StatementRowOutcome } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import { ApiError } from '../../../errors/api-error.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import type { Caller } from '../../../security/caller.ts';
import { recordAuditEntry } from '../../audit/record-audit-entry.ts';
import { publishDataChange } from '../../realtime/publish-event.ts';
import { lockBankCredits, selectCredits } from '../get-credit.ts';
import { matchCredits } from '../matching/apply-match.ts';
import { addToImportTotals, BATCH_ROW_COUNT, ZERO_TOTALS } from './import-totals.ts';
import { filterNewRows } from './known-rows.ts';
import { getStatementImport } from './queries.ts';
import { IMPORT_BATCH_QUEUE, type ImportBatchPayload } from './queues.ts';

/** A condition on `statement_rows` or `bank_credits`. */
function buildBatchCondition({ importId, firstRowNumber }: ImportBatchPayload) {
  return sql<boolean>`import_id = ${importId}
    and row_number >= ${firstRowNumber} and row_number < ${firstRowNumber + BATCH_ROW_COUNT}`;
}

/** Queues the batch that starts at the first remaining row, or completes the import. */
async function advanceImport(transaction: Transaction, importId: string): Promise<void> {
  const { firstRowNumber } = await transaction.database
    .selectFrom('statementRows')
    .select(({ fn }) => fn.min<number | null>('rowNumber').as('firstRowNumber'))
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  if (firstRowNumber === null) {
    await transaction.database
      .updateTable('statementImports')
      .set({ state: 'Completed' })
      .where('id', '=', importId)
      .execute();
  } else {
    await enqueueJob(transaction, IMPORT_BATCH_QUEUE, { importId, firstRowNumber });
  }
  await publishDataChange(transaction);
}

/** Only the operator who uploaded the file starts it, so its rows have a single importer. */
export function startStatementImport(context: Context, operator: Caller, importId: string) {
  return runInTransaction(context, async (transaction) => {
    const { createdBy, fileName, creditCount } = await getStatementImport(transaction, importId);
    if (createdBy !== operator.userId) {
      throw new ApiError('FORBIDDEN', `statement import ${importId} belongs to another operator`);
    }
    await transaction.database
      .updateTable('statementImports')
      .set({ ...ZERO_TOTALS, state: 'Running' })
      .where('id', '=', importId)
      .where('state', '=', 'Previewed')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('ALREADY_HANDLED', `statement import ${importId} has already started`),
      );
    await recordAuditEntry(transaction, operator, {
      action: 'statementImported',
      parameters: { fileName, creditCount },
    });
    await advanceImport(transaction, importId);
    return { id: importId };
  });
}

async function storeNewCredits(transaction: Transaction, batch: ImportBatchPayload): Promise<void> {
  const { createdBy } = await getStatementImport(transaction, batch.importId);
  await lockBankCredits(transaction);
  const rows = await transaction.database
    .selectFrom('statementRows')
    .selectAll()
    .where(buildBatchCondition(batch))
    .execute();
  const newRows = await filterNewRows(transaction, rows);
  const columns = sql`import_id, row_number, date, amount_paise, bank_references, narration,
    cheque_number, payer_upi_address, balance_paise, transfer_key`;
  await sql`
    insert into bank_credits (${columns}, imported_by, created_at)
    select ${columns}, ${createdBy}, ${transaction.clock.getTime()} from statement_rows
    where ${buildBatchCondition(batch)}
      and row_number = any(${newRows.map(({ rowNumber }) => rowNumber)})
  `.execute(transaction.database);
}

/** A row that stored no credit is absent from the result. */
async function getOutcomesByRowNumber(context: Context, batch: ImportBatchPayload) {
  const { rows } = await sql<{ rowNumber: number; outcome: StatementRowOutcome }>`
    select row_number, case
      when payment_id is null then 'Review'
      when (select confirmed_by from payments where id = payment_id) is null then 'Matched'
      else 'Known'
    end as outcome
    from bank_credits where ${buildBatchCondition(batch)}
  `.execute(context.database);
  return new Map(rows.map(({ rowNumber, outcome }) => [rowNumber, outcome]));
}

async function completeBatch(transaction: Transaction, batch: ImportBatchPayload): Promise<void> {
  const rows = await transaction.database
    .deleteFrom('statementRows')
    .where(buildBatchCondition(batch))
    .returning(['rowNumber', 'amountPaise'])
    .execute();
  // Another delivery of this job has counted the batch and queued the next.
  if (rows.length === 0) return;

  const outcomes = await getOutcomesByRowNumber(transaction, batch);
  const results = rows.map((row) => ({ ...row, outcome: outcomes.get(row.rowNumber) ?? 'Known' }));
  await addToImportTotals(transaction, batch.importId, results);
  await advanceImport(transaction, batch.importId);
}

/** Each of the three steps is idempotent, so a retry resumes wherever a process stopped. */
export async function importBatch(context: Context, batch: ImportBatchPayload): Promise<void> {
  await runInTransaction(context, (transaction) => storeNewCredits(transaction, batch));
  const credits = await selectCredits(context)
    .where(buildBatchCondition(batch))
    .orderBy('rowNumber')
    .execute();
  await matchCredits(context, credits);
  await runInTransaction(context, (transaction) => completeBatch(transaction, batch));
}
