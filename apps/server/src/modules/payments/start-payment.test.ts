import { DAY_MS, MINUTE_MS } from '@chit/domain';
import { getOutstandingPaise } from '@chit/test/factories/balances.ts';
import { createBankReference, createConfirmedPayment } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createInitiatedPayment,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getPayment } from './get-payment.ts';

const server = await setUpTestServer();

/** Its second instalment is ₹2 lakh. */
const LARGE_GROUP = { chitValuePaise: 1_00_00_000_00, pastMonths: [{}] };

function submitPayment(member, amountPaise, method = 'Upi') {
  return member.api.post(`/memberships/${member.membershipId}/payments`, { method, amountPaise });
}

async function getQuote(member) {
  return (await member.api.get(`/memberships/${member.membershipId}/payment-quote`)).data;
}

test('starts a payment with its breakdown and the payee', async () => {
  const { member } = await createGroupWithDues(server);

  const { data } = await submitPayment(member, 8_500_00);

  expect((await member.api.get(`/payments/${data.id}`)).data).toMatchObject({
    state: 'Initiated',
    instalments: [{ monthNumber: 2, grossPaise: 10_000_00, dividendPaise: 1_500_00 }],
    payee: { upiAddress: 'chits@okhdfcbank' },
  });
});

test('leaves the instalment unpaid while the payment is Pending', async () => {
  const { member } = await createGroupWithDues(server);

  const payment = await createPendingPayment(server, member);

  expect(payment.state).toBe('Pending');
  expect(await getOutstandingPaise(server, member.membershipId)).toBe(8_500_00);
});

test('refuses more than the dues less the unconfirmed payments', async () => {
  const { member } = await createGroupWithDues(server);
  await createPendingPayment(server, member, { amountPaise: 5_000_00 });

  const response = await submitPayment(member, 3_500_01);

  expect(response.error).toMatchObject({
    code: 'PAYMENT_TOO_LARGE',
    details: { maximumPaise: 3_500_00 },
  });
});

test.each([
  ['Upi', 1_00_000_00],
  ['BankTransfer', 2_00_000_00],
])('accepts a payment by %s of %i paise', async (method, amountPaise) => {
  const { member } = await createGroupWithDues(server, LARGE_GROUP);

  const response = await submitPayment(member, amountPaise, method);

  expect(response.status).toBe(200);
});

test('refuses a payment by UPI of one paisa above the UPI limit', async () => {
  const { member } = await createGroupWithDues(server, LARGE_GROUP);

  const response = await submitPayment(member, 1_00_000_01);

  expect(response.error.code).toBe('UPI_LIMIT_EXCEEDED');
});

test('refuses a retry by UPI of a bank transfer above the UPI limit', async () => {
  const { member } = await createGroupWithDues(server, LARGE_GROUP);
  const payment = await createInitiatedPayment(server, member);

  const response = await member.api.post(`/payments/${payment.id}/attempts`, { method: 'Upi' });

  expect(response.error.code).toBe('UPI_LIMIT_EXCEEDED');
});

test('refuses an eleventh unconfirmed payment on one ticket', async () => {
  const { member } = await createGroupWithDues(server);

  const responses = await Promise.all(Array.from({ length: 11 }, () => submitPayment(member, 100)));

  expect(listErrorCodes(responses)).toEqual(['TOO_MANY_UNCONFIRMED_PAYMENTS']);
});

test("refuses an operator's own payment on another person's ticket", async () => {
  const { member } = await createGroupWithDues(server);
  const { api } = await createOperator(server);

  const response = await submitPayment({ ...member, api }, 8_500_00);

  expect(response.error.code).toBe('NOT_FOUND');
});

test('keeps the reference and the expiry in a retry by another method', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  server.clock.advanceTime(MINUTE_MS);

  await member.api.post(`/payments/${payment.id}/attempts`, { method: 'BankTransfer' });

  expect(await getPayment(server.context, payment.id)).toEqual({
    ...payment,
    method: 'BankTransfer',
  });
});

test('refuses a retry of a cancelled payment', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  await member.api.post(`/payments/${payment.id}/cancel`);

  const response = await member.api.post(`/payments/${payment.id}/attempts`, { method: 'Upi' });

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('makes the amount payable again after a cancellation', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);

  await member.api.post(`/payments/${payment.id}/cancel`);

  expect((await getQuote(member)).payablePaise).toBe(8_500_00);
});

test('fails a payment that is unconfirmed after 24 hours', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);

  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  expect(await getPayment(server.context, payment.id)).toMatchObject({
    state: 'Failed',
    failureCause: 'Expired',
  });
});

test('does not expire a confirmed payment', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await confirmAsOperator(server, await createPendingPayment(server, member));

  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  expect((await getPayment(server.context, payment.id)).state).toBe('Confirmed');
});

test('stores a UTR typed with spaces as text, with its leading zero', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createInitiatedPayment(server, member);

  await member.api.put(`/payments/${payment.id}/bank-reference`, {
    bankReference: '0009 4418 2635',
  });

  expect(await getPayment(server.context, payment.id)).toMatchObject({
    state: 'Pending',
    claimedBankReference: '000944182635',
  });
});

test('stores a UTR on a Failed payment without reviving it', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  await member.api.post(`/payments/${payment.id}/cancel`);

  await member.api.put(`/payments/${payment.id}/bank-reference`, { bankReference: '700944182635' });

  expect(await getPayment(server.context, payment.id)).toMatchObject({
    state: 'Failed',
    claimedBankReference: '700944182635',
  });
});

test('refuses a UTR for a confirmed payment', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createConfirmedPayment(server, member.membershipId);

  const response = await member.api.put(`/payments/${payment.id}/bank-reference`, {
    bankReference: createBankReference(),
  });

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('refuses a UTR of 11 digits', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);

  const response = await member.api.put(`/payments/${payment.id}/bank-reference`, {
    bankReference: '70094418263',
  });

  expect(response.error.code).toBe('BANK_REFERENCE_INVALID');
});

test('refuses her 31st UTR within an hour', async () => {
  const { member } = await createGroupWithDues(server);
  const path = `/payments/${(await createPendingPayment(server, member)).id}/bank-reference`;
  for (let claimCount = 0; claimCount < 30; claimCount += 1) {
    await member.api.put(path, { bankReference: createBankReference() });
  }

  const response = await member.api.put(path, { bankReference: createBankReference() });

  expect(response.status).toBe(429);
});
