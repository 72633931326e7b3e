import { buildAuctionCalendar } from '@chit/domain';
import { closeAuction, createLiveAuction, scheduleAuction } from '@chit/test/factories/auctions.ts';
import { setUpCompany } from '@chit/test/factories/company.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { createTestServer } from '@chit/test/server/test-server.ts';
import { expect, onTestFinished, test } from 'vitest';

import { listTodaysAuctions } from './operator-queries.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
const { branchId } = await setUpCompany(server);

function createGroup(code, options = {}) {
  return createRunningGroup(server, { code, memberCount: 4, ...options });
}

const overdueGroup = await createGroup('SUSPENDED', { startDate: '2026-12-01', pastMonths: [{}] });
await closeAuction(server, await createLiveAuction(server, await createGroup('CLOSED')));
await closeAuction(server, await createLiveAuction(server, overdueGroup));
await createLiveAuction(server, await createGroup('LIVE', { vacantCount: 1, pastMonths: [{}] }));
await scheduleAuction(server, await createGroup('UPCOMING'));
await createGroup('FOREMAN-FIRST', { foremanMonthNumber: 1 });
await createGroup('NO-AUCTION-LEFT', { foremanMonthNumber: 3, pastMonths: [{}, {}] });

test.each([
  ['unsettled', ['LIVE', 'SUSPENDED', 'UPCOMING']],
  ['closed', ['CLOSED']],
])('lists the %s auctions in order', async (filter, expectedCodes) => {
  const { data } = await operator.api.get(`/operator/auctions?filter=${filter}`);

  expect(data.items.map(({ groupCode }) => groupCode)).toEqual(expectedCodes);
});

test('counts neither prized nor vacant tickets as able to bid', async () => {
  const { data } = await operator.api.get('/operator/auctions?filter=unsettled');

  expect(data.items[0].eligibleCount).toBe(2);
});

test('lists each group that needs an auction, with the month to schedule', async () => {
  const { data } = await operator.api.get('/operator/unscheduled-groups');

  expect(data.items).toMatchObject([
    { code: 'FOREMAN-FIRST', monthNumber: 2 },
    { code: 'CLOSED', monthNumber: 2 },
  ]);
});

test.each([
  ['/operator/auctions?filter=unsettled&search=upcom', [{ groupCode: 'UPCOMING' }]],
  ['/operator/auctions?filter=closed&search=upcom', []],
  ['/operator/unscheduled-groups?search=foreman', [{ code: 'FOREMAN-FIRST' }]],
])('searches by group code in %s', async (path, expectedItems) => {
  const { data } = await operator.api.get(path);

  expect(data.items).toMatchObject(expectedItems);
});

test.each([
  ['/operator/auctions?filter=unsettled&branchId=', 3],
  ['/operator/auctions?filter=closed&branchId=', 1],
  ['/operator/unscheduled-groups?branchId=', 2],
])('filters by branch in %s', async (pathPrefix, expectedCount) => {
  const ownBranch = await operator.api.get(`${pathPrefix}${branchId}`);
  const otherBranch = await operator.api.get(`${pathPrefix}${crypto.randomUUID()}`);

  expect(ownBranch.data.items).toHaveLength(expectedCount);
  expect(otherBranch.data.items).toEqual([]);
});

test('counts nothing of other branches', async () => {
  const { data } = await operator.api.get(
    `/operator/auction-counts?branchId=${crypto.randomUUID()}`,
  );

  expect(data).toEqual({ liveCount: 0, suspendedCount: 0, unscheduledGroupCount: 0 });
});

test("counts what needs the operator's attention", async () => {
  const { data } = await operator.api.get('/operator/auction-counts');

  expect(data).toEqual({ liveCount: 1, suspendedCount: 1, unscheduledGroupCount: 2 });
});

test("lists today's auctions with the Closed ones last", async () => {
  const auctions = await listTodaysAuctions(server.context);

  expect(auctions.map(({ groupCode }) => groupCode)).toEqual(['SUSPENDED', 'LIVE', 'CLOSED']);
});

test("lists only the next auction of a group's calendar", async () => {
  const otherServer = await createTestServer();
  onTestFinished(() => otherServer.close());
  const { api } = await getDefaultOperator(otherServer);
  const group = await createRunningGroup(otherServer, { memberCount: 4 });
  const auctions = buildAuctionCalendar([1, 2, 3], { date: '2027-01-12', time: '18:00' });
  await api.post(`/operator/groups/${group.id}/auctions`, { auctions });

  const { data } = await api.get('/operator/auctions?filter=unsettled');

  expect(data.items).toMatchObject([{ monthNumber: 1 }]);
});
