import {
  createClaimedPayment,
  GATEWAY_SECRET,
  importStatement,
  receiveCredit,
  searchCredits,
} from '@chit/test/factories/bank-credits.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import {
  createGroupWithDues,
  createInitiatedPayment,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { transferTicket } from '@chit/test/factories/service-requests.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { getPayment } from '../../payments/get-payment.ts';

const server = await setUpTestServer({ gatewaySecret: GATEWAY_SECRET });
const operator = await getDefaultOperator(server);
const { group } = await createGroupWithDues(server, {
  vacantCount: 46,
  subscribers: [
    await createSubscriber(server, { name: 'Padmavathi Sundaram' }),
    await createSubscriber(server, { role: 'operator' }),
  ],
});
const [namedMember, payingOperator, member, otherMember] = group.members;

function assignCredit(credit, { membershipId }, paymentId?: string) {
  return operator.api.post(`/operator/bank-credits/${credit.id}/assign`, {
    membershipId,
    paymentId,
  });
}

describe('likely payers', () => {
  test('include the holder of a truncated name, with her amount due', async () => {
    const credit = await receiveCredit(server, {
      amountPaise: 8_500_00,
      text: 'NEFT-PADMAVATHI SUND-SBI',
    });

    expect(credit.likelyPayers).toMatchObject([
      { membershipId: namedMember.membershipId, paymentId: null, signals: ['Name', 'Amount'] },
    ]);
  });

  test('rank a saved UPI address above a name', async () => {
    await server.database
      .updateTable('users')
      .set({ upiAddress: 'shop42@okhdfcbank' })
      .where('id', '=', member.userId)
      .execute();

    await importStatement(server, [
      { amountPaise: 700_00, text: 'UPI/PADMAVATHI SUNDARAM/shop42@okh' },
    ]);

    const [credit] = await searchCredits(server, 'shop42');
    expect(credit.likelyPayers).toMatchObject([
      { userId: member.userId, signals: ['UpiAddress'] },
      { userId: namedMember.userId, signals: ['Name'] },
    ]);
  });

  test('include the payment of a truncated reference', async () => {
    const payment = await createPendingPayment(server, member, { amountPaise: 110_00 });

    const credit = await receiveCredit(server, {
      amountPaise: 110_00,
      text: payment.reference.slice(0, 6),
    });

    expect(credit.likelyPayers).toMatchObject([{ paymentId: payment.id }]);
  });

  test('include both payments that claim one UTR', async () => {
    const { payment, line } = await createClaimedPayment(server, member, 120_00);
    const otherPayment = await createPendingPayment(server, otherMember, {
      amountPaise: 120_00,
      claimedBankReference: line.bankReference,
    });

    const credit = await receiveCredit(server, line);

    expect(credit).toMatchObject({
      reviewReason: 'SeveralClaims',
      likelyPayers: [{ paymentId: payment.id }, { paymentId: otherPayment.id }],
    });
  });

  test('are empty when only a common amount agrees', async () => {
    const credit = await receiveCredit(server, { amountPaise: 8_500_00 });

    expect(credit).toMatchObject({ reviewReason: 'NoMatch', likelyPayers: [] });
  });

  test('include the only ticket that owes the amount', async () => {
    await assignCredit(await receiveCredit(server, { amountPaise: 1_234_00 }), payingOperator);

    const credit = await receiveCredit(server, { amountPaise: 7_266_00 });

    expect(credit.likelyPayers).toMatchObject([
      { userId: payingOperator.userId, signals: ['Amount'] },
    ]);
  });
});

