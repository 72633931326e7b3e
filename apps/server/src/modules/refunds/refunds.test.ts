import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { getMembershipBalance, getUserBalance } from '@chit/test/factories/balances.ts';
import { createCancelledChit } from '@chit/test/factories/chits.ts';
import { createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import { createUnappliedPayment } from '@chit/test/factories/payments.ts';
import {
  createGroupWithDefaulter,
  createRefund,
  createRefundInput,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import {
  createOperator,
  createSubscriber,
  createUser,
  markUserDeleted,
} from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { afterEach, expect, test } from 'vitest';

import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getRefundQueueSummary } from './refund-queue.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

async function setUpUnappliedPayment(userOptions = {}) {
  const user = await createSubscriber(server, userOptions);
  const payment = await createUnappliedPayment(server, user);
  const input = await createRefundInput(server, payment.id);
  return { user, input, url: `/operator/refund-sources/${payment.id}/refunds` };
}

/** She paid ₹10,000, and her refund is ₹8,000. */
async function setUpRemoval() {
  const { group, member } = await createGroupWithDefaulter(server);
  await createRemoval(server, member.membershipId, { feePaise: 2_000_00 });
  return { group, member };
}

/** She has paid ₹300 beyond all three instalments, of which two exist. */
async function setUpExcess() {
  const group = await createRunningGroup(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 3,
    pastMonths: [{}],
  });
  await createConfirmedPayment(server, group.members[0].membershipId, { amountPaise: 2_00_300_00 });
  return { group, member: group.members[0] };
}

async function listRefunds({ phone }, state = 'Due') {
  const query = new URLSearchParams({ search: phone, state });
  return (await operator.api.get(`/operator/refunds?${query}`)).data.items;
}

test("empties the user's account by refunding a payment that belongs to no ticket", async () => {
  const { user, url, input } = await setUpUnappliedPayment();

  await operator.api.post(url, input);

  expect(await getUserBalance(server, user.userId)).toBe(0);
});

test('moves a paid refund from the queue to the Paid list', async () => {
  const { user, url, input } = await setUpUnappliedPayment();

  await operator.api.post(url, input);

  expect(await listRefunds(user)).toEqual([]);
  expect(await listRefunds(user, 'Paid')).toMatchObject([
    { cause: 'UnappliedPayment', amountPaise: 500_00 },
  ]);
});

test('alerts the payee', async () => {
  const { user, url, input } = await setUpUnappliedPayment();

  await operator.api.post(url, input);

  expect(await listAlertTypes(server, user)).toContain('refundPaid');
});

test('pays two simultaneous requests once', async () => {
  const { url, input } = await setUpUnappliedPayment();

  const responses = await Promise.all([
    operator.api.post(url, input),
    operator.api.post(url, input),
  ]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test("refuses an operator's own refund", async () => {
  const { user, url, input } = await setUpUnappliedPayment({ role: 'operator' });

  const response = await user.api.post(url, input);

  expect(response.error.code).toBe('SELF_APPROVAL');
});

test('refuses an amount other than the refundable one', async () => {
  const { url, input } = await setUpUnappliedPayment();

  const response = await operator.api.post(url, { ...input, amountPaise: 600_00 });

  expect(response.error.code).toBe('PAYOUT_AMOUNT_CHANGED');
});

test('refuses an unverified bank account', async () => {
  const user = await createUser(server, { kycState: 'Verified' });
  await createUnverifiedBankAccount(server, user);
  const payment = await createUnappliedPayment(server, user);

  const refund = createRefund(server, payment.id);

  await expect(refund).rejects.toMatchObject({ code: 'PAYEE_ACCOUNT_UNVERIFIED' });
});

test('needs no bank account for a deleted user', async () => {
  const { user, url, input } = await setUpUnappliedPayment();
  await markUserDeleted(server, user.userId);

  const response = await operator.api.post(url, { ...input, bankAccountId: undefined });

  expect(response.status).toBe(200);
});

test('refunds a ticket of a Cancelled group in full', async () => {
  const member = await createCancelledChit(server);

  await createRefund(server, member.membershipId);

  expect(await getMembershipBalance(server, member.membershipId)).toBe(0);
});

test("defers a removed subscriber's refund while her ticket is vacant", async () => {
  const { member } = await setUpRemoval();

  const refund = createRefund(server, member.membershipId);

  await expect(refund).rejects.toMatchObject({ code: 'REFUND_NOT_DUE' });
  expect(await listRefunds(member, 'Deferred')).toMatchObject([
    { cause: 'Removal', amountPaise: 8_000_00 },
  ]);
});

test("pays a removed subscriber's refund once her ticket is joined", async () => {
  const { group, member } = await setUpRemoval();
  await addMember(server, group.id);

  await createRefund(server, member.membershipId);

  expect(await getMembershipBalance(server, member.membershipId)).toBe(0);
});

test("makes a removed subscriber's refund due when her ticket becomes the foreman's", async () => {
  const { group, member } = await setUpRemoval();

  await settleNextMonth(server, group.id, {
    method: 'VacantTicket',
    winnerTicketNumber: member.ticketNumber,
  });

  expect(await getRefundQueueSummary(server.context, { search: member.phone })).toEqual({
    count: 1,
    oldestAt: server.clock.getTime(),
  });
});

test('keeps an excess while a later instalment can take it', async () => {
  const { member } = await setUpExcess();

  expect(await listRefunds(member)).toEqual([]);
});

test('refunds only the excess after the last instalment', async () => {
  const { group, member } = await setUpExcess();
  await settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

  await createRefund(server, member.membershipId);

  expect(await listRefunds(member, 'Paid')).toMatchObject([
    { cause: 'Excess', amountPaise: 300_00 },
  ]);
});

test('gives her a voucher that shows the removal fee', async () => {
  const { group, member } = await setUpRemoval();
  await addMember(server, group.id);
  const { id } = await createRefund(server, member.membershipId);

  const response = await member.api.get(`/refunds/${id}/voucher`);

  expect(await readPdfText(response.data)).toMatch(/10,000.*Removal fee.*2,000.*8,000/s);
});
