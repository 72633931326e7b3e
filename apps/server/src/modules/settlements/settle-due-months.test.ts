import { toInstant } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { listMonthResults } from './queries.ts';
import { settleDueMonths } from './settle-due-months.ts';

const server = await setUpTestServer();

function createGroupInLastMonth(options = {}) {
  return createRunningGroup(server, { memberCount: 2, pastMonths: [{}], ...options });
}

test("gives the foreman's month to ticket 1, without a discount", async () => {
  const group = await createRunningGroup(server, { foremanMonthNumber: 1, vacantCount: 3 });

  await settleDueMonths(server.context);

  expect(await listMonthResults(server.context, group.id)).toMatchObject([
    { method: 'ForemanMonth', winnerTicketNumber: 1, prizePaise: 5_00_000_00, dividendPaise: 0 },
  ]);
});

test('gives the last month to the remaining ticket, even if it is Overdue', async () => {
  const group = await createGroupInLastMonth({ startDate: '2026-11-20' });

  await settleDueMonths(server.context);

  const [result] = await listMonthResults(server.context, group.id);
  expect(result).toMatchObject({
    method: 'LastMonth',
    winnerTicketNumber: 1,
    prizePaise: 4_75_000_00,
  });
});

test('settles nothing before the due date', async () => {
  const group = await createGroupInLastMonth();
  server.clock.setTime(toInstant('2027-01-08', '23:59'));

  await settleDueMonths(server.context);

  expect(await listMonthResults(server.context, group.id)).toMatchObject([{ monthNumber: 1 }]);
});

test('leaves a month that has an auction', async () => {
  const group = await createRunningGroup(server, { vacantCount: 4 });

  await settleDueMonths(server.context);

  expect(await listMonthResults(server.context, group.id)).toEqual([]);
});

test('settles and alerts once when two runs overlap', async () => {
  const group = await createGroupInLastMonth();

  await Promise.all([settleDueMonths(server.context), settleDueMonths(server.context)]);

  expect(await listAlerts(server, group.members[0])).toMatchObject([{ type: 'lastMonthWon' }]);
});
