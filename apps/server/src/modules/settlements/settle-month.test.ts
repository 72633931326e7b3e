import { getMembershipBalance, getOutstandingPaise } from '@chit/test/factories/balances.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import { createGroupWithDefaulter, createRemoval } from '@chit/test/factories/prizes.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { getDues } from '../instalments/queries.ts';
import { getBalance } from '../ledger/balances.ts';
import { getMembership } from '../memberships/get-membership.ts';

const server = await setUpTestServer();

test('reduces the next instalment by the dividend', async () => {
  const group = await createRunningGroup(server, { memberCount: 50, vacantCount: 48 });

  await settleNextMonth(server, group.id, { winnerTicketNumber: 1, discountPaise: 75_000_00 });

  const dues = await getDues(server.context, group.members[1].membershipId);
  expect(dues.instalments).toMatchObject([{ monthNumber: 2, netPaise: 9_000_00 }]);
});

test('posts the paise that do not divide to the rounding account', async () => {
  const group = await createRunningGroup(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 30,
    vacantCount: 29,
  });

  await settleNextMonth(server, group.id, { winnerTicketNumber: 1, discountPaise: 75_500_00 });

  expect(await getBalance(server.context, { accountType: 'Rounding', ownerId: group.id })).toBe(20);
});

test('makes the winner SB', async () => {
  const group = await createRunningGroup(server);

  const settlement = await settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

  const winner = await getMembership(server.context, settlement.winnerMembershipId);
  expect(winner).toMatchObject({ ticketNumber: 2, status: 'SB' });
});

test('gives a vacant ticket that wins to the foreman', async () => {
  const group = await createRunningGroup(server, { vacantCount: 1 });

  const settlement = await settleNextMonth(server, group.id, { winnerTicketNumber: 5 });

  const winner = await getMembership(server.context, settlement.winnerMembershipId);
  expect(winner).toMatchObject({ isForeman: true, status: 'PS' });
});

test('rejects a second win of one ticket', async () => {
  const group = await createRunningGroup(server, { pastMonths: [{ winnerTicketNumber: 2 }] });

  const result = settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

  await expect(result).rejects.toThrow('settlements_winner_membership_id_key');
});

test('pays the new instalment from money paid ahead', async () => {
  const group = await createRunningGroup(server);
  const { membershipId } = group.members[0];
  await createConfirmedPayment(server, membershipId, { amountPaise: 30_000_00 });

  await settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

  expect(await getOutstandingPaise(server, membershipId)).toBe(70_000_00);
});

test('leaves 3 days to pay after a late settlement', async () => {
  const group = await createRunningGroup(server, { startDate: '2026-12-01' });

  await settleNextMonth(server, group.id, { winnerTicketNumber: 2 });

  const dues = await getDues(server.context, group.members[0].membershipId);
  expect(dues.instalments).toMatchObject([{ dueDate: '2027-01-12' }]);
});

test('needs no surety from any winner once the last month is settled', async () => {
  const group = await createRunningGroup(server, { memberCount: 2, pastMonths: [{}] });

  await settleNextMonth(server, group.id, { method: 'LastMonth', winnerTicketNumber: 1 });

  const firstWinner = await getMembership(server.context, group.members[1].membershipId);
  expect(firstWinner.status).toBe('PS');
});

describe('after a removal', () => {
  /** Returns the removed membership, whose refund is ₹10,000. */
  async function settleAfterRemoval() {
    const { group, member } = await createGroupWithDefaulter(server);
    await createRemoval(server, member.membershipId, { feePaise: 0 });
    await settleNextMonth(server, group.id, { winnerTicketNumber: 3, discountPaise: 75_000_00 });
    return member.membershipId;
  }

  test('credits no dividend to the removed subscriber', async () => {
    const membershipId = await settleAfterRemoval();

    expect(await getMembershipBalance(server, membershipId)).toBe(10_000_00);
  });

  test('creates no instalment for the removed subscriber', async () => {
    const membershipId = await settleAfterRemoval();

    expect(await getOutstandingPaise(server, membershipId)).toBe(0);
  });
});