describe('assignment', () => {
  test('confirms a payment for the amount that arrived', async () => {
    const { payment, line } = await createClaimedPayment(server, member, 200_00);
    const credit = await receiveCredit(server, { ...line, amountPaise: 150_00 });

    await assignCredit(credit, member, payment.id);

    expect(await getPayment(server.context, payment.id)).toMatchObject({
      state: 'Confirmed',
      amountPaise: 150_00,
      bankReference: line.bankReference,
      confirmedBy: operator.userId,
    });
  });

  test('records a payment for a ticket that has started none', async () => {
    const credit = await receiveCredit(server, { amountPaise: 210_00 });

    const { data } = await assignCredit(credit, member);

    expect(await getPayment(server.context, data.id)).toMatchObject({
      state: 'Confirmed',
      amountPaise: 210_00,
      userId: member.userId,
    });
  });

  test("confirms the ticket's Pending payment of the same amount", async () => {
    const payment = await createPendingPayment(server, member, { amountPaise: 220_00 });
    const credit = await receiveCredit(server, { amountPaise: 220_00 });

    const { data } = await assignCredit(credit, member);

    expect(data.id).toBe(payment.id);
  });

  test("credits the holder, not a previous holder's unconfirmed payment", async () => {
    const { member: previousHolder } = await createGroupWithDues(server);
    await createInitiatedPayment(server, previousHolder, { amountPaise: 225_00 });
    await createConfirmedPayment(server, previousHolder.membershipId);
    const holder = await transferTicket(server, previousHolder, await createSubscriber(server));
    const credit = await receiveCredit(server, { amountPaise: 225_00 });

    const { data } = await assignCredit(credit, holder);

    expect((await getPayment(server.context, data.id)).userId).toBe(holder.userId);
  });

  test('gives a credit to one of two concurrent requests', async () => {
    const credit = await receiveCredit(server, { amountPaise: 230_00 });

    const responses = await Promise.all([
      assignCredit(credit, member),
      assignCredit(credit, otherMember),
    ]);

    expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
  });

  test('refuses a second credit with a posted UTR and amount', async () => {
    const { line } = await createClaimedPayment(server, member, 240_00);
    await receiveCredit(server, line);
    const duplicate = await receiveCredit(server, line);

    const response = await assignCredit(duplicate, otherMember);

    expect(response.error.code).toBe('BANK_REFERENCE_USED');
  });

  test('refuses a payment of another ticket', async () => {
    const payment = await createPendingPayment(server, member, { amountPaise: 245_00 });
    const credit = await receiveCredit(server, { amountPaise: 245_00 });

    const response = await assignCredit(credit, otherMember, payment.id);

    expect(response.error.code).toBe('NOT_FOUND');
  });

  test('refuses a credit above the chit value', async () => {
    const credit = await receiveCredit(server, { amountPaise: 5_00_000_01 });

    const response = await assignCredit(credit, member);

    expect(response.error.code).toBe('PAYMENT_TOO_LARGE');
  });

  test("refuses an operator's own ticket", async () => {
    const { id } = await receiveCredit(server, { amountPaise: 250_00 });
    const { api, membershipId } = payingOperator;

    const response = await api.post(`/operator/bank-credits/${id}/assign`, { membershipId });

    expect(response.error.code).toBe('SELF_APPROVAL');
  });
});

describe('an ignored credit', () => {
  async function createIgnoredCredit() {
    const credit = await receiveCredit(server, { amountPaise: 300_00 });
    await operator.api.post(`/operator/bank-credits/${credit.id}/ignore`);
    return credit;
  }

  test('confirms no payment that claims it', async () => {
    const { amountPaise, bankReference } = await createIgnoredCredit();

    const payment = await createPendingPayment(server, member, {
      amountPaise,
      claimedBankReference: bankReference,
    });

    expect(payment.state).toBe('Pending');
  });

  test('returns to the review list when restored', async () => {
    const { id, bankReference } = await createIgnoredCredit();

    const response = await operator.api.post(`/operator/bank-credits/${id}/restore`);

    expect(response.status).toBe(200);
    expect(await searchCredits(server, bankReference)).toMatchObject([{ id }]);
  });
});

test("the operator's home counts the credits under review", async () => {
  await receiveCredit(server, { amountPaise: 400_00 });

  const home = await operator.api.get('/operator/home');

  const { items } = (await operator.api.get('/operator/bank-credits')).data;
  expect(home.data.queues).toContainEqual(
    expect.objectContaining({ type: 'BankCredits', count: items.length }),
  );
});
