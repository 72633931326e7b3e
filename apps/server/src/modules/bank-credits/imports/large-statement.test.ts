import { importStatement } from '@chit/test/factories/bank-credits.ts';
import { createBankReference } from '@chit/test/factories/money.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { generateReference } from '../../payments/payment-reference.ts';

const ROW_COUNT = 2000;
const AMOUNT_PAISE = 50_00;

const server = await setUpTestServer();
const { group } = await createGroupWithDues(server);

function insertPendingPayments(paymentCount: number) {
  const payments = Array.from({ length: paymentCount }, (_, index) => {
    const { membershipId, userId } = group.members[index % group.members.length];
    return {
      groupId: group.id,
      membershipId,
      userId,
      reference: generateReference(),
      claimedBankReference: createBankReference(),
      method: 'Upi',
      state: 'Pending',
      quotedPaise: AMOUNT_PAISE,
      amountPaise: AMOUNT_PAISE,
      createdAt: server.clock.getTime(),
      expiresAt: server.clock.getTime(),
    };
  });
  return server.database.insertInto('payments').values(payments).returningAll().execute();
}

async function listPostedPaymentIds() {
  const postings = await server.database
    .selectFrom('ledgerTransactions')
    .innerJoin('payments', 'payments.id', 'sourceId')
    .select('payments.id')
    .where('amountPaise', '=', AMOUNT_PAISE)
    .execute();
  return postings.map(({ id }) => id).toSorted();
}

const paymentsByUtr = await insertPendingPayments(100);
const paymentsByReference = await insertPendingPayments(100);
const paymentsWithOtherAmount = await insertPendingPayments(50);
// These share only their amount with the statement's rows.
await insertPendingPayments(200);

const relatedLines = [
  ...paymentsByUtr.map((payment) => ({ bankReference: payment.claimedBankReference })),
  ...paymentsByReference.map((payment) => ({ text: `PAYER/${payment.reference}` })),
  ...paymentsWithOtherAmount.map((payment) => ({
    text: payment.reference,
    amountPaise: AMOUNT_PAISE + 1,
  })),
];
const rowsPerRelatedLine = ROW_COUNT / relatedLines.length;
const lines = Array.from({ length: ROW_COUNT }, (_, index) => ({
  bankReference: createBankReference(),
  amountPaise: AMOUNT_PAISE,
  ...(index % rowsPerRelatedLine === 0 && relatedLines[index / rowsPerRelatedLine]),
}));
const expectedIds = [...paymentsByUtr, ...paymentsByReference].map(({ id }) => id).toSorted();
const firstResult = await importStatement(server, lines);

test('a 2,000-row statement confirms exactly the payments with a matching reference and amount', async () => {
  expect(firstResult).toMatchObject({ state: 'Completed', matchedCount: 200, reviewCount: 1800 });
  expect(await listPostedPaymentIds()).toEqual(expectedIds);
});

test('a second import of the statement stores and confirms nothing', async () => {
  const result = await importStatement(server, lines);

  expect(result).toMatchObject({ matchedCount: 0, reviewCount: 0, knownCount: ROW_COUNT });
  expect(await listPostedPaymentIds()).toEqual(expectedIds);
});
