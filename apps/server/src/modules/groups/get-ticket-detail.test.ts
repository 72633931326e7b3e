import { settleNextMonth } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);

test("returns a ticket's instalments, payments and prize", async () => {
  const { members } = await createRunningGroup(server, {
    startDate: '2026-11-09',
    vacantCount: 4,
    pastMonths: [{ discountPaise: 75_000_00 }],
  });

  const { data } = await api.get(`/operator/memberships/${members[0].membershipId}`);

  expect(data).toMatchObject({
    instalments: [
      { monthNumber: 2, state: 'Overdue' },
      { monthNumber: 1, state: 'Paid' },
    ],
    payments: [{ amountPaise: 1_00_000_00 }],
    prize: { monthNumber: 1, prizePaise: 4_25_000_00, paidAt: null },
  });
});

test('shows as Pending only the instalments that a Pending payment reaches', async () => {
  const { group, member } = await createGroupWithDues(server);
  await settleNextMonth(server, group.id, { winnerTicketNumber: member.ticketNumber });
  await createPendingPayment(server, member, { amountPaise: 100_00 });

  const { data } = await api.get(`/operator/memberships/${member.membershipId}`);

  expect(data.instalments.map(({ state }) => state)).toEqual(['Due', 'Pending', 'Paid']);
});
