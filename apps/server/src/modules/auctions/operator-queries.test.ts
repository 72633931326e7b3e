import { closeAuction, createLiveAuction, scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { listTodaysAuctions } from './operator-queries.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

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

test("counts what needs the operator's attention", async () => {
  const { data } = await operator.api.get('/operator/auction-counts');

  expect(data).toEqual({ liveCount: 1, suspendedCount: 1, unscheduledGroupCount: 2 });
});

test("lists today's auctions with the Closed ones last", async () => {
  const auctions = await listTodaysAuctions(server.context);

  expect(auctions.map(({ groupCode }) => groupCode)).toEqual(['SUSPENDED', 'LIVE', 'CLOSED']);
});
