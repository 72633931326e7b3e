import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { getOutstandingPaise } from '@chit/test/factories/balances.ts';
import { listMemberships } from '@chit/test/factories/groups.ts';
import { createBankReference, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, describe, expect, test } from 'vitest';

import { sumMembershipEntries } from '../ledger/balances.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getPayment } from './get-payment.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

async function setUpPendingPayment(options = {}) {
  const { group, member } = await createGroupWithDues(server, options);
  return { group, member, payment: await createPendingPayment(server, member) };
}

function submitConfirmation(payment, change = {}, { api } = operator) {
  const input = {
    method: 'Upi',
    amountPaise: payment.amountPaise,
    bankReference: createBankReference(),
  };
  return api.post(`/operator/payments/${payment.id}/confirm`, { ...input, ...change });
}

function submitCounterPayment({ membershipId }, input) {
  return operator.api.post(`/operator/memberships/${membershipId}/payments`, {
    method: 'Cash',
    amountPaise: 8_500_00,
    ...input,
  });
}

describe('confirming', () => {
  test('posts eight simultaneous confirmations of one payment once', async () => {
    const { member, payment } = await setUpPendingPayment();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => submitConfirmation(payment)),
    );

    expect(listErrorCodes(responses)).toEqual(Array(7).fill('ALREADY_HANDLED'));
    expect(await sumMembershipEntries(server.context, member.membershipId, ['Instalment'])).toBe(
      10_000_00 + 8_500_00,
    );
    expect(await listAlertTypes(server, member)).toEqual(['paymentConfirmed']);
  });

  test('leaves the rest due when less arrived', async () => {
    const { member, payment } = await setUpPendingPayment();

    await submitConfirmation(payment, { amountPaise: 8_000_00 });

    expect(await getOutstandingPaise(server, member.membershipId)).toBe(500_00);
  });

  test('counts an excess toward the next instalment', async () => {
    const { group, member, payment } = await setUpPendingPayment();
    await submitConfirmation(payment, { amountPaise: 10_000_00 });

    await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });

    expect(await getOutstandingPaise(server, member.membershipId)).toBe(10_000_00 - 1_500_00);
  });

  test('confirms a rejected payment when the money is found', async () => {
    const { payment } = await setUpPendingPayment();
    await operator.api.post(`/operator/payments/${payment.id}/reject`, { reason: 'Not received' });

    await submitConfirmation(payment);

    expect(await getPayment(server.context, payment.id)).toMatchObject({
      state: 'Confirmed',
      reason: null,
    });
  });

  test('refuses to reject a confirmed payment', async () => {
    const { payment } = await setUpPendingPayment();
    await submitConfirmation(payment);

    const response = await operator.api.post(`/operator/payments/${payment.id}/reject`, {
      reason: 'Not received',
    });

    expect(response.error.code).toBe('ALREADY_HANDLED');
  });

  test('refuses a bank reference that confirms another payment', async () => {
    const { group, payment } = await setUpPendingPayment();
    const { bankReference } = await confirmAsOperator(
      server,
      await createPendingPayment(server, group.members[1]),
    );

    const response = await submitConfirmation(payment, { bankReference });

    expect(response.error.code).toBe('BANK_REFERENCE_USED');
  });

  test.each([
    ['a transfer without a bank reference', { bankReference: undefined }, 'BANK_REFERENCE_INVALID'],
    ['a cheque without its bank', { method: 'Cheque', chequeNumber: '004512' }, 'CHEQUE_INVALID'],
    ['more than the chit value', { amountPaise: 5_00_000_01 }, 'PAYMENT_TOO_LARGE'],
  ])('refuses %s', async (_description, change, expectedCode) => {
    const { payment } = await setUpPendingPayment();

    const response = await submitConfirmation(payment, change);

    expect(response.error.code).toBe(expectedCode);
  });

  test("refuses an operator's own payment", async () => {
    const payer = await createSubscriber(server, { role: 'operator' });
    const { payment } = await setUpPendingPayment({ subscribers: [payer] });

    const response = await submitConfirmation(payment, {}, payer);

    expect(response.error.code).toBe('SELF_APPROVAL');
  });
});

