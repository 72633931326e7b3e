import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { BANK_ACCOUNT } from '@chit/test/factories/identity.ts';
import { settleNextMonth } from '@chit/test/factories/money.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithWinner,
  createPayout,
  createPayoutInput,
} from '@chit/test/factories/prizes.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createOperator, createSubscriber, requestFreshCode } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { afterEach, expect, test } from 'vitest';

import { getDues } from '../instalments/queries.ts';
import { getBalance, sumMembershipEntries } from '../ledger/balances.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getPrize } from './get-prize.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

async function setUpPayablePrize(options = {}) {
  const { group, winner } = await createGroupWithWinner(server, options);
  await createAcceptedSurety(server, winner);
  return { group, winner, membershipId: winner.membershipId };
}

async function submitPayout(membershipId, input?) {
  const body = input ?? (await createPayoutInput(server, membershipId));
  return operator.api.post(`/operator/prizes/${membershipId}/payout`, body);
}

async function changeBankAccount(user) {
  await user.api.put('/me/bank-account', {
    ...BANK_ACCOUNT,
    code: await requestFreshCode(server, user),
  });
}

async function getPayout(membershipId) {
  return (await getPrize(server.context, operator, membershipId)).payout;
}

test('pays ₹4,20,500 of a prize of ₹4,25,000, and posts ₹4,500 as GST', async () => {
  const { group, membershipId } = await setUpPayablePrize();

  await submitPayout(membershipId);

  expect(await sumMembershipEntries(server.context, membershipId, ['Prize'])).toBe(-4_20_500_00);
  expect(await getBalance(server.context, { accountType: 'Tax', ownerId: group.id })).toBe(
    4_500_00,
  );
});

test('alerts the winner', async () => {
  const { winner, membershipId } = await setUpPayablePrize();

  await submitPayout(membershipId);

  expect(await listAlertTypes(server, winner)).toEqual(['suretyAccepted', 'prizePaid']);
});

test('deducts an Overdue instalment as a SetOff payment', async () => {
  const { winner, membershipId } = await setUpPayablePrize();
  advanceDays(server, 40);

  await submitPayout(membershipId);

  const payments = await winner.api.get('/payments');
  expect(payments.data.items[0]).toMatchObject({
    method: 'SetOff',
    state: 'Confirmed',
    amountPaise: 9_000_00,
  });
  expect((await getPayout(membershipId)).transferPaise).toBe(4_11_500_00);
});

test('needs no bank reference when the arrears exceed the payout', async () => {
  const { group, membershipId } = await setUpPayablePrize({
    memberCount: 5,
    vacantCount: 4,
    pastMonths: [{ discountPaise: 2_00_000_00 }],
  });
  for (const winnerTicketNumber of [2, 3, 4]) {
    await settleNextMonth(server, group.id, { winnerTicketNumber });
  }
  advanceDays(server, 130);

  await createPayout(server, membershipId);

  expect(await getPayout(membershipId)).toMatchObject({ transferPaise: 0, bankReference: null });
  expect((await getDues(server.context, membershipId)).overduePaise).toBe(
    3_65_000_00 - 2_95_500_00,
  );
});

test('needs a bank reference for a transfer', async () => {
  const { membershipId } = await setUpPayablePrize();
  const input = await createPayoutInput(server, membershipId);

  const response = await submitPayout(membershipId, { ...input, bankReference: undefined });

  expect(response.error.code).toBe('BANK_REFERENCE_INVALID');
});

test('refuses amounts that have changed since the operator saw them', async () => {
  const { membershipId } = await setUpPayablePrize();
  const input = await createPayoutInput(server, membershipId);
  advanceDays(server, 40);

  const response = await submitPayout(membershipId, input);

  expect(response.error).toMatchObject({
    code: 'PAYOUT_AMOUNT_CHANGED',
    details: { amountPaise: 4_11_500_00 },
  });
});

test('refuses a bank account that was replaced since the operator saw it', async () => {
  const { winner, membershipId } = await setUpPayablePrize();
  const input = await createPayoutInput(server, membershipId);
  await changeBankAccount(winner);

  const response = await submitPayout(membershipId, input);

  expect(response.error.code).toBe('BANK_ACCOUNT_REPLACED');
});

test('refuses an unverified bank account', async () => {
  const { winner, membershipId } = await setUpPayablePrize();
  await changeBankAccount(winner);

  const response = await submitPayout(membershipId);

  expect(response.error.code).toBe('PAYEE_ACCOUNT_UNVERIFIED');
});

test('refuses an SB ticket', async () => {
  const { winner } = await createGroupWithWinner(server);

  const response = await submitPayout(winner.membershipId);

  expect(response.error.code).toBe('PAYOUT_SURETY_REQUIRED');
});

test("refuses an operator's own prize", async () => {
  const subscribers = [await createSubscriber(server, { role: 'operator' })];
  const { winner, membershipId } = await setUpPayablePrize({ subscribers });
  const input = await createPayoutInput(server, membershipId);

  const response = await winner.api.post(`/operator/prizes/${membershipId}/payout`, input);

  expect(response.error.code).toBe('SELF_APPROVAL');
});

test('posts two simultaneous payouts once', async () => {
  const { membershipId } = await setUpPayablePrize();

  const responses = await Promise.all([submitPayout(membershipId), submitPayout(membershipId)]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test("pays the foreman's month in full to the company's account", async () => {
  const group = await createRunningGroup(server, { foremanMonthNumber: 1, vacantCount: 4 });
  const { winnerMembershipId } = await settleNextMonth(server, group.id, {
    method: 'ForemanMonth',
    winnerTicketNumber: 1,
    discountPaise: 0,
  });

  await submitPayout(winnerMembershipId);

  expect(await getPayout(winnerMembershipId)).toMatchObject({
    transferPaise: 5_00_000_00,
    accountNumberLastFour: '5678',
  });
});

test('gives the winner a voucher with the amount and the bank reference', async () => {
  const { winner, membershipId } = await setUpPayablePrize();
  await submitPayout(membershipId);

  const response = await winner.api.get(`/memberships/${membershipId}/prize/voucher`);

  const text = await readPdfText(response.data);
  expect(text).toContain('4,20,500');
  expect(text).toContain((await getPayout(membershipId)).bankReference);
});
