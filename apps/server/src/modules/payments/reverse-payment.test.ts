import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import {
  getMembershipBalance,
  getOutstandingPaise,
  getUserBalance,
} from '@chit/test/factories/balances.ts';
import { createCompletedGroup } from '@chit/test/factories/completed-groups.ts';
import { createOpenGroup, updateMembership } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createPendingPayment,
  createUnappliedPayment,
} from '@chit/test/factories/payments.ts';
import { advanceDays, createRefund, createRemoval } from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, expect, test } from 'vitest';

import { cancelGroup } from '../groups/cancel-group.ts';
import { closeGroup } from '../groups/lifecycle.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getMembership } from '../memberships/get-membership.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

/** She has paid ₹18,500 in all, of which `payment` is ₹8,500. */
async function setUpInstalmentPayment(groupOptions = {}) {
  const { group, member } = await createGroupWithDues(server, groupOptions);
  const payment = await confirmAsOperator(server, await createPendingPayment(server, member));
  return { group, member, payment };
}

async function setUpJoiningPayment() {
  const group = await createOpenGroup(server);
  const hold = await createHold(server, await createSubscriber(server), group.id);
  return confirmAsOperator(server, hold);
}

function submitReversal(payment, { api } = operator) {
  return api.post(`/operator/payments/${payment.id}/reverse`, {
    reason: 'Cheque bounced',
  });
}

/** Leaves month 3 unpaid until it is Overdue, then removes her. */
async function removePayer({ groupId, membershipId }, feePaise) {
  await settleNextMonth(server, groupId, { winnerTicketNumber: 50 });
  advanceDays(server, 40);
  await createRemoval(server, membershipId, { feePaise });
}

test('reopens the instalment', async () => {
  const { payment } = await setUpInstalmentPayment();

  await submitReversal(payment);

  expect(await getOutstandingPaise(server, payment.membershipId)).toBe(8_500_00);
});

test('frees the bank reference', async () => {
  const { member, payment } = await setUpInstalmentPayment();
  await submitReversal(payment);
  const nextPayment = await createPendingPayment(server, member);

  const { state } = await confirmAsOperator(server, nextPayment, {
    bankReference: payment.bankReference,
  });

  expect(state).toBe('Confirmed');
});

test('never confirms a reversed payment again', async () => {
  const { payment } = await setUpInstalmentPayment();

  await submitReversal(payment);

  await expect(confirmAsOperator(server, payment)).rejects.toMatchObject({
    code: 'ALREADY_HANDLED',
  });
});

test('posts two simultaneous reversals once', async () => {
  const { payment } = await setUpInstalmentPayment();

  const responses = await Promise.all([submitReversal(payment), submitReversal(payment)]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test('leaves her the ticket, in arrears, when her joining payment is reversed', async () => {
  const payment = await setUpJoiningPayment();

  await submitReversal(payment);

  expect((await getMembership(server.context, payment.membershipId)).userId).toBe(payment.userId);
  expect(await getOutstandingPaise(server, payment.membershipId)).toBe(payment.amountPaise);
});

test('alerts the new holder of a transferred ticket', async () => {
  const { payment } = await setUpInstalmentPayment();
  const newHolder = await createSubscriber(server);
  await updateMembership(server, payment.membershipId, { userId: newHolder.userId });

  await submitReversal(payment);

  expect(await listAlertTypes(server, newHolder)).toEqual(['instalmentReopened']);
});

test("takes a refundable payment back out of the user's account", async () => {
  const payment = await createUnappliedPayment(server);

  await submitReversal(payment);

  expect(await getUserBalance(server, payment.userId)).toBe(0);
});

test('leaves nothing to refund and nothing due in a Cancelled group', async () => {
  const payment = await setUpJoiningPayment();
  await cancelGroup(server.context, operator, payment.groupId, { reason: 'Too few subscribers' });

  await submitReversal(payment);

  expect(await getMembershipBalance(server, payment.membershipId)).toBe(0);
  expect(await getOutstandingPaise(server, payment.membershipId)).toBe(0);
});

test("reduces a removed subscriber's refund, and reopens no instalment", async () => {
  const { payment } = await setUpInstalmentPayment();
  await removePayer(payment, 2_000_00);

  await submitReversal(payment);

  expect(await getMembershipBalance(server, payment.membershipId)).toBe(10_000_00 - 2_000_00);
  expect(await getOutstandingPaise(server, payment.membershipId)).toBe(0);
});

test('lowers a removal fee to the cash that remains paid', async () => {
  const { payment } = await setUpInstalmentPayment();
  await removePayer(payment, 15_000_00);

  await submitReversal(payment);

  expect(await getMembershipBalance(server, payment.membershipId)).toBe(0);
});

test("refuses once a removed subscriber's refund is paid", async () => {
  const { payment } = await setUpInstalmentPayment();
  await removePayer(payment, 2_000_00);
  await addMember(server, payment.groupId);
  await createRefund(server, payment.membershipId);

  const response = await submitReversal(payment);

  expect(response.error.code).toBe('REVERSAL_AFTER_REFUND');
});

test('refuses once a refundable payment is refunded', async () => {
  const payment = await createUnappliedPayment(server);
  await createRefund(server, payment.id);

  const response = await submitReversal(payment);

  expect(response.error.code).toBe('REVERSAL_AFTER_REFUND');
});

test('refuses a payment that exceeds what remains after the refund of an excess', async () => {
  const { member } = await createGroupWithDues(server, { memberCount: 2, vacantCount: 0 });
  const payment = await createConfirmedPayment(server, member.membershipId, {
    amountPaise: 5_00_000_00,
  });
  await createRefund(server, member.membershipId);

  const response = await submitReversal(payment);

  expect(response.error.code).toBe('REVERSAL_AFTER_REFUND');
});

test("refuses an operator's own payment", async () => {
  const subscribers = [await createSubscriber(server, { role: 'operator' })];
  const { member, payment } = await setUpInstalmentPayment({ subscribers });

  const response = await submitReversal(payment, member);

  expect(response.error.code).toBe('SELF_APPROVAL');
});

test('refuses a deduction from a prize', async () => {
  const { payment } = await setUpInstalmentPayment();
  await server.database
    .updateTable('payments')
    .set({ method: 'SetOff' })
    .where('id', '=', payment.id)
    .execute();

  const response = await submitReversal(payment);

  expect(response.error.code).toBe('REVERSAL_OF_SET_OFF');
});

test("refuses a ticket's payment in a Closed group", async () => {
  const group = await createCompletedGroup(server);
  await closeGroup(server.context, operator, group.id);
  const [payment] = (await group.members[0].api.get('/payments')).data.items;

  const response = await submitReversal(payment);

  expect(response.error.code).toBe('REVERSAL_AFTER_CLOSURE');
});
