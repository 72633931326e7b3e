import {
  createClaimedPayment,
  importStatement,
  previewStatement,
  searchCredits,
} from '@chit/test/factories/bank-credits.ts';
import { createBankReference } from '@chit/test/factories/money.ts';
import { createGroupWithDues, listPaymentEntries } from '@chit/test/factories/payments.ts';
import { createOperator, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { waitUntilBlocked } from '@chit/test/server/wait-until-blocked.ts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { runInTransaction } from '../../../database/transaction.ts';
import { getPayment } from '../../payments/get-payment.ts';
import { importBatch } from './run-import.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
const { member } = await createGroupWithDues(server);

const createClaim = () => createClaimedPayment(server, member, 100_00);

async function startImport(importer, lines) {
  const { id } = await previewStatement(importer, lines);
  await importer.api.post(`/operator/statement-imports/${id}/confirm`);
  return { importId: id, firstRowNumber: 2 };
}

async function getImport({ importId }) {
  return (await operator.api.get(`/operator/statement-imports/${importId}`)).data;
}

describe('preview', () => {
  test('predicts each outcome and posts nothing', async () => {
    const { payment, line } = await createClaim();
    const secondTransfer = {
      ...line,
      bankReference: createBankReference(),
      text: payment.reference,
    };

    const preview = await previewStatement(operator, [line, secondTransfer]);

    expect(preview).toMatchObject({ matchedCount: 1, matchedPaise: 100_00, reviewCount: 1 });
    expect(await getPayment(server.context, payment.id)).toMatchObject({ state: 'Pending' });
  });

  test('lists an unreadable row with its row number', async () => {
    const lines = [{ amountPaise: 100 }, { amountPaise: 200, date: '32/01/2027' }];
    const { id } = await previewStatement(operator, lines);

    const { data } = await operator.api.get(`/operator/statement-imports/${id}/unreadable-rows`);

    expect(data.items).toEqual([
      { rowNumber: 3, column: 'Date', value: '32/01/2027', code: 'CELL_DATE_INVALID' },
    ]);
  });

  test('cannot be confirmed by another operator', async () => {
    const { id } = await previewStatement(await createOperator(server), [{ amountPaise: 100 }]);

    const response = await operator.api.post(`/operator/statement-imports/${id}/confirm`);

    expect(response.error.code).toBe('FORBIDDEN');
  });
});

describe('deduplication', () => {
  test('stores only the additional one of two identical deposits in an overlapping file', async () => {
    const deposit = { text: 'CASH DEPOSIT ADYAR', amountPaise: 8_500_00 };
    await importStatement(server, [deposit]);

    const result = await importStatement(server, [deposit, deposit]);

    expect(result).toMatchObject({ knownCount: 1, reviewCount: 1 });
    expect(await searchCredits(server, 'ADYAR')).toHaveLength(2);
  });

  test('keeps deposits from two files that differ only in the running balance', async () => {
    const deposit = { text: 'CASH DEPOSIT SALEM', amountPaise: 8_500_00 };
    await importStatement(server, [{ ...deposit, balancePaise: 8_500_00 }]);

    await importStatement(server, [{ ...deposit, balancePaise: 17_000_00 }]);

    expect(await searchCredits(server, 'SALEM')).toHaveLength(2);
  });

  test('keeps a credit whose reference and amount recur a month later', async () => {
    const line = { bankReference: createBankReference(), amountPaise: 8_500_00 };
    await importStatement(server, [{ ...line, date: '09/12/2026' }]);

    await importStatement(server, [line]);

    expect(await searchCredits(server, line.bankReference)).toHaveLength(2);
  });

  test('recognizes a credit that an uncommitted import has stored', async () => {
    const line = { bankReference: createBankReference(), amountPaise: 8_500_00 };
    const firstBatch = await startImport(operator, [line]);
    const secondBatch = await startImport(operator, [line]);

    const { secondImport } = await runInTransaction(server.context, async (transaction) => {
      await importBatch(transaction, firstBatch);
      const secondImport = importBatch(server.context, secondBatch);
      await waitUntilBlocked(server);
      return { secondImport };
    });
    await secondImport;

    expect(await searchCredits(server, line.bankReference)).toHaveLength(1);
  });

  test('posts once when two operators import the same file at once', async () => {
    const { payment, line } = await createClaim();
    const importers = [operator, await createOperator(server)];
    const batches = await Promise.all(importers.map((importer) => startImport(importer, [line])));

    await Promise.all(batches.map((batch) => importBatch(server.context, batch)));

    expect(await listPaymentEntries(server, payment.id)).toHaveLength(2);
    expect(await searchCredits(server, line.bankReference)).toEqual([]);
  });
});

describe('batch job', () => {
  test('counts a batch once when its job is delivered twice', async () => {
    const batch = await startImport(operator, [(await createClaim()).line]);

    await Promise.all([importBatch(server.context, batch), importBatch(server.context, batch)]);

    expect(await getImport(batch)).toMatchObject({
      state: 'Completed',
      matchedCount: 1,
      knownCount: 0,
    });
  });

  test('resumes after a failure between two confirmations', async () => {
    const claims = [await createClaim(), await createClaim()];
    const batch = await startImport(
      operator,
      claims.map(({ line }) => line),
    );
    const credits = server.database.schema.alterTable('bankCredits');
    await credits
      .addCheckConstraint('fault', sql`payment_id <> ${sql.lit(claims[1].payment.id)}`)
      .execute();
    await expect(importBatch(server.context, batch)).rejects.toThrow('constraint "fault"');
    await credits.dropConstraint('fault').execute();

    await importBatch(server.context, batch);

    expect(await getImport(batch)).toMatchObject({
      state: 'Completed',
      matchedCount: 2,
      knownCount: 0,
    });
  });
});
