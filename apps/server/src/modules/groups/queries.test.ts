import { randomUUID } from 'node:crypto';

import { addMonths, toBusinessDate } from '@chit/domain';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);
await createOpenGroup(server, { code: 'VY-04', planName: 'Vyapar' });
const overdueGroup = await createRunningGroup(server, {
  code: 'SV-12',
  startDate: addMonths(toBusinessDate(server.clock.getTime()), -2),
  vacantCount: 3,
  pastMonths: [{ winnerTicketNumber: 1, discountPaise: 75_000_00 }],
});

test.each([
  ['search=vyap', ['VY-04']],
  ['search=sv-1', ['SV-12']],
  ['search=%25', []],
  ['status=Running', ['SV-12']],
])('filters groups by %s', async (query, expectedCodes) => {
  const { data } = await api.get(`/operator/groups?${query}`);

  expect(data.items.map(({ code }) => code)).toEqual(expectedCodes);
});

test('omits the groups of other branches', async () => {
  const { data } = await api.get(`/operator/groups?branchId=${randomUUID()}`);

  expect(data.items).toEqual([]);
});

test('does not count a vacant ticket as Overdue', async () => {
  const { data } = await api.get('/operator/groups?status=Running');

  expect(data.items).toMatchObject([{ vacantTicketCount: 3, overdueTicketCount: 2 }]);
});

test("lists each ticket's holder, status and arrears", async () => {
  const { data } = await api.get(`/operator/groups/${overdueGroup.id}`);

  expect(data.roster[0]).toMatchObject({
    holderName: overdueGroup.members[0].name,
    status: 'SB',
    overduePaise: 90_000_00,
  });
});
