import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@chit/domain';
import { scheduleAuction } from '@chit/test/factories/auctions.ts';
import {
  createGroupWithDues,
  createHold,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await createOperator(server);

const { group, member: overdueMember } = await createGroupWithDues(server, {
  code: 'SV-12',
  startDate: '2026-12-02',
  vacantCount: 47,
  subscribers: [await createSubscriber(server, { name: 'Bhavani Iyer', phone: '+919712345678' })],
});
const [, cancellingMember, prizedMember] = group.members;
await scheduleAuction(server, group);
const hold = await createHold(
  server,
  await createSubscriber(server, { name: 'Tara Bose' }),
  group.id,
);
const failedPayment = await createPendingPayment(server, cancellingMember, {
  claimedBankReference: '611122223333',
});
await cancellingMember.api.post(`/payments/${failedPayment.id}/cancel`);
server.clock.advanceTime(MINUTE_MS);
const prizedPayment = await createPendingPayment(server, prizedMember, {
  claimedBankReference: '611122223333',
});
server.clock.advanceTime(MINUTE_MS);
const blockingPayment = await createPendingPayment(server, overdueMember, {
  claimedBankReference: '500944182635',
});

async function listItems(path, query = {}) {
  return (await operator.api.get(`${path}?${new URLSearchParams(query)}`)).data.items;
}

async function listQueuedIds(query = {}) {
  return (await listItems('/operator/payments', query)).map(({ id }) => id);
}

describe('the payment queue', () => {
  test('lists a payment that blocks a bid, then open claims and Pending ones, then Initiated ones', async () => {
    expect(await listQueuedIds()).toEqual([
      blockingPayment.id,
      failedPayment.id,
      prizedPayment.id,
      hold.id,
    ]);
  });

  test.each([
    ['a part of the name', 'bhavani'],
    ['the phone number as typed', '097123 45678'],
    ['the payment reference in lower case', blockingPayment.reference.toLowerCase()],
    ['the UTR with spaces', '5009 4418 2635'],
    ['the last digits of the UTR', '182635'],
  ])('finds a payment by %s', async (_description, search) => {
    expect(await listQueuedIds({ search })).toEqual([blockingPayment.id]);
  });

  test('treats % in a search as text', async () => {
    expect(await listQueuedIds({ search: '%' })).toEqual([]);
  });

  test('lists Failed payments apart', async () => {
    expect(await listQueuedIds({ state: 'Failed' })).toEqual([failedPayment.id]);
  });

  test('filters by branch', async () => {
    expect(await listQueuedIds({ branchId: group.branchId })).toHaveLength(4);
    expect(await listQueuedIds({ branchId: randomUUID() })).toEqual([]);
  });

  test('names the other payment that claims the same UTR', async () => {
    const response = await operator.api.get(`/operator/payments/${prizedPayment.id}`);

    expect(response.data.conflictingPayment.id).toBe(failedPayment.id);
  });
});

describe("the counter's ticket search", () => {
  test.each(['Bhavani', '9712345678', 'sv-12 1', 'SV-12/01'])(
    'finds the ticket and its dues by %s',
    async (search) => {
      expect(await listItems('/operator/payable-tickets', { search })).toMatchObject([
        { membershipId: overdueMember.membershipId, outstandingPaise: 8_500_00, isOverdue: true },
      ]);
    },
  );

  test('finds a held ticket with its joining payment', async () => {
    const tickets = await listItems('/operator/payable-tickets', { search: 'Tara Bose' });

    expect(tickets).toMatchObject([{ holdPaymentId: hold.id }]);
  });

  test('omits vacant tickets that nobody holds', async () => {
    const tickets = await listItems('/operator/payable-tickets', { search: 'SV-12' });

    expect(tickets.map(({ ticketNumber }) => ticketNumber)).toEqual([1, 2, 3, 4]);
  });
});

test('lists only her own payments to a subscriber, newest first', async () => {
  const response = await overdueMember.api.get('/payments');

  expect(response.data.items).toMatchObject([{ id: blockingPayment.id }, { isJoining: true }]);
});
