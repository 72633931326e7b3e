import { randomUUID } from 'node:crypto';

import { addDays, toBusinessDate } from '@chit/domain';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDefaulter } from '@chit/test/factories/prizes.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getDefaulterQueueSummary } from './defaulter-queue.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);
for (const ageDays of [5, 30, 31]) {
  const { group } = await createGroupWithDefaulter(server, { ageDays, code: `AGE-${ageDays}` });
  await createConfirmedPayment(server, group.members[1].membershipId);
}

async function listArrearsAges(query = {}) {
  const response = await operator.api.get(`/operator/defaulters?${new URLSearchParams(query)}`);
  return response.data.items.map(({ ageDays }) => ageDays);
}

test("lists subscribers' Overdue tickets, the oldest arrears first", async () => {
  expect(await listArrearsAges()).toEqual([31, 30]);
});

test('filters by age band', async () => {
  expect(await listArrearsAges({ ageBand: 'UpTo60' })).toEqual([31]);
});

test('finds a ticket by its group code and number', async () => {
  expect(await listArrearsAges({ search: 'age-30 1' })).toEqual([30]);
});

test('filters by branch', async () => {
  expect(await listArrearsAges({ branchId: randomUUID() })).toEqual([]);
});

test('totals the arrears of each age band', async () => {
  const response = await operator.api.get('/operator/arrears-totals');

  expect(response.data.bands.map(({ overduePaise }) => overduePaise)).toEqual([
    8_500_00, 8_500_00, 0, 0,
  ]);
});

test('summarizes the queue with its count and oldest due date', async () => {
  const { count, oldestAt } = await getDefaulterQueueSummary(server.context);

  expect(count).toBe(2);
  expect(toBusinessDate(oldestAt)).toBe(addDays(toBusinessDate(server.clock.getTime()), -31));
});
