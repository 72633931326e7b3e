import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { confirmAsOperator, createHold } from '@chit/test/factories/payments.ts';
import { createRefundInput } from '@chit/test/factories/prizes.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getPayment } from '../payments/get-payment.ts';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);

function postCancellation(group) {
  return api.post(`/operator/groups/${group.id}/cancel`, { reason: 'Too few subscribers' });
}

async function createGroupWithHold() {
  const group = await createOpenGroup(server);
  return { group, hold: await createHold(server, await createSubscriber(server), group.id) };
}

test("leaves a subscriber's whole payment as her balance", async () => {
  const group = await createOpenGroup(server);
  const { membershipId } = await addMember(server, group.id);

  await postCancellation(group);

  const { data } = await api.get(`/operator/memberships/${membershipId}`);
  expect(data).toMatchObject({ group: { status: 'Cancelled' }, balancePaise: 1_00_000_00 });
});

test('makes a confirmed payment refundable in full', async () => {
  const group = await createOpenGroup(server);
  const { membershipId } = await addMember(server, group.id);

  await postCancellation(group);

  expect(await createRefundInput(server, membershipId)).toMatchObject({ amountPaise: 1_00_000_00 });
});

test('records the reason in the audit log', async () => {
  const group = await createOpenGroup(server);

  await postCancellation(group);

  const entries = await listAuditEntries(server, { groupId: group.id });
  expect(entries).toMatchObject([
    { action: 'groupCancelled', parameters: { reason: 'Too few subscribers' } },
  ]);
});

test('cancels every unpaid instalment', async () => {
  const group = await createOpenGroup(server, { memberCount: 2, foremanMonthNumber: 1 });

  await postCancellation(group);

  const { data } = await api.get(`/operator/groups/${group.id}`);
  expect(data.roster.map(({ outstandingPaise }) => outstandingPaise)).toEqual([0, 0]);
});

test('offers no more tickets', async () => {
  const group = await createOpenGroup(server);
  await postCancellation(group);

  const hold = createHold(server, await createSubscriber(server), group.id);

  await expect(hold).rejects.toMatchObject({ code: 'JOIN_NO_TICKET_LEFT' });
});

test('releases a hold', async () => {
  const { group, hold } = await createGroupWithHold();

  await postCancellation(group);

  expect(await getPayment(server.context, hold.id)).toMatchObject({ state: 'Failed' });
});

test('makes money that arrives afterwards refundable', async () => {
  const { group, hold } = await createGroupWithHold();
  await postCancellation(group);

  const payment = await confirmAsOperator(server, hold);

  expect(payment.isRefundable).toBe(true);
});

test('alerts subscribers and users with a hold', async () => {
  const { group, hold } = await createGroupWithHold();
  const member = await addMember(server, group.id);

  await postCancellation(group);

  for (const user of [hold, member]) {
    expect((await getLatestAlert(server, user)).type).toBe('groupCancelled');
  }
});

test('refuses a group that has started', async () => {
  const group = await createRunningGroup(server, { memberCount: 2 });

  const response = await postCancellation(group);

  expect(response.error.code).toBe('GROUP_ALREADY_STARTED');
});
