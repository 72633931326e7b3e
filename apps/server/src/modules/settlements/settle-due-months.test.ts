import { toInstant } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { settleNextMonth } from '@chit/test/factories/money.ts';
import {
  advanceDays,
  createGroupWithDefaulter,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { waitUntilBlocked } from '@chit/test/server/wait-until-blocked.ts';
import { expect, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { lockGroup } from '../groups/get-group.ts';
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

test('does not give the last month to the ticket number of a removed subscriber', async () => {
  const { group } = await createGroupWithDefaulter(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 3,
    vacantCount: 0,
  });
  for (const { membershipId } of group.members.slice(0, 2)) {
    await createRemoval(server, membershipId);
  }
  await settleNextMonth(server, group.id, { method: 'VacantTicket', winnerTicketNumber: 1 });
  advanceDays(server, 31);

  await settleDueMonths(server.context);

  const [result] = await listMonthResults(server.context, group.id);
  expect(result).toMatchObject({ method: 'LastMonth', winnerTicketNumber: 2 });
});

test("does not settle the foreman's month of a group that has not started", async () => {
  const group = await createOpenGroup(server, { foremanMonthNumber: 1, startDate: '2027-01-09' });

  await settleDueMonths(server.context);

  expect(await listMonthResults(server.context, group.id)).toEqual([]);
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

  const runs = await runInTransaction(server.context, async (transaction) => {
    await lockGroup(transaction, group.id);
    const blockedRuns = [settleDueMonths(server.context), settleDueMonths(server.context)];
    await waitUntilBlocked(server, 2);
    return blockedRuns;
  });
  await Promise.all(runs);

  expect(await listAlerts(server, group.members[0])).toMatchObject([{ type: 'lastMonthWon' }]);
});
