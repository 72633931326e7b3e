import { toInstant } from '@chit/domain';
import { scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createSecondBranch } from '@chit/test/factories/company.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createKycSubmission, createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createNumberChange } from '@chit/test/factories/service-requests.ts';
import { createUser, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { START_TIME } from '@chit/test/server/test-server.ts';
import { beforeEach, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
let branchId;

beforeEach(async () => {
  ({ branchId } = await createSecondBranch(server));
});

async function readHome(branch = branchId) {
  const { data } = await operator.api.get(`/operator/home?branch=${branch}`);
  return data;
}

async function readQueue(type, branch = branchId) {
  const { queues } = await readHome(branch);
  return queues.find((queue) => queue.type === type);
}

test("compares payments with this month's instalments of held tickets", async () => {
  const { member } = await createGroupWithDues(server, { branchId });
  await createConfirmedPayment(server, member.membershipId, { amountPaise: 5_000_00 });

  const { collection } = await readHome();

  expect(collection).toEqual({ collectedPaise: 5_000_00, duePaise: 2 * 8_500_00 });
});

test("leaves out another branch's figures", async () => {
  const { group, member } = await createGroupWithDefaulter(server, { ageDays: 7 });
  await createPendingPayment(server, member);
  await scheduleAuction(server, group, { startsAt: toInstant('2027-01-09', '19:00') });

  const home = await readHome();

  expect(home).toMatchObject({ collection: { duePaise: 0 }, auctions: [] });
  expect(await readQueue('Payments')).toMatchObject({ count: 0 });
  expect(await readQueue('Defaulters')).toMatchObject({ count: 0 });
});

test('counts a Full group as waiting since its last ticket was sold', async () => {
  const group = await createOpenGroup(server, { branchId, memberCount: 2 });
  await addMember(server, group.id);
  advanceDays(server, 2);

  await addMember(server, group.id);

  const oldestAt = server.clock.getTime().toISOString();
  expect(await readQueue('FullGroups')).toMatchObject({ count: 1, oldestAt });
});

test('sums all branches on request', async () => {
  const initialHome = await readHome('all');
  await createGroupWithDues(server, { branchId });
  await createGroupWithDues(server);

  const home = await readHome('all');

  expect(home.collection.duePaise - initialHome.collection.duePaise).toBe(4 * 8_500_00);
});

test('defaults to the branch of the oldest Running group', async () => {
  await createGroupWithDues(server, { branchId, startDate: '2025-01-09' });

  const { data } = await operator.api.get('/operator/home');

  expect(data.branchId).toBe(branchId);
});

test('counts Overdue tickets since the oldest due date', async () => {
  await createGroupWithDefaulter(server, { branchId, ageDays: 7 });

  expect(await readQueue('Defaulters')).toMatchObject({
    count: 2,
    oldestAt: toInstant('2027-01-02', '00:00').toISOString(),
  });
});

test.each([
  ['2027-01-09', 1],
  ['2027-01-10', 0],
])('with an auction on %s, counts %i payment as blocking today', async (date, blockingCount) => {
  const { group, member } = await createGroupWithDefaulter(server, { branchId });
  await createPendingPayment(server, member);
  await scheduleAuction(server, group, { startsAt: toInstant(date, '19:00') });

  expect(await readQueue('Payments')).toMatchObject({ count: 1, blockingCount });
});

test('combines sureties and payouts, and counts the late ones', async () => {
  const { winner: firstWinner } = await createGroupWithWinner(server, { branchId });
  const { winner: secondWinner } = await createGroupWithWinner(server, { branchId });
  await createAcceptedSurety(server, firstWinner);
  advanceDays(server, 8);
  await createSubmittedSurety(server, secondWinner);

  expect(await readQueue('Prizes')).toMatchObject({ count: 2, lateCount: 1, oldestAt: START_TIME });
});

test('counts a Running group that has no auction date', async () => {
  await createGroupWithDues(server, { branchId });

  expect(await readQueue('UnscheduledGroups')).toMatchObject({ count: 1 });
});

test.each([
  ['Kyc', createKycSubmission],
  ['BankAccounts', createUnverifiedBankAccount],
])('shows every branch the %s item of a user without a ticket', async (type, createItem) => {
  await createItem(server, await createUser(server));

  expect(await readQueue(type)).toMatchObject({ count: 1, oldestAt: START_TIME });
});

test('counts service requests by type', async () => {
  await createNumberChange(server, await createUser(server));

  expect(await readQueue('ServiceRequests')).toMatchObject({
    count: 1,
    countsByRequestType: { Transfer: 0, PledgeRelease: 0, NumberChange: 1 },
  });
});
