import { addDays, GRACE_PERIOD_DAYS, toBusinessDate, toInstant } from '@chit/domain';
import { scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import { advanceDays, createGroupWithDefaulter } from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createPledgedTicket } from '@chit/test/factories/service-requests.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { scheduleAuctions } from '../auctions/schedule-auctions.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { releasePledge } from '../prizes/pledges.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function listQueue(name, query) {
  return (await operator.api.get(`/operator/${name}?${new URLSearchParams(query)}`)).data.items;
}

function getEveningAfter(dayCount) {
  return toInstant(addDays(toBusinessDate(server.clock.getTime()), dayCount), '18:00');
}

test('adds an instalment to the arrears when its grace period ends, without any write', async () => {
  const { group, member } = await createGroupWithDefaulter(server);
  await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });
  const [before] = await listQueue('defaulters', { search: member.phone });

  advanceDays(server, 31);

  const [after] = await listQueue('defaulters', { search: member.phone });
  expect([before.overduePaise, after.overduePaise]).toEqual([8_500_00, 18_500_00]);
});

test('lists a ticket once when two of its instalments share a due date', async () => {
  const { group, member } = await createGroupWithDefaulter(server, { ageDays: 100 });
  await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });
  await settleNextMonth(server, group.id, { winnerTicketNumber: 4 });
  advanceDays(server, 10);

  const defaulters = await listQueue('defaulters', { search: member.phone });

  expect(defaulters).toMatchObject([{ overduePaise: 28_500_00 }]);
});

test('pages through tickets with equal arrears in the order of their ids', async () => {
  const { group } = await createGroupWithDefaulter(server, { vacantCount: 47 });
  const query = { search: group.code, limit: 2 };

  const firstPage = await listQueue('defaulters', query);
  const secondPage = await listQueue('defaulters', { ...query, cursor: 2 });

  expect([...firstPage, ...secondPage].map(({ membershipId }) => membershipId)).toEqual(
    group.members.map(({ membershipId }) => membershipId).toSorted(),
  );
});

test.each([
  [GRACE_PERIOD_DAYS, false],
  [GRACE_PERIOD_DAYS + 1, true],
])('an auction %i days after the due date is blocked: %s', async (dayCount, isBlocked) => {
  const { group, member } = await createGroupWithDues(server);
  await createPendingPayment(server, member);
  const startsAt = getEveningAfter(dayCount);

  await scheduleAuction(server, group, { startsAt });

  const [payment] = await listQueue('payments', { search: member.phone });
  expect(payment.blockedAuctionStartsAt).toBe(isBlocked ? startsAt.toISOString() : null);
});

test('an auction after the next one is not blocked', async () => {
  const { group, member } = await createGroupWithDues(server);
  await createPendingPayment(server, member);
  const auctions = [
    { monthNumber: 2, startsAt: getEveningAfter(1) },
    { monthNumber: 3, startsAt: getEveningAfter(32) },
  ];

  await scheduleAuctions(server.context, operator, group.id, { auctions });

  const [payment] = await listQueue('payments', { search: member.phone });
  expect(payment.blockedAuctionStartsAt).toBeNull();
});

test("a pledged ticket's payment blocks no auction", async () => {
  const { member } = await createPledgedTicket(server);
  const { groupId } = await getMembership(server.context, member.membershipId);
  await createPendingPayment(server, member);

  await scheduleAuction(
    server,
    { id: groupId },
    { startsAt: getEveningAfter(GRACE_PERIOD_DAYS + 1) },
  );

  const [payment] = await listQueue('payments', { search: member.phone });
  expect(payment.blockedAuctionStartsAt).toBeNull();
});

test("adds a ticket that is joined late to every month's collection", async () => {
  const { group } = await createGroupWithDues(server);

  await addMember(server, group.id);

  const collections = await server.database
    .selectFrom('storedCollections')
    .select(['netPaise', 'paidPaise'])
    .where('groupId', '=', group.id)
    .orderBy('monthNumber')
    .execute();
  expect(collections).toEqual([
    { netPaise: 30_000_00, paidPaise: 30_000_00 },
    { netPaise: 25_500_00, paidPaise: 8_500_00 },
  ]);
});

test("keeps both changes when a pledge is released without its group's lock during a payment", async () => {
  const { member } = await createPledgedTicket(server);
  const { groupId } = await getMembership(server.context, member.membershipId);
  const startsAt = getEveningAfter(GRACE_PERIOD_DAYS + 1);
  await scheduleAuction(server, { id: groupId }, { startsAt });

  await runInTransaction(server.context, async (transaction) => {
    await releasePledge(transaction, member.membershipId);
    await createPendingPayment(server, member);
  });

  expect(await listQueue('payments', { search: member.phone })).toMatchObject([
    { blockedAuctionStartsAt: startsAt.toISOString() },
  ]);
});

test('leaves no mark after a commit', async () => {
  const { member } = await createGroupWithDues(server);

  await createConfirmedPayment(server, member.membershipId);

  expect(await server.database.selectFrom('staleGroups').selectAll().execute()).toEqual([]);
});

test.each([
  ['lacks a row', 'delete from stored_arrears'],
  ['has a row twice', 'insert into stored_arrears table stored_arrears'],
  ['has another amount', 'update stored_arrears set amount_paise = 1'],
])('verifyLedger reports a summary that %s', async (_title, statement) => {
  await createGroupWithDues(server);
  const database = await server.database.startTransaction().execute();
  onTestFinished(() => database.rollback().execute());
  await sql.raw(statement).execute(database);

  const violations = await verifyLedger({ database });

  expect(violations).toMatchObject([{ description: expect.stringContaining('stored_arrears') }]);
});
