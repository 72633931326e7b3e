import {
  createClaimedPayment,
  GATEWAY_SECRET,
  importStatement,
  receiveCredit,
  searchCredits,
} from '@chit/test/factories/bank-credits.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { claimBankReference } from '../payments/report-payment.ts';
import { reversePayment } from '../payments/reverse-payment.ts';

const server = await setUpTestServer({ gatewaySecret: GATEWAY_SECRET });
const operator = await getDefaultOperator(server);
const { group } = await createGroupWithDues(server, {
  subscribers: [await createSubscriber(server, { role: 'operator' })],
});
const [payingOperator, member] = group.members;
const amountPaise = 100_00;

function createPayment(claimedBankReference?: string) {
  return createPendingPayment(server, member, { amountPaise, claimedBankReference });
}

describe('a UTR added later', () => {
  test('confirms the payment with a stored credit', async () => {
    const { bankReference } = await receiveCredit(server, { amountPaise });

    const payment = await createPayment(bankReference);

    expect(payment).toMatchObject({ state: 'Confirmed', bankReference, confirmedBy: null });
  });

  test('does not confirm with a credit of another amount', async () => {
    const { bankReference } = await receiveCredit(server, { amountPaise: 99_00 });

    expect(await createPayment(bankReference)).toMatchObject({ state: 'Pending' });
  });

  test('does not confirm a second payment with one credit', async () => {
    const { bankReference } = await receiveCredit(server, { amountPaise });
    await createPayment(bankReference);

    expect(await createPayment(bankReference)).toMatchObject({ state: 'Pending' });
  });

  test("does not confirm an operator's payment with a row that she imported", async () => {
    const { payment, line } = await createClaimedPayment(server, payingOperator);
    await importStatement(server, [line], payingOperator);

    await claimBankReference(server.context, payingOperator, payment.id, line.bankReference);

    expect(await searchCredits(server, line.bankReference)).toMatchObject([
      { reviewReason: 'OwnPayment' },
    ]);
  });
});

describe('a manual confirmation', () => {
  test('takes its credit off the review list', async () => {
    const { bankReference } = await receiveCredit(server, { amountPaise });

    const { id } = await confirmAsOperator(server, await createPayment(), { bankReference });

    expect(await searchCredits(server, bankReference, 'Matched')).toMatchObject([
      { payment: { id } },
    ]);
  });

  test('makes its later statement row already known', async () => {
    const { bankReference } = await confirmAsOperator(server, await createPayment());

    const result = await importStatement(server, [{ bankReference, amountPaise }]);

    expect(result).toMatchObject({ knownCount: 1, matchedCount: 0, reviewCount: 0 });
  });

  test('of a cheque takes the row with its number off the review list', async () => {
    await importStatement(server, [{ text: 'BY CLG CHQ 0000412907 CANARA', amountPaise }]);
    const cheque = { method: 'Cheque', chequeNumber: '412907', chequeBankName: 'Canara Bank' };

    const { id } = await confirmAsOperator(server, await createPayment(), cheque);

    expect(await searchCredits(server, 'CANARA', 'Matched')).toMatchObject([{ payment: { id } }]);
  });

  test('of a cheque makes the row with its number in the cheque column already known', async () => {
    const cheque = { method: 'Cheque', chequeNumber: '000518', chequeBankName: 'Canara Bank' };
    await confirmAsOperator(server, await createPayment(), cheque);

    const result = await importStatement(server, [
      { text: 'BY CLEARING', chequeNumber: '0000000000000518', amountPaise },
    ]);

    expect(result).toMatchObject({ knownCount: 1, reviewCount: 0 });
  });

  test('refuses either number of a posted row that has two possible references', async () => {
    const { reference } = await createPayment();
    await importStatement(server, [
      { text: `TRF 111122223333 444455556666 ${reference}`, amountPaise },
    ]);

    const confirmation = confirmAsOperator(server, await createPayment(), {
      bankReference: '444455556666',
    });

    await expect(confirmation).rejects.toMatchObject({ code: 'BANK_REFERENCE_USED' });
  });
});

describe('a reversal', () => {
  async function createReleasedCredit() {
    const credit = await receiveCredit(server, { amountPaise });
    const payment = await createPayment(credit.bankReference);
    await reversePayment(server.context, operator, payment.id, 'Wrong payer');
    return credit;
  }

  test('returns the credit to review, where a new claim does not take it', async () => {
    const { bankReference } = await createReleasedCredit();

    await createPayment(bankReference);

    expect(await searchCredits(server, bankReference)).toMatchObject([
      { reviewReason: 'Reversed' },
    ]);
  });

  test('lets an operator assign the credit again', async () => {
    const { id } = await createReleasedCredit();

    const response = await operator.api.post(`/operator/bank-credits/${id}/assign`, {
      membershipId: member.membershipId,
    });

    expect(response.status).toBe(200);
  });
});
