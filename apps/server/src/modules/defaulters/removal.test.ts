import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { getMembershipBalance, getOutstandingPaise } from '@chit/test/factories/balances.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createHold,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import {
  advanceDays,
  buildPledgeInput,
  createExpiredNotice,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayout,
  createRefund,
  createRemoval,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, expect, test } from 'vitest';

import { getGroup } from '../groups/get-group.ts';
import { closeGroup } from '../groups/lifecycle.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { reversePayment } from '../payments/reverse-payment.ts';
import { getDefaulter } from './get-defaulter.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

function submitNotice({ membershipId }) {
  return operator.api.post(`/operator/defaulters/${membershipId}/notice`);
}

function submitRemoval({ membershipId }, body = {}) {
  return operator.api.post(`/operator/defaulters/${membershipId}/removal`, body);
}

async function setUpRemovableMember(options = {}) {
  const { member } = await createGroupWithDefaulter(server, options);
  await createExpiredNotice(server, member.membershipId);
  return member;
}

test('refuses a notice within the grace period', async () => {
  const { member } = await createGroupWithDefaulter(server, { ageDays: 2 });

  const response = await submitNotice(member);

  expect(response.error.code).toBe('REMOVAL_WITHOUT_ARREARS');
});

test('refuses a notice to a prized defaulter', async () => {
  const { group } = await createGroupWithDefaulter(server);

  const response = await submitNotice(group.members[1]);

  expect(response.error.code).toBe('REMOVAL_OF_PRIZED_TICKET');
});

test('refuses a notice to a pledged ticket', async () => {
  const { member } = await createGroupWithDefaulter(server);
  const { winner } = await createGroupWithWinner(server, { subscribers: [member] });
  await createSubmittedSurety(server, winner, buildPledgeInput(member));

  const response = await submitNotice(member);

  expect(response.error.code).toBe('REMOVAL_OF_PLEDGED_TICKET');
});

test("refuses an operator's notice to her own ticket", async () => {
  const subscribers = [await createSubscriber(server, { role: 'operator' })];
  const { member } = await createGroupWithDefaulter(server, { subscribers });

  const response = await member.api.post(`/operator/defaulters/${member.membershipId}/notice`);

  expect(response.error.code).toBe('SELF_APPROVAL');
});

test('refuses a second notice', async () => {
  const member = await setUpRemovableMember();

  const response = await submitNotice(member);

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('withdraws the notice when she pays its amount, though a later instalment is Overdue', async () => {
  const { group, member } = await createGroupWithDefaulter(server, { ageDays: 35 });
  await settleNextMonth(server, group.id, { method: 'VacantTicket', winnerTicketNumber: 3 });
  advanceDays(server, 3);
  await submitNotice(member);
  advanceDays(server, 6);

  await createConfirmedPayment(server, member.membershipId, { amountPaise: 8_500_00 });

  expect((await getDefaulter(server.context, member.membershipId)).stage).toBe('NoticeNeeded');
});

test('withdraws the notice when she pays', async () => {
  const { membershipId } = await setUpRemovableMember();

  await createConfirmedPayment(server, membershipId);

  expect((await getMembership(server.context, membershipId)).removalNoticeAt).toBeNull();
});

test('keeps the notice when she pays one paisa less than its amount', async () => {
  const { membershipId } = await setUpRemovableMember();

  await createConfirmedPayment(server, membershipId, { amountPaise: 8_499_99 });

  expect((await getDefaulter(server.context, membershipId)).stage).toBe('Removable');
});

test('refuses a removal on the seventh day after the notice', async () => {
  const { member } = await createGroupWithDefaulter(server);
  await submitNotice(member);
  advanceDays(server, 7);

  const response = await submitRemoval(member);

  expect(response.error.code).toBe('REMOVAL_BEFORE_NOTICE_END');
});

test('refuses a removal while a payment is Pending', async () => {
  const member = await setUpRemovableMember();
  await createPendingPayment(server, member);

  const response = await submitRemoval(member);

  expect(response.error.code).toBe('TICKET_HAS_PENDING_PAYMENT');
});

test('alerts her to the notice and the removal', async () => {
  const member = await setUpRemovableMember();

  await submitRemoval(member);

  expect(await listAlertTypes(server, member)).toEqual(['removalNoticeSent', 'subscriberRemoved']);
});

test('moves every instalment from month 1 to the vacant membership', async () => {
  const member = await setUpRemovableMember();

  const { data: vacancy } = await submitRemoval(member);

  expect(await getOutstandingPaise(server, vacancy.id)).toBe(10_000_00 + 8_500_00);
  expect(await getOutstandingPaise(server, member.membershipId)).toBe(0);
});

test('moves her dividends to the vacant membership', async () => {
  const member = await setUpRemovableMember();

  const { data: vacancy } = await submitRemoval(member);

  expect(await getMembershipBalance(server, vacancy.id)).toBe(1_500_00);
});

test.each([
  ['the commission by default', {}, 75_000_00],
  ['a lowered fee', { feePaise: 1_000_00 }, 99_000_00],
])('deducts %s from the ₹1,00,000 that she paid', async (_description, body, expectedPaise) => {
  const member = await setUpRemovableMember({ memberCount: 5, vacantCount: 3 });

  await submitRemoval(member, body);

  expect(await getMembershipBalance(server, member.membershipId)).toBe(expectedPaise);
});

test('refuses a fee above the cash paid', async () => {
  const member = await setUpRemovableMember();

  const response = await submitRemoval(member, { feePaise: 10_000_01 });

  expect(response.error).toMatchObject({
    code: 'REMOVAL_FEE_TOO_LARGE',
    details: { maximumPaise: 10_000_00 },
  });
});

test('posts two simultaneous removals once', async () => {
  const member = await setUpRemovableMember();

  const responses = await Promise.all([submitRemoval(member), submitRemoval(member)]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test('reopens a Full group', async () => {
  const group = await createOpenGroup(server, { memberCount: 2 });
  await addMember(server, group.id);
  const payment = await confirmAsOperator(
    server,
    await createHold(server, await createSubscriber(server), group.id),
  );
  await reversePayment(server.context, operator, payment.id, 'Cheque bounced');
  advanceDays(server, 40);

  await createRemoval(server, payment.membershipId);

  expect((await getGroup(server.context, group.id)).status).toBe('Open');
});

test('lets the group close after a substitute joins and the refund is paid', async () => {
  const { group, member } = await createGroupWithDefaulter(server, {
    memberCount: 2,
    vacantCount: 0,
  });
  const firstWinner = group.members[1];
  await createRemoval(server, member.membershipId);
  const substitute = await addMember(server, group.id);
  await createConfirmedPayment(server, firstWinner.membershipId);
  await settleNextMonth(server, group.id, { method: 'LastMonth', winnerTicketNumber: 1 });
  await createPayout(server, firstWinner.membershipId);
  await createPayout(server, substitute.membershipId);
  await createRefund(server, member.membershipId);

  await closeGroup(server.context, operator, group.id);

  expect((await getGroup(server.context, group.id)).status).toBe('Closed');
});