describe('recording at the counter', () => {
  const CHEQUE = {
    method: 'Cheque',
    amountPaise: 1_000_00,
    chequeNumber: '004512',
    chequeBankName: 'SBI',
  };
  const LAKH_IN_CASH = { method: 'Cash', amountPaise: 1_00_000_00 };
  const GUARANTOR = { payerType: 'Guarantor', guarantorName: 'Mohan Das' };

  test("settles a subscriber's instalment with a guarantor's cash", async () => {
    const { member } = await createGroupWithDues(server);

    await submitCounterPayment(member, { payerType: 'Guarantor', guarantorName: 'Vimala Devi' });

    expect(await getOutstandingPaise(server, member.membershipId)).toBe(0);
  });

  test("records a payment on the foreman's ticket as his own", async () => {
    const group = await createRunningGroup(server, { foremanMonthNumber: 2, vacantCount: 4 });
    const [foremanTicket] = await listMemberships(server, group.id);

    const { data } = await submitCounterPayment({ membershipId: foremanTicket.id }, LAKH_IN_CASH);

    expect(await getPayment(server.context, data.id)).toMatchObject({
      state: 'Confirmed',
      payerType: 'Foreman',
      userId: null,
    });
  });

  test('refuses a vacant ticket', async () => {
    const group = await createRunningGroup(server, { vacantCount: 5 });
    const [vacantTicket] = await listMemberships(server, group.id);

    const response = await submitCounterPayment({ membershipId: vacantTicket.id }, LAKH_IN_CASH);

    expect(response.error.code).toBe('TICKET_NOT_PAYABLE');
  });

  test('accepts the same cheque number from another bank', async () => {
    const { member } = await createGroupWithDues(server);
    await submitCounterPayment(member, CHEQUE);

    await submitCounterPayment(member, { ...CHEQUE, chequeBankName: 'Canara Bank' });

    expect(await getOutstandingPaise(server, member.membershipId)).toBe(6_500_00);
  });

  test('refuses the same cheque twice', async () => {
    const { member } = await createGroupWithDues(server);
    await submitCounterPayment(member, CHEQUE);

    const response = await submitCounterPayment(member, { ...CHEQUE, chequeBankName: ' sbi' });

    expect(response.error.code).toBe('CHEQUE_USED');
  });

  test('accepts cash one paisa below ₹2 lakh', async () => {
    const { member } = await createGroupWithDues(server);

    const response = await submitCounterPayment(member, { amountPaise: 1_99_999_99 });

    expect(response.error).toBeUndefined();
  });

  test('refuses the second ₹1 lakh of cash that one person pays at once in two groups', async () => {
    const { member } = await createGroupWithDues(server);
    const { member: otherTicket } = await createGroupWithDues(server, { subscribers: [member] });

    const responses = await Promise.all(
      [member, otherTicket].map((ticket) => submitCounterPayment(ticket, LAKH_IN_CASH)),
    );

    expect(listErrorCodes(responses)).toEqual(['CASH_LIMIT_REACHED']);
  });

  test("counts a guarantor's cash across the subscribers whom he pays for", async () => {
    const { group } = await createGroupWithDues(server);
    await submitCounterPayment(group.members[0], { ...LAKH_IN_CASH, ...GUARANTOR });

    const response = await submitCounterPayment(group.members[1], {
      ...LAKH_IN_CASH,
      ...GUARANTOR,
      guarantorName: 'mohan  das',
    });

    expect(response.error.code).toBe('CASH_LIMIT_REACHED');
  });

  test('resets the cash limit at midnight India time', async () => {
    const { member } = await createGroupWithDues(server);
    await submitCounterPayment(member, LAKH_IN_CASH);
    server.clock.setTime('2027-01-09T18:30:00Z');

    const response = await submitCounterPayment(member, LAKH_IN_CASH);

    expect(response.error).toBeUndefined();
  });
});

test('leaves an audit entry for a rejection, a confirmation, a reversal and a counter payment', async () => {
  const { member, payment } = await setUpPendingPayment();

  await operator.api.post(`/operator/payments/${payment.id}/reject`, { reason: 'Not received' });
  await submitConfirmation(payment);
  await operator.api.post(`/operator/payments/${payment.id}/reverse`, { reason: 'Wrong payer' });
  await submitCounterPayment(member, {});

  const entries = await listAuditEntries(server, { userId: member.userId });
  expect(entries.map(({ action }) => action)).toEqual([
    'paymentRejected',
    'paymentConfirmed',
    'paymentReversed',
    'paymentRecorded',
  ]);
});
