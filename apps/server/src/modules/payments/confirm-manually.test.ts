import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { getOutstandingPaise, getUserBalance } from '@chit/test/factories/balances.ts';
import {
  createBankReference,
  createConfirmedPayment,
  settleNextMonth,
} from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createInitiatedPayment,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { transferTicket } from '@chit/test/factories/service-requests.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, expect, test } from 'vitest';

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

test('posts eight simultaneous confirmations of one payment once', async () => {
  const { member, payment } = await setUpPendingPayment();

  const responses = await Promise.all(Array.from({ length: 8 }, () => submitConfirmation(payment)));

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

test('makes a payment refundable when its ticket has since been transferred', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createInitiatedPayment(server, member);
  await createConfirmedPayment(server, member.membershipId);
  await transferTicket(server, member, await createSubscriber(server));

  await submitConfirmation(payment);

  expect(await getUserBalance(server, member.userId)).toBe(8_500_00);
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

test("refuses an operator's rejection of her own payment", async () => {
  const payer = await createSubscriber(server, { role: 'operator' });
  const { payment } = await setUpPendingPayment({ subscribers: [payer] });

  const response = await payer.api.post(`/operator/payments/${payment.id}/reject`, {
    reason: 'Not received',
  });

  expect(response.error.code).toBe('SELF_APPROVAL');
});

test('leaves an audit entry for a rejection, a confirmation and a reversal', async () => {
  const { member, payment } = await setUpPendingPayment();

  await operator.api.post(`/operator/payments/${payment.id}/reject`, { reason: 'Not received' });
  await submitConfirmation(payment);
  await operator.api.post(`/operator/payments/${payment.id}/reverse`, { reason: 'Wrong payer' });

  const entries = await listAuditEntries(server, { userId: member.userId });
  expect(entries.map(({ action }) => action)).toEqual([
    'paymentRejected',
    'paymentConfirmed',
    'paymentReversed',
  ]);
});
